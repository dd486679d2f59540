import { DataTypes } from 'sequelize';
import { buildIdAttribute, defineModel } from './defineModel.js';

export const Workspace = defineModel('Workspace', 'workspaces', {
  id: buildIdAttribute(),
  name: DataTypes.TEXT,
  slug: DataTypes.TEXT,
  brandColor: DataTypes.TEXT,
  logoId: DataTypes.UUID,
  currency: DataTypes.TEXT,
  timeZone: DataTypes.TEXT,
  requiresTwoStep: DataTypes.BOOLEAN,
  postalAddress: DataTypes.TEXT,
  dailyMailLimit: DataTypes.INTEGER,
  mailLimitRaisedAt: DataTypes.DATE,
  businessHours: DataTypes.JSONB,
  ticketAssignment: DataTypes.TEXT,
  ticketDueHours: DataTypes.JSONB,
  firstReplyHours: DataTypes.INTEGER,
  pausesPendingTickets: DataTypes.BOOLEAN,
  sendsSurveys: DataTypes.BOOLEAN,
  webhookEventTypes: DataTypes.ARRAY(DataTypes.TEXT),
  createdAt: DataTypes.DATE,
  updatedAt: DataTypes.DATE,
  deletedAt: DataTypes.DATE,
});
