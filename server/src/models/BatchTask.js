import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const BatchTask = defineTenantModel('BatchTask', 'batch_tasks', {
  name: DataTypes.TEXT,
  payload: DataTypes.JSONB,
  actor: DataTypes.JSONB,
  failureCount: DataTypes.INTEGER,
  nextAttemptAt: DataTypes.DATE,
});
