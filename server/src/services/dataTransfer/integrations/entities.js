import { Integration } from '../../../models/Integration.js';
import { IntegrationLink } from '../../../models/IntegrationLink.js';
import { SkippedRecord } from '../../../models/SkippedRecord.js';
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
