import { beforeAll, describe, expect, test } from 'vitest';
import { addMemberClient } from '../support/accountFixtures.js';
import { buildConversionItem, createLeadFixture } from '../support/salesFixtures.js';
import { EARLIEST_INSTANT } from '../support/syncFixtures.js';
import {
  buildNoteValues,
  createPopulatedWorkspace,
  FIXTURES_BY_ENTITY,
  ROLES,
} from './accessFixtures.js';

const ADMIN = ['admin'];
const MANAGERS = ['admin', 'manager'];
const SALES = ['admin', 'manager', 'rep'];
const SUPPORT = ['admin', 'agent'];
const MARKETING = ['admin', 'marketer'];

const READ_ROLES_BY_ENTITY = {
  leads: [...SALES, 'marketer'],
  contacts: ROLES,
  opportunities: SALES,
  'stage-changes': SALES,
  tickets: [...SUPPORT, 'manager'],
  'ticket-messages': [...SUPPORT, 'manager'],
  surveys: [...SUPPORT, 'manager'],
  campaigns: [...MARKETING, 'manager'],
  'landing-pages': [...MARKETING, 'manager'],
  'social-posts': [...MARKETING, 'manager'],
  members: ROLES,
  invitations: ADMIN,
  integrations: ADMIN,
  'scoring-rules': ADMIN,
  'routing-rules': ADMIN,
  'capture-sources': ADMIN,
};

const WRITE_ROLES_BY_ENTITY = {
  leads: { create: [...SALES, 'marketer'], update: SALES, delete: SALES },
  contacts: { create: [...SALES, 'agent'], update: [...SALES, 'agent'], delete: MANAGERS },
  opportunities: { create: SALES, update: SALES, delete: SALES },
  tickets: { create: SUPPORT, update: SUPPORT, delete: SUPPORT },
  campaigns: { create: MARKETING, update: MARKETING, delete: MARKETING },
  'landing-pages': { create: MARKETING, update: MARKETING, delete: MARKETING },
  stages: { create: ADMIN, update: ADMIN, delete: ADMIN },
  templates: { create: ADMIN, update: ADMIN, delete: ADMIN },
  'custom-fields': { create: ADMIN, update: ADMIN, delete: ADMIN },
  'scoring-rules': { create: ADMIN, update: ADMIN, delete: ADMIN },
  'routing-rules': { create: ADMIN, update: ADMIN, delete: ADMIN },
  'capture-sources': { create: ADMIN, update: ADMIN, delete: ADMIN },
};

const ADMIN_ROUTES = [
  ['post', 'invitations', '', { email: 'nia@example.com', role: 'admin' }],
  ['post', 'invitations', '/{id}/resend', undefined],
  ['delete', 'invitations', '/{id}', undefined],
  ['patch', 'members', '/{id}', { role: 'admin' }],
  ['get', 'members', '/{id}/open-records', undefined],
  ['post', 'members', '/{id}/reassign', { targetMemberId: null }],
  ['patch', 'workspaces', '/{id}', { name: 'Renamed' }],
  ['post', 'workspaces', '/{id}/delete', { name: 'Acme' }],
];

const clientsByRole = {};
let admin;
let recordsByEntity;

beforeAll(async () => {
  ({ admin, recordsByEntity } = await createPopulatedWorkspace());
  for (const role of ROLES) {
    clientsByRole[role] = await addMemberClient(admin, role);
  }
});

/** The rep creates, and so owns, every record that reps may create. */
function createTargetRecord(entityName) {
  const isRepRecord = WRITE_ROLES_BY_ENTITY[entityName].create.includes('rep');
  return FIXTURES_BY_ENTITY[entityName].createRecord(isRepRecord ? clientsByRole.rep : admin);
}

function getOutcome(result) {
  return result.error?.code ?? result.status;
}

describe.each(ROLES)('role %s', (role) => {
  const getExpectedOutcome = (roles) => (roles.includes(role) ? 'applied' : 'FORBIDDEN');
  let client;

  beforeAll(() => {
    client = clientsByRole[role];
  });

  test.each(Object.entries(READ_ROLES_BY_ENTITY))('reading %s needs %j', async (name, roles) => {
    const expectedStatus = roles.includes(role) ? 200 : 403;

    for (const query of [{}, { workingSet: true }, { updatedSince: EARLIEST_INSTANT }]) {
      const { status } = await client.http.get(`/${name}`).query(query);
      expect(status).toBe(expectedStatus);
    }
  });

  describe.each(Object.entries(WRITE_ROLES_BY_ENTITY))('%s', (entityName, roles) => {
    const { createRecord, changes } = FIXTURES_BY_ENTITY[entityName];

    test(`create needs ${roles.create}`, async () => {
      const outcome = await createRecord(client).then(
        () => 'applied',
        (error) => error.message,
      );

      expect(outcome).toContain(getExpectedOutcome(roles.create));
    });

    test(`update needs ${roles.update}`, async () => {
      const record = await createTargetRecord(entityName);

      const result = await client.submitUpdate(entityName, record, changes);

      expect(getOutcome(result)).toBe(getExpectedOutcome(roles.update));
    });

    test(`delete needs ${roles.delete}`, async () => {
      const result = await client.submitDelete(entityName, await createTargetRecord(entityName));

      expect(getOutcome(result)).toBe(getExpectedOutcome(roles.delete));
    });
  });

  test.each([
    ['leads', { tags: ['Expo'] }, [...SALES, 'marketer']],
    ['leads', { ownerId: null }, MANAGERS],
    ['opportunities', { ownerId: null }, MANAGERS],
  ])('updating %s with %j needs %j', async (entityName, changes, roles) => {
    const record = await createTargetRecord(entityName);

    const result = await client.submitUpdate(entityName, record, changes);

    expect(getOutcome(result)).toBe(getExpectedOutcome(roles));
  });

  test(`creating a lead for another owner needs ${MANAGERS}`, async () => {
    const values = { lastName: 'Raman', ownerId: admin.member.id };

    const result = await client.submitCreate('leads', values);

    expect(getOutcome(result)).toBe(getExpectedOutcome(MANAGERS));
  });

  test(`converting a lead needs ${SALES}`, async () => {
    const lead = await createLeadFixture(clientsByRole.rep, { status: 'qualified' });

    const result = await client.submitItem(buildConversionItem(lead));

    expect(getOutcome(result)).toBe(getExpectedOutcome(SALES));
  });

  test(`adding a note to a lead needs ${SALES}`, async () => {
    const values = buildNoteValues('lead', await createTargetRecord('leads'));

    const result = await client.submitCreate('activities', values);

    expect(result.status).toBe(SALES.includes(role) ? 'applied' : 'rejected');
  });
});

describe.each(ADMIN_ROUTES)('%s /%s%s', (method, entityName, pathSuffix, body) => {
  test.each(ROLES.filter((role) => role !== 'admin'))('refuses role %s', async (role) => {
    const path = `/${entityName}${pathSuffix.replace('{id}', recordsByEntity[entityName].id)}`;

    const response = await clientsByRole[role].http[method](path).send(body);

    expect(response.status).toBe(403);
  });
});
