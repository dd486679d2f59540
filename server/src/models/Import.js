import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const Import = defineTenantModel('Import', 'imports', {
  memberId: DataTypes.UUID,
  entity: DataTypes.TEXT,
  fileName: DataTypes.TEXT,
  sheetName: DataTypes.TEXT,
  encoding: DataTypes.TEXT,
  textReadings: DataTypes.JSONB,
  state: DataTypes.TEXT,
  columns: DataTypes.JSONB,
  preview: DataTypes.JSONB,
  skippedLines: DataTypes.JSONB,
  mapping: DataTypes.JSONB,
  tag: DataTypes.TEXT,
  runWorkflows: DataTypes.BOOLEAN,
  rowCount: DataTypes.INTEGER,
  createdCount: DataTypes.INTEGER,
  duplicateCount: DataTypes.INTEGER,
  rejectedCount: DataTypes.INTEGER,
  warningCount: DataTypes.INTEGER,
  undoneCount: DataTypes.INTEGER,
  keptCount: DataTypes.INTEGER,
  lastUndoneRowNumber: DataTypes.INTEGER,
  createdAt: DataTypes.DATE,
  finishedAt: DataTypes.DATE,
});
