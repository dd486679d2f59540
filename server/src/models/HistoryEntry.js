import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const HistoryEntry = defineModel('HistoryEntry', 'history_entries', {
  workspaceId: { type: DataTypes.UUID, primaryKey: true },
  sequenceNumber: { type: DataTypes.BIGINT, primaryKey: true },
  entity: DataTypes.TEXT,
  recordId: DataTypes.UUID,
  op: DataTypes.TEXT,
  oldValues: DataTypes.JSONB,
  newValues: DataTypes.JSONB,
  actorType: DataTypes.TEXT,
  actorId: DataTypes.UUID,
  actorCause: DataTypes.TEXT,
  at: DataTypes.DATE,
  editedAt: DataTypes.DATE,
});
