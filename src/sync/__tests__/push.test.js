import { editOffline, getDisplayedRecord, launchSyncedApp } from '../../../dev/testing/headlessApp';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';
import { ApiError, NETWORK_ERROR_CODE } from '../../api/ApiError';

let workspace;
let sync;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  ({ sync } = await launchSyncedApp(workspace));
});

function createLeadsOffline(lastNames) {
  return editOffline(workspace, sync, ({ createRecord }) =>
    Promise.all(lastNames.map((lastName) => createRecord('leads', { lastName }))),
  );
}

function failBatches(shouldFail, error) {
  const { post } = sync.api;
  jest
    .spyOn(sync.api, 'post')
    .mockImplementation((url, body) =>
      shouldFail(body.items) ? Promise.reject(new ApiError(error)) : post(url, body),
    );
}

function listServerLastNames() {
  return workspace.listRecords('leads').map((lead) => lead.lastName);
}

test('keeps the order of edits when storage finishes a later write first', async () => {
  const { storage } = workspace.platform;
  const { setMany } = storage;
  jest.spyOn(storage, 'setMany').mockImplementationOnce(async (entries) => {
    await sync.api.get('/me');
    await setMany(entries);
  });

  await Promise.all(['A', 'B'].map((lastName) => sync.edits.createRecord('leads', { lastName })));
  await sync.requestSync();

  expect(listServerLastNames()).toEqual(['A', 'B']);
});

test('reports concurrent edits to the screens as one change', async () => {
  const listener = jest.fn();
  sync.subscribe(listener);

  await Promise.all(
    ['A', 'B', 'C'].map((lastName) => sync.edits.createRecord('leads', { lastName })),
  );

  expect(listener).toHaveBeenCalledTimes(1);
});

test('fails the edit, and shows nothing, when its item cannot be stored', async () => {
  jest.spyOn(workspace.platform.storage, 'setMany').mockRejectedValue(new Error('Disk is full'));

  await expect(sync.edits.createRecord('leads', { lastName: 'A' })).rejects.toThrow('Disk is full');

  expect(sync.getRecordView('leads').records).toEqual([]);
});

test.each([400, 413])('rejects only the item at fault when a batch gets %i', async (status) => {
  await createLeadsOffline(['A', 'B', 'Refused', 'C']);
  failBatches((items) => items.some((item) => item.payload.lastName === 'Refused'), { status });

  await sync.requestSync();

  expect(listServerLastNames()).toEqual(['A', 'B', 'C']);
  expect(sync.outbox.listItems()).toMatchObject([
    { payload: { lastName: 'Refused' }, error: { status } },
  ]);
});

test.each([
  [403, 'NOT_A_MEMBER'],
  [409, 'WORKSPACE_MISMATCH'],
  [429, 'RATE_LIMITED'],
  [503, 'DATABASE_UNAVAILABLE'],
])('sends a batch again after %i %s', async (status, code) => {
  await createLeadsOffline(['A']);
  workspace.server.faults.failNextRequest('POST /outbox', status, code);
  await sync.requestSync();

  await sync.requestSync();

  expect(listServerLastNames()).toEqual(['A']);
});

test('shrinks a batch that keeps timing out', async () => {
  const bodies = ['A', 'B'].map((letter) => letter.repeat(20_000));
  failBatches((items) => items.length > 1, { code: NETWORK_ERROR_CODE });
  await editOffline(workspace, sync, (edits) =>
    Promise.all(bodies.map((body) => edits.createRecord('templates', { body }))),
  );

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await sync.requestSync();
  }

  expect(workspace.listRecords('templates')).toHaveLength(2);
});

test('sends 600 small items after one timeout', async () => {
  failBatches((items) => items.length > 100, { code: NETWORK_ERROR_CODE, isTimeout: true });
  await createLeadsOffline(Array(600).fill('A'));

  await sync.requestSync();

  const batchSizes = sync.api.post.mock.calls.map(([, { items }]) => items.length);
  expect(batchSizes).toEqual([200, 100, 100, 100, 100, 100, 100]);
});

test('shows the existing record under the id of a new one that joined it', async () => {
  const record = workspace.saveRecord('contacts', { name: 'Priya Raman' });
  workspace.server.setResponse('POST /outbox', [{ status: 'applied', record }]);

  const id = await sync.edits.createRecord('contacts', { name: 'P. Raman' });
  await sync.requestSync();

  expect(getDisplayedRecord(sync, 'contacts', id)).toEqual(record);
  expect(sync.getRecordView('contacts').records).toEqual([record]);
});

test('acknowledges 200 items with one removal and no scan of storage', async () => {
  const leads = Array.from({ length: 200 }, () => workspace.saveRecord('leads', {}));
  await sync.requestSync();
  const getAllKeys = jest.spyOn(workspace.platform.storage, 'getAllKeys');
  const removeMany = jest.spyOn(workspace.platform.storage, 'removeMany');

  await sync.edits.updateRecords('leads', leads, { status: 'contacted' });
  await sync.requestSync();

  expect(sync.outbox.listItems()).toEqual([]);
  expect(removeMany).toHaveBeenCalledTimes(1);
  expect(getAllKeys).not.toHaveBeenCalled();
});

test('shows an applied command’s effects until a pull succeeds', async () => {
  const effects = [{ entity: 'contacts', op: 'create', payload: { id: 'c1', name: 'Priya' } }];
  await editOffline(workspace, sync, ({ submitCommand }) =>
    submitCommand('lead-conversions', {}, { effects, record: { id: 'a1' } }),
  );
  workspace.server.faults.failNextRequest('GET /sync/state', 503, 'DATABASE_UNAVAILABLE');

  await sync.requestSync();

  expect(sync.outbox.listItems()).toMatchObject([{ isAcknowledged: true }]);
  expect(getDisplayedRecord(sync, 'contacts', 'c1')).toMatchObject({ name: 'Priya' });
});

test('drops a disposable item that the server rejects', async () => {
  const notification = workspace.saveRecord('notifications', { read: false });
  workspace.server.faults.rejectNextItem('RECORD_DELETED');

  await sync.edits.updateRecord(
    'notifications',
    notification,
    { read: true },
    { isDisposable: true },
  );
  await sync.requestSync();

  expect(sync.outbox.listItems()).toEqual([]);
});

test('keeps a pending record’s identity when another record changes', async () => {
  workspace.server.faults.setReachable(false);
  const id = await sync.edits.createRecord('leads', { lastName: 'A', tags: ['trial'] });
  const pendingLead = getDisplayedRecord(sync, 'leads', id);

  await sync.edits.createRecord('leads', { lastName: 'B' });

  expect(getDisplayedRecord(sync, 'leads', id)).toBe(pendingLead);
});
