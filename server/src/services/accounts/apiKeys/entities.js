import { ApiKey } from '../../../models/ApiKey.js';

// Creating a key returns its token once, so keys are direct calls and have no outbox operations.
export const apiKeyEntity = {
  name: 'api-keys',
  schemaName: 'ApiKey',
  model: ApiKey,
  getTitle: (apiKey) => apiKey.name,
  untrackedFields: ['lastUsedAt'],
  references: [
    { field: 'ownerId', entity: 'members', onDelete: 'restrict' },
    { field: 'byMemberId', entity: 'members', onDelete: 'restrict' },
  ],
  dependent: { fields: ['ownerId'], condition: { revokedAt: [null] } },
  permissions: { read: 'workspace.manage' },
};
