import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const RefreshToken = defineModel('RefreshToken', 'refresh_tokens', {
  tokenHash: { type: DataTypes.TEXT, primaryKey: true },
  sessionId: DataTypes.UUID,
  generation: DataTypes.INTEGER,
  expiresAt: DataTypes.DATE,
});
