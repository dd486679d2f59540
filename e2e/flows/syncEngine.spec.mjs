import { expect } from '@playwright/test';
import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import {
  editLead,
  listLeadEvents,
  reconnectPhone,
  reconnectPhones,
  runWithClockOffset,
  test,
} from '../support/simulatedPhones.mjs';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

let admin;
let rep;
let lead;
let adminPhone;
let repPhone;

test.beforeEach(async ({ startPhone }) => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
  lead = await rep.createRecord('leads', { lastName: 'Raman' });
  adminPhone = await startPhone(admin);
  repPhone = await startPhone(rep);
});

test('a create whose response is lost yields one lead, with the later edit, routed once', async () => {
  await admin.createRecord('routing-rules', { targetMemberIds: [rep.member.id, admin.member.id] });
  adminPhone.network.state = 'losingResponses';
  const id = await adminPhone.edits.createRecord('leads', { lastName: 'Kimura' });
  await adminPhone.requestSync();
  const { ownerId } = await admin.getData(`/leads/${id}`);

  await editLead(adminPhone, { id }, { phone: '555 0101' });
  await reconnectPhone(adminPhone);

  const leads = await admin.getData('/leads', { q: 'Kimura' });
  expect(leads).toMatchObject([{ id, ownerId, phone: '555 0101' }]);
  expect(adminPhone.getRecord('leads', id)).toEqual(leads[0]);
  expect(listLeadEvents(adminPhone, { id }, 'lead_assigned')).toHaveLength(1);
});

test.describe('two offline phones', () => {
  test.beforeEach(() => {
    adminPhone.network.state = 'offline';
    repPhone.network.state = 'offline';
  });

  function expectConflictOutcome({ keptValue, replacedValue }) {
    for (const phone of [adminPhone, repPhone]) {
      expect(phone.getRecord('leads', lead.id).company).toBe(keptValue);
      expect(listLeadEvents(phone, lead, 'conflict')).toMatchObject([
        { body: expect.stringContaining(`Replaced: “${replacedValue}” (Jonas Weber, `) },
      ]);
    }
  }

  test('both keep their edits of different fields', async () => {
    await editLead(adminPhone, lead, { company: 'Northfield Labs' });
    await editLead(repPhone, lead, { phone: '555 0101' });

    await reconnectPhones([adminPhone, repPhone]);

    const expectedValues = { company: 'Northfield Labs', phone: '555 0101' };
    expect(adminPhone.getRecord('leads', lead.id)).toMatchObject(expectedValues);
    expect(repPhone.getRecord('leads', lead.id)).toMatchObject(expectedValues);
    expect(listLeadEvents(repPhone, lead, 'conflict')).toEqual([]);
  });

  for (const arrivalOrder of ['first', 'last']) {
    test(`the later edit of one field wins when it arrives ${arrivalOrder}`, async () => {
      await runWithClockOffset(-HOUR_MS, () => editLead(repPhone, lead, { company: 'Earlier' }));
      await editLead(adminPhone, lead, { company: 'Later' });

      await reconnectPhones(
        arrivalOrder === 'first' ? [adminPhone, repPhone] : [repPhone, adminPhone],
      );

      expectConflictOutcome({ keptValue: 'Later', replacedValue: 'Earlier' });
    });
  }

  test('a clock that is a day ahead does not make the earlier edit win', async () => {
    await runWithClockOffset(DAY_MS - HOUR_MS, () =>
      editLead(repPhone, lead, { company: 'Earlier' }),
    );
    await editLead(adminPhone, lead, { company: 'Later' });

    await reconnectPhone(adminPhone);
    await runWithClockOffset(DAY_MS, () => reconnectPhone(repPhone));
    await adminPhone.requestSync();

    expectConflictOutcome({ keptValue: 'Later', replacedValue: 'Earlier' });
  });
});

test('a reassigned lead and its notes leave the former owner’s phone', async () => {
  const note = { parentType: 'lead', parentId: lead.id, kind: 'note', body: 'Call on Monday' };
  await repPhone.edits.createRecord('activities', note);
  await repPhone.requestSync();

  await editLead(adminPhone, lead, { ownerId: admin.member.id });
  await repPhone.requestSync();

  expect(repPhone.getRecordView('leads').records).toEqual([]);
  expect(repPhone.getRecordView('activities').records).toEqual([]);
});

test('an edit to a lead that was reassigned meanwhile stays in the outbox', async () => {
  repPhone.network.state = 'offline';
  await editLead(repPhone, lead, { phone: '555 0101' });
  await editLead(adminPhone, lead, { ownerId: admin.member.id });

  await reconnectPhone(repPhone);

  expect(repPhone.outbox.listItems()).toMatchObject([
    { payload: { phone: '555 0101' }, record: { lastName: 'Raman' }, error: { code: 'NOT_FOUND' } },
  ]);
});

test('a connected phone learns of a workspace rename', async () => {
  await repPhone.connectSocket();

  await admin.sendRequest('PATCH', `/workspaces/${admin.workspace.id}`, { name: 'Harborlight' });

  await expect.poll(() => repPhone.getProfile().workspace.name).toBe('Harborlight');
});

test.describe('a connected phone with an unsent edit', () => {
  test.beforeEach(async () => {
    await repPhone.connectSocket();
    repPhone.network.state = 'offline';
    await editLead(repPhone, lead, { phone: '555 0101' });
  });

  test('keeps the edit when its member is deactivated', async () => {
    await admin.sendRequest('PATCH', `/members/${rep.member.id}`, { active: false });

    await expect.poll(() => repPhone.getProfile().workspace).toBeNull();
    expect(await repPhone.countStoredChanges()).toBe(1);
  });

  test('removes the edit when the workspace is deleted', async () => {
    await admin.sendRequest('POST', `/workspaces/${admin.workspace.id}/delete`, {
      name: admin.workspace.name,
    });

    await expect.poll(() => repPhone.getProfile().workspace).toBeNull();
    expect(await repPhone.countStoredChanges()).toBe(0);
  });
});
