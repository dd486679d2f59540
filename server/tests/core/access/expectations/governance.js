import { expect } from 'vitest';
import { generateEmail } from '../../../helpers/accountFixtures.js';
import { sendTestEvent } from '../../../helpers/webhookFixtures.js';
import { createTargetRecord } from '../accessFixtures.js';
import { WEBHOOK_VALUES } from '../outboxExpectations.js';
import { ADMIN, CONTACT_EDITORS, MANAGERS, ROLES } from '../roles.js';
import { allowRoles } from './builders.js';

async function createTrashedLead(workspace) {
  const lead = await createTargetRecord(workspace, 'leads', 'admin');
  await workspace.clientsByRole.admin.submitDelete('leads', lead);
  return lead;
}

export const GOVERNANCE_EXPECTATIONS = {
  'GET /trash': allowRoles(ROLES),
  'POST /trash/restore': allowRoles(CONTACT_EDITORS, {
    filters: { q: 'Nobody' },
    expectedCount: 1,
  }),
  'POST /trash/{id}/restore': {
    roles: MANAGERS,
    refusalCode: expect.toBeOneOf(['FORBIDDEN', 'NOT_FOUND']),
    createTarget: createTrashedLead,
  },
  'GET /audit-events': allowRoles(ADMIN),
  'POST /privacy/lookups': allowRoles(ADMIN, { email: generateEmail() }),
  'POST /privacy/exports': allowRoles(ADMIN, { email: generateEmail() }),
  'POST /privacy/erasures': allowRoles(ADMIN, { email: generateEmail() }),
  'GET /privacy/erasures': allowRoles(ADMIN),
  'POST /webhook-endpoints': allowRoles(ADMIN, WEBHOOK_VALUES),
  'GET /webhook-endpoints/{id}/deliveries': allowRoles(ADMIN),
  'POST /webhook-endpoints/{id}/test': allowRoles(ADMIN),
  'POST /webhook-deliveries/{id}/resend': {
    roles: ADMIN,
    createTarget: ({ clientsByRole, records }) =>
      sendTestEvent(clientsByRole.admin, records['webhook-endpoints']),
  },
};
