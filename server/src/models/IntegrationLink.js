import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const IntegrationLink = defineTenantModel('IntegrationLink', 'integration_links', {
  integrationId: DataTypes.UUID,
  accountId: DataTypes.TEXT,
  recordType: DataTypes.TEXT,
  recordId: DataTypes.UUID,
  externalId: DataTypes.TEXT,
  externalContactId: DataTypes.TEXT,
  externalOpportunityId: DataTypes.TEXT,
  convertedAt: DataTypes.DATE,
  isConversionPending: DataTypes.BOOLEAN,
  pipelineId: DataTypes.TEXT,
  isImported: DataTypes.BOOLEAN,
  isErased: DataTypes.BOOLEAN,
  syncedValues: DataTypes.JSONB,
  unsentValues: DataTypes.JSONB,
  syncedVersion: DataTypes.INTEGER,
  createdAt: DataTypes.DATE,
});
