import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const IntegrationLink = defineTenantModel('IntegrationLink', 'integration_links', {
  integrationId: DataTypes.UUID,
  recordType: DataTypes.TEXT,
  recordId: DataTypes.UUID,
  externalId: DataTypes.TEXT,
  pipelineId: DataTypes.TEXT,
  isImported: DataTypes.BOOLEAN,
  syncedValues: DataTypes.JSONB,
  syncedVersion: DataTypes.INTEGER,
  createdAt: DataTypes.DATE,
});
