import { editOffline, getDisplayedRecord, launchSyncedApp } from '../../../dev/testing/headlessApp';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';
import { generateId } from '../../utils/ids';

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

describe('queued edits of a set', () => {
  async function editTagsOffline(storedTags, tagLists) {
    leadId = workspace.saveRecord('leads', { tags: storedTags }).id;
    await sync.requestSync();
    await editOffline(workspace, sync, async ({ updateRecord }) => {
      for (const tags of tagLists) {
        await updateRecord('leads', getLead(), { tags });
      }
    });
  }

  test.each([
    [
      'an addition',
      [
        ['old', 'a'],
        ['old', 'a', 'b'],
        ['a', 'b', 'c'],
      ],
      ['b', 'c'],
    ],
    ['a removal', [[], ['b']], ['old', 'b']],
    ['an addition that is made again', [['old', 'a'], ['old'], ['old', 'a']], ['old', 'a']],
  ])(
    'keep only their own changes after the discard of %s',
    async (_description, tagLists, expectedTags) => {
      await editTagsOffline(['old'], tagLists);

      await sync.edits.discardItem(getFirstItem());

      expect(getLead().tags).toEqual(expectedTags);
      expect(sync.outbox.listItems().at(-1).payload.tags).toEqual(expectedTags);
    },
  );

  test('keep a rejected addition when a later one is applied', async () => {
    await editTagsOffline([], [['a'], ['a', 'b']]);

    await sync.requestSync();

    expect(sync.outbox.listItems()).toMatchObject([
      {
        baseValues: { tags: [] },
        payload: { tags: ['a', 'b'] },
        error: { code: 'ALREADY_EXISTS' },
      },
    ]);
  });

  test('drop a rejected addition that a later edit removed', async () => {
    await editTagsOffline([], [['a'], ['b']]);

    await sync.requestSync();

    expect(sync.outbox.listItems()).toEqual([]);
  });
});

describe('a rejected conversion with a note on its deal', () => {
  beforeEach(async () => {
    leadId = workspace.saveRecord('leads', {}).id;
    await sync.requestSync();
    const opportunityId = generateId();
    const effects = [{ entity: 'opportunities', op: 'create', payload: { id: opportunityId } }];
    const note = { parentType: 'opportunity', parentId: opportunityId, body: 'Call back' };

    await sync.edits.submitCommand(
      'lead-conversions',
      { leadId, opportunityId },
      { effects, record: getLead() },
    );
    await sync.requestSync();
    await sync.edits.createRecord('activities', note);
  });

  test.each([
    ['is discarded', (edits, item) => edits.discardItem(item)],
    [
      'joins another deal',
      (edits, item) =>
        edits.amendCommand(item, { leadId, opportunityId: generateId() }, { effects: [] }),
    ],
  ])('sends the note to the lead when it %s', async (_description, resolveRejection) => {
    await resolveRejection(sync.edits, getFirstItem());
    await sync.requestSync();

    expect(workspace.listRecords('activities')).toMatchObject([
      { parentType: 'lead', parentId: leadId, body: 'Call back' },
    ]);
  });
});
