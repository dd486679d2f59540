import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const WebhookDelivery = defineTenantModel('WebhookDelivery', 'webhook_deliveries', {
  endpointId: DataTypes.UUID,
  eventType: DataTypes.TEXT,
  recordId: DataTypes.UUID,
  body: DataTypes.TEXT,
  status: DataTypes.TEXT,
  attemptCount: DataTypes.INTEGER,
  nextAttemptAt: DataTypes.DATE,
  lastAttemptAt: DataTypes.DATE,
  responseStatus: DataTypes.INTEGER,
  failureReason: DataTypes.TEXT,
  durationMs: DataTypes.INTEGER,
  createdAt: DataTypes.DATE,
});
