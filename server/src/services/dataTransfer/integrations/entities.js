import { Integration } from '../../../models/Integration.js';
import { IntegrationLink } from '../../../models/IntegrationLink.js';
import { SkippedRecord } from '../../../models/SkippedRecord.js';
import { SALES_VENDORS } from '../../vendors/registry/salesVendors.js';
import { sourceIdTable } from '../sourceIds/sourceIds.js';

export const integrationEntity = {
  name: 'integrations',
  schemaName: 'Integration',
  model: Integration,
  untrackedFields: [
    'syncState',
    'progress',
    'counts',
    'lastSyncAt',
    'nextSyncAt',
    'lastErrorCode',
    'lastError',
  ],
  parentType: 'integration',
  getTitle: (integration) => SALES_VENDORS[integration.provider].name,
  references: [{ field: 'stageMappings', key: 'stageId', entity: 'stages', onDelete: 'keep' }],
  dependent: {},
  internalTables: [
    sourceIdTable,
    {
      model: IntegrationLink,
      references: [
        { field: 'integrationId', entity: 'integrations', onDelete: 'cascade' },
        // The link of a deleted record stops the integration from importing it again.
        {
          field: 'recordId',
          typeField: 'recordType',
          onDelete: 'keep',
          uniqueWith: 'accountId',
        },
      ],
    },
    {
      model: SkippedRecord,
      references: [{ field: 'integrationId', entity: 'integrations', onDelete: 'cascade' }],
    },
  ],
  permissions: { read: 'settings.manage' },
};
