import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const ForwardingRoute = defineSyncedModel('ForwardingRoute', 'forwarding_routes', {
  address: DataTypes.TEXT,
  mailbox: DataTypes.TEXT,
  status: DataTypes.TEXT,
  confirmationCode: DataTypes.TEXT,
  confirmationUrl: DataTypes.TEXT,
  testSentAt: DataTypes.DATE,
  verifiedAt: DataTypes.DATE,
});
