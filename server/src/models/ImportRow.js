import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const ImportRow = defineModel('ImportRow', 'import_rows', {
  workspaceId: { type: DataTypes.UUID, primaryKey: true },
  importId: { type: DataTypes.UUID, primaryKey: true },
  rowNumber: { type: DataTypes.INTEGER, primaryKey: true },
  outcome: DataTypes.TEXT,
  label: DataTypes.TEXT,
  recordId: DataTypes.UUID,
  ownerId: DataTypes.UUID,
  createdContactId: DataTypes.UUID,
  changes: DataTypes.JSONB,
  issues: DataTypes.JSONB,
  rejectedCells: DataTypes.JSONB,
});
