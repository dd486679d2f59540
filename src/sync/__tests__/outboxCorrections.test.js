import { editOffline, getDisplayedRecord, launchSyncedApp } from '../../../dev/testing/headlessApp';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';

let workspace;
let sync;
let leadId;

const getLead = () => getDisplayedRecord(sync, 'leads', leadId);
const getFirstItem = () => sync.outbox.listItems()[0];

async function updateLead(values) {
  await sync.edits.updateRecord('leads', getLead(), values);
  await sync.requestSync();
}

beforeEach(async () => {
  workspace = await createTestWorkspace();
  ({ sync } = await launchSyncedApp(workspace));
  workspace.server.faults.rejectNextItem('ALREADY_EXISTS');
});

describe('a rejected create with a note on its record', () => {
  beforeEach(async () => {
    leadId = await sync.edits.createRecord('leads', { email: 'taken@example.com' });
    await sync.requestSync();
    await sync.edits.createRecord('activities', { parentId: leadId, body: 'Call back' });
    await sync.requestSync();
  });

  test('holds back the note, but not an unrelated item', async () => {
    await sync.edits.createRecord('contacts', { name: 'Elin Lund' });
    await sync.requestSync();

    expect(workspace.listOutboxItems().map((item) => item.entity)).toEqual(['leads', 'contacts']);
  });

  test('is sent with the note on retry', async () => {
    await sync.edits.retryItem(getFirstItem());
    await sync.requestSync();

    expect(workspace.listRecords('activities')).toMatchObject([{ parentId: leadId }]);
    expect(sync.outbox.listItems()).toEqual([]);
  });

  test('takes an edit’s values for its own fields only', async () => {
    await updateLead({ email: 'free@example.com', status: 'contacted' });

    const leadCreates = workspace
      .listOutboxItems()
      .filter(({ entity, op }) => entity === 'leads' && op === 'create');
    expect(leadCreates.at(-1).payload).toEqual({ id: leadId, email: 'free@example.com' });
    expect(workspace.listRecords('leads')).toMatchObject([{ status: 'contacted' }]);
  });

  test('stops holding back the note once that names another record', async () => {
    const contactId = workspace.saveRecord('contacts', {}).id;
    const [note] = sync.getRecordView('activities').records;

    await sync.edits.updateRecord('activities', note, { parentId: contactId });
    await sync.requestSync();

    expect(workspace.listRecords('activities')).toMatchObject([{ parentId: contactId }]);
  });

  test('is discarded together with the note', async () => {
    await sync.edits.discardItem(getFirstItem());

    expect(sync.outbox.listItems()).toEqual([]);
    expect(getLead()).toBeUndefined();
  });

  test('is discarded when the user deletes the record', async () => {
    await sync.edits.deleteRecord('leads', getLead());

    expect(sync.outbox.listItems()).toEqual([]);
  });
});

describe('a record that the server has', () => {
  beforeEach(async () => {
    leadId = workspace.saveRecord('leads', { email: 'first@example.com' }).id;
    await sync.requestSync();
  });

  function updateLeadOffline(...valuesList) {
    return editOffline(workspace, sync, async ({ updateRecord }) => {
      for (const values of valuesList) {
        await updateRecord('leads', getLead(), values);
      }
    });
  }

  test('shows a rejected value, marked as rejected', async () => {
    await updateLead({ email: 'taken@example.com' });

    expect(getLead()).toMatchObject({ email: 'taken@example.com', syncStatus: 'rejected' });
  });

  test('returns when its deletion is rejected', async () => {
    await sync.edits.deleteRecord('leads', getLead());
    await sync.requestSync();

    expect(getLead()).toMatchObject({ email: 'first@example.com' });
  });

  test('keeps only the rejected values that no later edit replaced', async () => {
    await updateLeadOffline(
      { email: 'taken@example.com', phone: '555 0101' },
      { email: 'free@example.com' },
    );

    await sync.requestSync();

    expect(getFirstItem().payload).toEqual({ id: leadId, phone: '555 0101' });
    expect(getLead().email).toBe('free@example.com');
  });

  test('bases a later update on the server’s value after a discard', async () => {
    await updateLeadOffline({ email: 'second@example.com' }, { email: 'third@example.com' });

    await sync.edits.discardItem(getFirstItem());

    expect(getFirstItem().baseValues).toEqual({ email: 'first@example.com' });
  });

  test('has its rejected command replaced by a new one', async () => {
    const options = { effects: [], record: getLead() };
    await sync.edits.submitCommand('lead-conversions', { amount: '1.00' }, options);
    await sync.requestSync();

    await sync.edits.submitCommand('lead-conversions', { amount: '2.00' }, options);

    expect(sync.outbox.listItems()).toMatchObject([{ payload: { amount: '2.00' } }]);
  });
});
