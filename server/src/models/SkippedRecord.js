import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const SkippedRecord = defineTenantModel('SkippedRecord', 'skipped_records', {
  integrationId: DataTypes.UUID,
  direction: DataTypes.TEXT,
  recordType: DataTypes.TEXT,
  sourceId: DataTypes.TEXT,
  recordId: DataTypes.UUID,
  recordVersion: DataTypes.INTEGER,
  name: DataTypes.TEXT,
  reasonCode: DataTypes.TEXT,
  detail: DataTypes.TEXT,
  createdAt: DataTypes.DATE,
});
