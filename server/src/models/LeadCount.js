import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const LeadCount = defineModel('LeadCount', 'lead_counts', {
  workspaceId: { type: DataTypes.UUID, primaryKey: true },
  ownerId: { type: DataTypes.UUID, primaryKey: true },
  status: { type: DataTypes.TEXT, primaryKey: true },
  source: { type: DataTypes.TEXT, primaryKey: true },
  leadCount: DataTypes.INTEGER,
});
