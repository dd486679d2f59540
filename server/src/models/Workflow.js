import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Workflow = defineSyncedModel('Workflow', 'workflows', {
  name: DataTypes.TEXT,
  trigger: DataTypes.TEXT,
  conditions: DataTypes.JSONB,
  actions: DataTypes.JSONB,
  enabled: DataTypes.BOOLEAN,
});
