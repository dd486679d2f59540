import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Ticket = defineSyncedModel('Ticket', 'tickets', {
  number: DataTypes.INTEGER,
  contactId: DataTypes.UUID,
  companyId: DataTypes.UUID,
  erasedAt: DataTypes.DATE,
  subject: DataTypes.TEXT,
  type: DataTypes.TEXT,
  priority: DataTypes.TEXT,
  status: DataTypes.TEXT,
  source: DataTypes.TEXT,
  isAutomated: DataTypes.BOOLEAN,
  isUnread: DataTypes.BOOLEAN,
  assigneeId: DataTypes.UUID,
  openedAt: DataTypes.DATE,
  dueAt: DataTypes.DATE,
  firstReplyDueAt: DataTypes.DATE,
  remindAt: DataTypes.DATE,
  pausedAt: DataTypes.DATE,
  pausedSeconds: DataTypes.INTEGER,
  dueSoonNotified: DataTypes.BOOLEAN,
  firstResponseAt: DataTypes.DATE,
  hasFailedDelivery: DataTypes.BOOLEAN,
  resolvedAt: DataTypes.DATE,
  tags: DataTypes.ARRAY(DataTypes.TEXT),
  customFields: DataTypes.JSONB,
});
