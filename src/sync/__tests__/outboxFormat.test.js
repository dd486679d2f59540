// Phones hold items in this format, so the fixture and its key never change. A new format gets a
// new fixture beside it.
import { launchApp } from '../../../dev/testing/headlessApp';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';
import storedItems from './outboxFormatV1.json';

const [createItem, updateItem, rejectedItem] = storedItems;

let workspace;
let sync;

function buildStorageKey(item) {
  return `user/${workspace.user.id}/outbox/${workspace.workspace.id}/${item.id}#0`;
}

beforeEach(async () => {
  workspace = await createTestWorkspace();
  for (const item of [...storedItems].reverse()) {
    await workspace.platform.storage.setItem(buildStorageKey(item), JSON.stringify(item));
  }
  ({ sync } = await launchApp(workspace.platform));
});

test('shows the edits of a version 1 outbox', () => {
  expect(sync.getRecordView('leads').records).toMatchObject([
    { lastName: 'Raman', status: 'new', phone: '555 0101', syncStatus: 'pending' },
  ]);
});

test('sends its unsent items in order, with their ids and edit times', async () => {
  await sync.requestSync();

  expect(workspace.listOutboxItems()).toMatchObject([
    { id: createItem.id, createdAt: createItem.createdAt, payload: createItem.payload },
    { id: updateItem.id, payload: updateItem.payload, baseValues: { phone: null } },
  ]);
  expect(sync.outbox.listItems()).toEqual([rejectedItem]);
});

test('stores a new item in the same format, after the existing ones', async () => {
  workspace.server.faults.setReachable(false);

  await sync.edits.updateRecord('leads', updateItem.record, { phone: '555 0101' });

  const key = buildStorageKey(sync.outbox.listItems().at(-1));
  expect(JSON.parse(await workspace.platform.storage.getItem(key))).toEqual({
    ...updateItem,
    id: expect.any(String),
    createdAt: expect.any(String),
    sequence: 11,
  });
});
