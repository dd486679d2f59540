import { getDisplayedRecord, launchSyncedApp } from '../../../dev/testing/headlessApp';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';
import { isCacheOutdated } from '../pull';

let workspace;
let sync;
let lead;

const getLead = () => getDisplayedRecord(sync, 'leads', lead.id);

function setSyncState(values) {
  workspace.server.setResponse('GET /sync/state', {
    scope: 'admin',
    workspaceUpdatedAt: workspace.workspace.updatedAt,
    ...values,
  });
}

beforeEach(async () => {
  workspace = await createTestWorkspace();
  lead = workspace.saveRecord('leads', { lastName: 'Raman' });
  ({ sync } = await launchSyncedApp(workspace));
});

test('makes one request when nothing changed', async () => {
  const previousCount = workspace.server.listRequests().length;

  await sync.requestSync();

  expect(workspace.server.listRequests().slice(previousCount)).toMatchObject([
    { route: 'GET /sync/state' },
  ]);
});

test('never shows a record again that was deleted while an older pull was open', async () => {
  const { getPage } = sync.api;
  const displayedLeads = new Set();
  workspace.saveRecord('leads', { id: lead.id, phone: '555 0101' });
  jest.spyOn(sync.api, 'getPage').mockImplementationOnce(async (...parameters) => {
    const olderPage = await getPage(...parameters);
    await sync.edits.deleteRecord('leads', lead);
    sync.subscribe(() => displayedLeads.add(getLead()));
    return olderPage;
  });

  await sync.requestSync();
  await sync.requestSync();

  expect([...displayedLeads]).toEqual([undefined]);
  expect(sync.outbox.listItems()).toEqual([]);
});

test('ignores a list page that was requested before a deletion', async () => {
  await sync.edits.deleteRecord('leads', lead);
  await sync.requestSync();

  sync.cache.storeFetchedRecords('leads', [lead]);

  expect(getLead()).toBeUndefined();
});

test('evicts a removed record’s children', async () => {
  workspace.saveRecord('activities', { parentId: lead.id });
  await sync.requestSync();
  workspace.server.records.deleteRecord(workspace.workspace.id, 'leads', lead.id);

  await sync.requestSync();

  expect(sync.getRecordView('activities').records).toEqual([]);
});

test('keeps the activities of a removed lead whose opportunity is cached', async () => {
  workspace.saveRecord('opportunities', { leadId: lead.id });
  const activity = workspace.saveRecord('activities', { parentId: lead.id });
  await sync.requestSync();
  workspace.server.records.deleteRecord(workspace.workspace.id, 'leads', lead.id);

  await sync.requestSync();

  expect(sync.getRecordView('activities').records).toEqual([activity]);
});

test('keeps a record whose reference to a removed record does not cascade', async () => {
  const contact = workspace.saveRecord('contacts', { name: 'Priya Raman', leadId: lead.id });
  await sync.requestSync();
  workspace.server.records.deleteRecord(workspace.workspace.id, 'leads', lead.id);

  await sync.requestSync();

  expect(sync.getRecordView('contacts').records).toEqual([contact]);
});

test('receives a late commit whose updatedAt precedes the last pull', async () => {
  const lateLead = workspace.saveRecord('leads', { updatedAt: '2020-01-01T00:00:00.000Z' });

  await sync.requestSync();

  expect(getDisplayedRecord(sync, 'leads', lateLead.id)).toEqual(lateLead);
});

test('takes a lower version after a database restore', async () => {
  workspace.saveRecord('leads', { id: lead.id, lastName: 'Edited after the backup' });
  await sync.requestSync();
  setSyncState({ resyncRequired: true, entities: { leads: lead.updatedAt } });
  workspace.server.setResponse('GET /leads', [lead]);

  await sync.requestSync();

  expect(getLead()).toEqual(lead);
});

test('evicts an entity that the new role may not read', async () => {
  setSyncState({ resyncRequired: true, entities: { tickets: null } });

  await sync.requestSync();

  expect(getLead()).toBeUndefined();
});

test('loads leads first, with at most three requests at a time', async () => {
  for (const entity of ['campaigns', 'templates', 'workflows', 'surveys', 'leads']) {
    workspace.saveRecord(entity, {});
  }
  const { getPage } = sync.api;
  const concurrentCounts = [];
  let openCount = 0;
  const getPageSpy = jest.spyOn(sync.api, 'getPage').mockImplementation((...parameters) => {
    openCount += 1;
    concurrentCounts.push(openCount);
    return getPage(...parameters).finally(() => (openCount -= 1));
  });

  await sync.requestSync();

  expect(getPageSpy.mock.calls[0][0]).toBe('/leads');
  expect(concurrentCounts).toHaveLength(5);
  expect(Math.max(...concurrentCounts)).toBe(3);
});

test.each([
  ['a change that the cache has', { entities: { leads: 'T1' } }, false],
  ['a later change', { entities: { leads: 'T2' } }, true],
  ['an entity whose first load is running', { entities: { contacts: 'T2' } }, true],
  ['an entity that the member may not read', { entities: { tickets: 'T2' } }, false],
  ['a changed workspace', { entities: {}, workspaceUpdatedAt: 'T2' }, true],
])('decides whether a realtime event about %s needs a sync', (_description, event, expected) => {
  const pullState = {
    workspaceUpdatedAt: 'T0',
    readableEntities: ['leads', 'contacts'],
    entities: { leads: { syncedAt: 'T1' } },
  };

  expect(isCacheOutdated(pullState, { workspaceUpdatedAt: 'T0', ...event })).toBe(expected);
});
