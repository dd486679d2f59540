import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const ApiKey = defineSyncedModel('ApiKey', 'api_keys', {
  name: DataTypes.TEXT,
  role: DataTypes.TEXT,
  ownerId: DataTypes.UUID,
  byMemberId: DataTypes.UUID,
  tokenHash: DataTypes.TEXT,
  tokenSuffix: DataTypes.TEXT,
  lastUsedAt: DataTypes.DATE,
  revokedAt: DataTypes.DATE,
});
