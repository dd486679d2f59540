import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const InboundMail = defineTenantModel('InboundMail', 'inbound_mails', {
  mailbox: DataTypes.TEXT,
  envelopeSender: DataTypes.TEXT,
  clientAddress: DataTypes.TEXT,
  heloName: DataTypes.TEXT,
  memberId: DataTypes.UUID,
  isReleased: DataTypes.BOOLEAN,
  content: DataTypes.BLOB,
  mailMessageId: DataTypes.TEXT,
  status: DataTypes.TEXT,
  lastError: DataTypes.TEXT,
  createdAt: DataTypes.DATE,
});
