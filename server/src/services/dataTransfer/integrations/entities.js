import { Integration } from '../../../models/Integration.js';

export const integrationEntity = {
  name: 'integrations',
  schemaName: 'Integration',
  model: Integration,
  parentType: 'integration',
  permissions: { read: 'settings.manage' },
};
