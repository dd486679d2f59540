import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const ImportChunk = defineModel('ImportChunk', 'import_chunks', {
  workspaceId: { type: DataTypes.UUID, primaryKey: true },
  importId: { type: DataTypes.UUID, primaryKey: true },
  chunkIndex: { type: DataTypes.INTEGER, primaryKey: true },
  rowsJson: DataTypes.TEXT,
});
