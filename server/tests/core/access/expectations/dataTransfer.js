import { ADMIN, MANAGERS, MARKETING_READERS } from '../roles.js';
import { allowRoles } from './builders.js';

export const DATA_TRANSFER_EXPECTATIONS = {
  'GET /imports': allowRoles(MARKETING_READERS),
  'POST /imports': { roles: MARKETING_READERS, uploadFields: { entity: 'leads' } },
  'GET /imports/{id}': allowRoles(MARKETING_READERS),
  'POST /imports/{id}/start': allowRoles(MARKETING_READERS),
  'POST /imports/{id}/undo': allowRoles(MARKETING_READERS),
  'GET /imports/{id}/values': {
    roles: MARKETING_READERS,
    buildQuery: () => ({ columnIndex: 0, field: 'status' }),
  },
  'GET /imports/{id}/rows': allowRoles(MARKETING_READERS),
  'GET /imports/{id}/rejected-rows': allowRoles(MARKETING_READERS),
  'GET /exports/activities': allowRoles(MANAGERS),
  'GET /exports/campaign-recipients': {
    roles: MANAGERS,
    buildQuery: (records) => ({ campaignId: records.campaigns.id }),
  },
  'GET /exports/campaigns': allowRoles(MANAGERS),
  'GET /exports/companies': allowRoles(MANAGERS),
  'GET /exports/contacts': allowRoles(MANAGERS),
  'GET /exports/landing-pages': allowRoles(MANAGERS),
  'GET /exports/leads': allowRoles(MANAGERS),
  'GET /exports/opportunities': allowRoles(MANAGERS),
  'GET /exports/social-posts': allowRoles(MANAGERS),
  'GET /exports/suppressions': allowRoles(MANAGERS),
  'GET /exports/surveys': allowRoles(MANAGERS),
  'GET /exports/tickets': allowRoles(MANAGERS),
  'GET /integration-providers': allowRoles(ADMIN),
  'POST /integration-authorizations': allowRoles(ADMIN, { provider: 'hubspot' }),
  'POST /integrations': allowRoles(
    ADMIN,
    { provider: 'pipedrive', apiToken: 'unknown' },
    'INVALID_API_TOKEN',
  ),
  'PATCH /integrations/{id}': allowRoles(ADMIN, { writeBack: false }),
  'POST /integrations/{id}/sync': allowRoles(ADMIN),
  'POST /integrations/{id}/disconnect': allowRoles(ADMIN),
  'GET /integrations/{id}/skipped-records': allowRoles(ADMIN),
  'GET /integrations/{id}/write-back-preview': allowRoles(ADMIN),
};
