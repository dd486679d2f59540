import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const TicketCount = defineModel('TicketCount', 'ticket_counts', {
  workspaceId: { type: DataTypes.UUID, primaryKey: true },
  assigneeId: { type: DataTypes.UUID, primaryKey: true },
  status: { type: DataTypes.TEXT, primaryKey: true },
  priority: { type: DataTypes.TEXT, primaryKey: true },
  type: { type: DataTypes.TEXT, primaryKey: true },
  ticketCount: DataTypes.INTEGER,
});
