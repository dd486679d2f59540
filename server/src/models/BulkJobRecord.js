import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const BulkJobRecord = defineModel('BulkJobRecord', 'bulk_job_records', {
  workspaceId: { type: DataTypes.UUID, primaryKey: true },
  bulkJobId: { type: DataTypes.UUID, primaryKey: true },
  recordId: { type: DataTypes.UUID, primaryKey: true },
  isHandPicked: DataTypes.BOOLEAN,
  errorCode: DataTypes.TEXT,
});
