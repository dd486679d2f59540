import { randomUUID } from 'node:crypto';
import { createAdminClient, generateEmail } from '../support/accountFixtures.js';
import { readData } from '../support/apiClient.js';
import { createCampaignFixture, createLandingPageFixture } from '../support/marketingFixtures.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../support/salesFixtures.js';
import { createTicketFixture } from '../support/ticketFixtures.js';

export const ROLES = ['admin', 'manager', 'rep', 'agent', 'marketer'];

/** For each entity: how a client creates a record, and a valid edit of it. */
export const FIXTURES_BY_ENTITY = {
  leads: { createRecord: createLeadFixture, changes: { phone: '555 0101' } },
  contacts: { createRecord: createContactFixture, changes: { phone: '555 0101' } },
  opportunities: { createRecord: createOpportunityFixture, changes: { title: 'Renamed' } },
  tickets: { createRecord: createTicketFixture, changes: { priority: 'high' } },
  campaigns: { createRecord: createCampaignFixture, changes: { name: 'Renamed' } },
  'landing-pages': { createRecord: createLandingPageFixture, changes: { title: 'Renamed' } },
  stages: {
    createRecord: (client) => client.createRecord('stages', { name: randomUUID(), probability: 5 }),
    changes: { probability: 10 },
  },
  templates: {
    createRecord: (client) =>
      client.createRecord('templates', { kind: 'workflow', subject: 'Welcome', body: 'Hello' }),
    changes: { body: 'Hello again' },
  },
  'custom-fields': {
    createRecord: (client) =>
      client.createRecord('custom-fields', { entity: 'leads', name: randomUUID(), type: 'text' }),
    changes: { name: 'Renamed' },
  },
  'scoring-rules': {
    createRecord: (client) =>
      client.createRecord('scoring-rules', { field: 'email', operator: 'present', points: 5 }),
    changes: { points: 10 },
  },
  'routing-rules': {
    createRecord: (client) =>
      client.createRecord('routing-rules', { targetMemberIds: [client.member.id] }),
    changes: { mode: 'fixed' },
  },
  'capture-sources': {
    createRecord: (client) =>
      client.createRecord('capture-sources', { kind: 'web_form', name: 'Website' }),
    changes: { enabled: false },
  },
};

export function buildNoteValues(parentType, { id }) {
  return { parentType, parentId: id, kind: 'note', body: 'Confidential' };
}

export function postInvitation({ http }) {
  return http.post('/invitations').send({ email: generateEmail(), role: 'admin' });
}

/** Creates a workspace with an invitation and one record of each entity in FIXTURES_BY_ENTITY. */
export async function createPopulatedWorkspace() {
  const admin = await createAdminClient();
  const recordsByEntity = {
    workspaces: admin.workspace,
    members: admin.member,
    invitations: await readData(postInvitation(admin)),
  };
  for (const [entityName, { createRecord }] of Object.entries(FIXTURES_BY_ENTITY)) {
    recordsByEntity[entityName] = await createRecord(admin);
  }
  return { admin, recordsByEntity };
}
