import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const BulkJob = defineTenantModel('BulkJob', 'bulk_jobs', {
  memberId: DataTypes.UUID,
  entity: DataTypes.TEXT,
  filters: DataTypes.JSONB,
  state: DataTypes.TEXT,
  name: DataTypes.TEXT,
  action: DataTypes.JSONB,
  recordCount: DataTypes.INTEGER,
  appliedCount: DataTypes.INTEGER,
  skippedCount: DataTypes.INTEGER,
  createdAt: DataTypes.DATE,
});
