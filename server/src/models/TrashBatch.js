import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const TrashBatch = defineModel('TrashBatch', 'trash_batches', {
  workspaceId: { type: DataTypes.UUID, primaryKey: true },
  entryId: { type: DataTypes.UUID, primaryKey: true },
  sequenceNumber: { type: DataTypes.BIGINT, primaryKey: true },
  tableName: DataTypes.TEXT,
  op: DataTypes.TEXT,
  rows: DataTypes.JSONB,
  oldValues: DataTypes.JSONB,
  newValues: DataTypes.JSONB,
});
