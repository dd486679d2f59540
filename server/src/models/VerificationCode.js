import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const VerificationCode = defineModel('VerificationCode', 'verification_codes', {
  userId: { type: DataTypes.UUID, primaryKey: true },
  purpose: { type: DataTypes.TEXT, primaryKey: true },
  email: DataTypes.TEXT,
  codeHash: DataTypes.TEXT,
  attemptCount: DataTypes.INTEGER,
  expiresAt: DataTypes.DATE,
});
