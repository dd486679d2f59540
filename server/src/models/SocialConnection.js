import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const SocialConnection = defineSyncedModel('SocialConnection', 'social_connections', {
  provider: DataTypes.TEXT,
  status: DataTypes.TEXT,
  availablePages: DataTypes.JSONB,
  pageId: DataTypes.TEXT,
  pageName: DataTypes.TEXT,
  captureSourceId: DataTypes.UUID,
  encryptedCredentials: DataTypes.TEXT,
  subscriptions: DataTypes.JSONB,
  lastErrorCode: DataTypes.TEXT,
  lastError: DataTypes.TEXT,
});
