import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const InboundMail = defineTenantModel('InboundMail', 'inbound_mails', {
  mailbox: DataTypes.TEXT,
  envelopeSender: DataTypes.TEXT,
  content: DataTypes.BLOB,
  mailMessageId: DataTypes.TEXT,
  status: DataTypes.TEXT,
  lastError: DataTypes.TEXT,
  createdAt: DataTypes.DATE,
});
