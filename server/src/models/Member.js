import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Member = defineSyncedModel('Member', 'members', {
  userId: DataTypes.UUID,
  displayName: DataTypes.TEXT,
  email: DataTypes.TEXT,
  role: DataTypes.TEXT,
  active: DataTypes.BOOLEAN,
  isAway: DataTypes.BOOLEAN,
  lastAssignedAt: DataTypes.DATE,
  calendarTokenHash: DataTypes.TEXT,
});
