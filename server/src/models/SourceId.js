import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const SourceId = defineModel('SourceId', 'source_ids', {
  workspaceId: { type: DataTypes.UUID, primaryKey: true },
  recordId: { type: DataTypes.UUID, primaryKey: true },
  sourceId: { type: DataTypes.TEXT, primaryKey: true },
  entity: DataTypes.TEXT,
});
