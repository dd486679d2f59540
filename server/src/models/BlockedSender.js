import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const BlockedSender = defineSyncedModel('BlockedSender', 'blocked_senders', {
  address: DataTypes.TEXT,
});
