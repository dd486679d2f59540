import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const PublicCode = defineModel('PublicCode', 'public_codes', {
  userId: { type: DataTypes.UUID, primaryKey: true },
  purpose: { type: DataTypes.TEXT, primaryKey: true },
  encryptedCode: DataTypes.TEXT,
  expiresAt: DataTypes.DATE,
});
