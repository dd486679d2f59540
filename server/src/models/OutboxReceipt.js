import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const OutboxReceipt = defineTenantModel('OutboxReceipt', 'outbox_receipts', {
  status: DataTypes.TEXT,
});
