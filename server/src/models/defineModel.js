import { DataTypes } from 'sequelize';
import { sequelize } from '../config/database.js';

// Migrations define constraints and defaults; a model only maps columns to attributes.

export function buildIdAttribute() {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}

export function defineModel(modelName, tableName, attributes) {
  return sequelize.define(modelName, attributes, { tableName });
}

/** Defines a model for a table whose primary key is (workspace_id, id). */
export function defineTenantModel(modelName, tableName, attributes) {
  return defineModel(modelName, tableName, {
    workspaceId: { type: DataTypes.UUID, primaryKey: true },
    id: buildIdAttribute(),
    ...attributes,
  });
}

/** Defines a model for a table on which a migration called enable_sync(). */
export function defineSyncedModel(modelName, tableName, attributes) {
  return defineTenantModel(modelName, tableName, {
    ...attributes,
    version: DataTypes.INTEGER,
    fieldEdits: DataTypes.JSONB,
    createdAt: DataTypes.DATE,
    updatedAt: DataTypes.DATE,
  });
}
