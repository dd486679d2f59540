import { DataTypes } from 'sequelize';
import { buildIdAttribute, defineModel } from './defineModel.js';

export const User = defineModel('User', 'users', {
  id: buildIdAttribute(),
  email: DataTypes.TEXT,
  displayName: DataTypes.TEXT,
  passwordHash: DataTypes.TEXT,
  emailVerified: DataTypes.BOOLEAN,
  encryptedTwoStepSecret: DataTypes.TEXT,
  twoStepCounter: DataTypes.INTEGER,
  recoveryCodeHashes: DataTypes.ARRAY(DataTypes.TEXT),
  mutedNotificationKinds: DataTypes.ARRAY(DataTypes.TEXT),
  mutedEmailKinds: DataTypes.ARRAY(DataTypes.TEXT),
  alertsMailedAt: DataTypes.DATE,
  lastWorkspaceId: DataTypes.UUID,
});
