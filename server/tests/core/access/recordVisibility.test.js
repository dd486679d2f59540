import { beforeAll, describe, expect, test } from 'vitest';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { listIds } from '../../helpers/responses.js';
import {
  buildConversionItem,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { EARLIEST_INSTANT, pullChanges } from '../../helpers/syncFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';
import { buildNoteValues, EXPECTATION_BY_ENTITY } from './outboxExpectations.js';

const OTHER_ADMIN = 'admin of another workspace';

const clientsByName = {};
let admin;
let recordsByEntity;

beforeAll(async () => {
  admin = await createAdminClient();
  recordsByEntity = {
    leads: await createLeadFixture(admin),
    opportunities: await createOpportunityFixture(admin),
    tickets: await createTicketFixture(admin),
  };
  clientsByName[OTHER_ADMIN] = await createAdminClient();
  for (const role of ['manager', 'rep', 'agent', 'marketer']) {
    clientsByName[role] = await addMemberClient(admin, role);
  }
});

describe.each(['leads', 'opportunities'])('the admin’s %s, for a rep', (entityName) => {
  let client;
  let record;

  beforeAll(() => {
    client = clientsByName.rep;
    record = recordsByEntity[entityName];
  });

  test.each([{}, { workingSet: true }, { updatedSince: EARLIEST_INSTANT }])(
    'are absent from the list with query %j',
    async (query) => {
      expect(listIds(await client.getData(`/${entityName}`, query))).not.toContain(record.id);
    },
  );

  test('are 404 on a read', async () => {
    expect(await client.http.get(`/${entityName}/${record.id}`)).toHaveProperty('status', 404);
  });

  test('are 404 on an update', async () => {
    const { changes } = EXPECTATION_BY_ENTITY[entityName];

    const result = await client.submitUpdate(entityName, record, changes);

    expect(result.error.status).toBe(404);
  });

  test('are 404 on a delete', async () => {
    const result = await client.submitDelete(entityName, record);

    expect(result.error.status).toBe(404);
  });
});

test.each([
  ['lead', 'rep', 'leads'],
  ['lead', 'agent', 'leads'],
  ['lead', OTHER_ADMIN, 'leads'],
  ['opportunity', 'rep', 'opportunities'],
  ['opportunity', 'marketer', 'opportunities'],
  ['ticket', 'rep', 'tickets'],
])('hides a note on the admin’s %s from the %s', async (parentType, clientName, entityName) => {
  const values = buildNoteValues(parentType, recordsByEntity[entityName]);
  const note = await admin.createRecord('activities', values);

  const { records } = await pullChanges(clientsByName[clientName], 'activities');

  expect(listIds(records)).not.toContain(note.id);
});

test('refuses a rep’s conversion of another member’s lead', async () => {
  const lead = await createLeadFixture(admin, { status: 'qualified' });

  const result = await clientsByName.rep.submitItem(buildConversionItem(lead));

  expect(result.error.status).toBe(404);
});

test('identifies a duplicate lead only to a member who may read it', async () => {
  const { id, lastName, email } = await createLeadFixture(admin, { email: generateEmail() });

  const managerResult = await clientsByName.manager.submitCreate('leads', { lastName, email });
  const repResult = await clientsByName.rep.submitCreate('leads', { lastName, email });

  expect(managerResult.error.details).toMatchObject([{ recordId: id }]);
  expect(repResult.error.code).toBe('DUPLICATE_LEAD');
  expect(JSON.stringify(repResult)).not.toContain(id);
});

test('rejects a lead whose owner belongs to another workspace', async () => {
  const values = { lastName: 'Raman', ownerId: admin.member.id };

  const result = await clientsByName[OTHER_ADMIN].submitCreate('leads', values);

  expect(result.error.code).toBe('MEMBER_NOT_ASSIGNABLE');
});
