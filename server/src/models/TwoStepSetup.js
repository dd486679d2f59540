import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const TwoStepSetup = defineModel('TwoStepSetup', 'two_step_setups', {
  userId: { type: DataTypes.UUID, primaryKey: true },
  encryptedSecret: DataTypes.TEXT,
  recoveryCodeHashes: DataTypes.ARRAY(DataTypes.TEXT),
  expiresAt: DataTypes.DATE,
});
