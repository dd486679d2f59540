import { DataTypes } from 'sequelize';
import { buildIdAttribute, defineModel } from './defineModel.js';

export const OutgoingMail = defineModel('OutgoingMail', 'outgoing_mails', {
  id: buildIdAttribute(),
  workspaceId: DataTypes.UUID,
  ticketMessageId: DataTypes.UUID,
  activityId: DataTypes.UUID,
  message: DataTypes.JSONB,
  precondition: DataTypes.JSONB,
  isUrgent: DataTypes.BOOLEAN,
  status: DataTypes.TEXT,
  lastError: DataTypes.TEXT,
  deferredRecipients: DataTypes.ARRAY(DataTypes.TEXT),
  deferredAt: DataTypes.DATE,
  nextAttemptAt: DataTypes.DATE,
  relayMessageId: DataTypes.TEXT,
  createdAt: DataTypes.DATE,
});
