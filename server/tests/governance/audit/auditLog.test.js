import { beforeEach, describe, expect, test } from 'vitest';
import { recordAccountEvent } from '../../../src/services/core/history/auditEvents.js';
import {
  addApiKeyClient,
  addMemberClient,
  createAdminClient,
  FIXTURE_PASSWORD,
} from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { createCompanyFixture } from '../../helpers/companyFixtures.js';
import { createCustomFieldFixture } from '../../helpers/customFieldFixtures.js';
import { importFile } from '../../helpers/importFixtures.js';
import { createLeadFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace, readAllPages } from '../../helpers/syncFixtures.js';
import { createNoteFixture, restoreRecord, trashRecord } from '../../helpers/trashFixtures.js';
import { createSalesScenario } from '../../helpers/vendorFixtures.js';
import { createWorkflowFixture, waitForRuns } from '../../helpers/workflowFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function listEvents(query) {
  return admin.getData('/audit-events', query);
}

async function getLatestEvent(query) {
  return (await listEvents(query))[0];
}

function formatChanges({ changes }) {
  return changes.map(({ label, oldText, newText }) => `${label}: ${oldText} > ${newText}`);
}

test('an edit has its actor, its record, and the old and new values', async () => {
  const opportunity = await createOpportunityFixture(admin);

  await admin.updateRecord('opportunities', opportunity, { amount: '1400.50' });

  expect(await getLatestEvent({ recordId: opportunity.id })).toMatchObject({
    entity: 'opportunities',
    op: 'update',
    recordTitle: 'Warehouse fit-out',
    actor: { type: 'member', id: admin.member.id, name: 'Ada Admin' },
    changes: [{ field: 'amount', oldValue: '1000.00', newValue: '1400.50', newText: '$1,400.50' }],
  });
});

test('ids are shown as names, also those of deleted records', async () => {
  const customField = await createCustomFieldFixture(admin, { name: 'Seats' });
  const company = await createCompanyFixture(admin);
  const lead = await createLeadFixture(admin, { company: company.name, companyId: company.id });
  await admin.updateRecord('leads', lead, { customFields: { [customField.id]: 12 } });
  await admin.submitDelete('custom-fields', customField);
  await trashRecord(admin, 'companies', company);

  const events = await listEvents({ recordId: lead.id, op: 'update' });

  expect(events.flatMap(formatChanges)).toEqual([
    'Company: Kestrel Aviation > ',
    'Seats: 12 > ',
    'Seats:  > 12',
  ]);
});

test('a deletion and a restore are one event each, without the children', async () => {
  const opportunity = await createOpportunityFixture(admin);
  await createNoteFixture(admin, 'opportunity', opportunity);

  await trashRecord(admin, 'opportunities', opportunity);
  await restoreRecord(admin, opportunity);

  expect(await listEvents({ op: 'delete,restore' })).toMatchObject([
    { op: 'restore', recordId: opportunity.id },
    { op: 'delete', recordId: opportunity.id },
  ]);
});

test('a deleted note names the record that it was on', async () => {
  const note = await createNoteFixture(admin, 'lead', await createLeadFixture(admin));

  await admin.submitDelete('activities', note);

  expect(await getLatestEvent()).toMatchObject({
    recordTitle: 'Call back',
    recordKind: 'note',
    parentTitle: 'Raman',
    isRecordDeleted: true,
  });
});

test('memberId selects what that member did', async () => {
  const rep = await addMemberClient(admin, 'rep');
  const lead = await createLeadFixture(rep);
  await createLeadFixture(admin);

  expect(await listEvents({ memberId: rep.member.id })).toMatchObject([{ recordId: lead.id }]);
});

test('pages have every event once', async () => {
  const { records } = await readAllPages(admin, 'audit-events', { limit: 2 });

  expect(records).toEqual(await listEvents());
});

test('a role change has both roles', async () => {
  const { member } = await addMemberClient(admin, 'rep');

  await readData(admin.http.patch(`/members/${member.id}`).send({ role: 'manager' }));

  expect(formatChanges(await getLatestEvent())).toEqual(['Role: Rep > Manager']);
});

test('a settings change has only the values that changed', async () => {
  const changes = { name: 'Harbor', timeZone: 'UTC' };

  await readData(admin.http.patch(`/workspaces/${admin.workspace.id}`).send(changes));

  expect(formatChanges(await getLatestEvent())).toEqual(['Name: Acme > Harbor']);
});

test.each([
  ['/exports/leads?status=new', 'leads', 'status'],
  ['/reports/win-rate/pdf', 'reports', 'report'],
  ['/pipeline-review/pdf', 'reports', 'report'],
])('GET %s is logged as an export of %s', async (path, entity, field) => {
  await admin.http.get(path).expect(200);

  expect(await getLatestEvent({ op: 'export' })).toMatchObject({
    entity,
    actor: { name: 'Ada Admin' },
    changes: expect.arrayContaining([expect.objectContaining({ field })]),
  });
});

test('an account event is not logged for a deactivated member', async () => {
  const { member, user } = await addMemberClient(admin, 'rep');
  await recordAccountEvent({}, user.id, 'sign_in');
  await readData(admin.http.patch(`/members/${member.id}`).send({ active: false }));

  await recordAccountEvent({}, user.id, 'password_changed');

  expect(await listEvents({ memberId: member.id })).toMatchObject([{ op: 'sign_in' }]);
});

describe('the actor', () => {
  async function getLeadActor() {
    const [{ id: recordId }] = await admin.getData('/leads');
    return (await getLatestEvent({ recordId })).actor;
  }

  test('can be a workflow', async () => {
    await createWorkflowFixture(admin, { name: 'Tag new leads' });
    await createLeadFixture(admin);
    await waitForRuns(admin);

    expect(await getLeadActor()).toMatchObject({ cause: 'workflow', name: 'Tag new leads' });
  });

  test('can be an import, whose start is logged for its member', async () => {
    await importFile(admin, 'leads', 'Last name\nRaman');

    expect(await getLeadActor()).toMatchObject({ cause: 'import', name: 'people.csv' });
    expect(await getLatestEvent({ memberId: admin.member.id })).toMatchObject({
      entity: 'imports',
    });
  });

  test('can be an API key', async () => {
    await createLeadFixture(await addApiKeyClient(admin, 'manager', { name: 'Website' }));

    expect(await getLeadActor()).toMatchObject({ type: 'api_key', name: 'Website' });
  });

  test('can be an integration', async () => {
    const scenario = await createSalesScenario('hubspot');
    admin = scenario.admin;
    scenario.addLead();

    await scenario.connectAccount();

    expect(await getLeadActor()).toMatchObject({ cause: 'integration', name: 'HubSpot' });
  });
});

test.each([
  ['2020-01-01T00:00:00.000Z', []],
  ['2020-01-02T00:00:00.000Z', ['Berg']],
])('before %s, it lists %j', async (before, expectedTitles) => {
  const { id } = await createLeadFixture(admin, { firstName: '', lastName: 'Berg' });
  await createLeadFixture(admin);
  await queryWorkspace(
    admin,
    `UPDATE history_entries SET at = '2020-01-01T12:00Z'
     WHERE workspace_id = $workspaceId AND record_id = $id AND op = 'create'`,
    { id },
  );

  const events = await listEvents({ before });

  expect(events.map(({ recordTitle }) => recordTitle)).toEqual(expectedTitles);
});

test('sign-ins lose their device and IP address when the account is deleted', async () => {
  const rep = await addMemberClient(admin, 'rep');
  const details = { device: 'Pixel 9', ipAddress: '203.0.113.7' };
  await recordAccountEvent({}, rep.user.id, 'sign_in', details);

  await readData(rep.http.post('/me/delete').send({ password: FIXTURE_PASSWORD }));

  const event = await getLatestEvent({ memberId: rep.member.id, op: 'sign_in' });
  expect(event.changes).toEqual([]);
});
