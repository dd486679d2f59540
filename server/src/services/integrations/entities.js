import { Integration } from '../../models/Integration.js';

export const integrationEntity = {
  name: 'integrations',
  schemaName: 'Integration',
  model: Integration,
  permissions: { read: 'settings.manage' },
};
