import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const WebhookEndpoint = defineSyncedModel('WebhookEndpoint', 'webhook_endpoints', {
  url: DataTypes.TEXT,
  eventTypes: DataTypes.ARRAY(DataTypes.TEXT),
  enabled: DataTypes.BOOLEAN,
  encryptedSecret: DataTypes.TEXT,
  failingSince: DataTypes.DATE,
  notifiedAt: DataTypes.DATE,
});
