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

test('makes one request when several entities changed', async () => {
  const contact = workspace.saveRecord('contacts', { name: 'Priya Raman' });
  await sync.requestSync();
  const editedLead = workspace.saveRecord('leads', { id: lead.id, phone: '555 0101' });
  workspace.server.records.deleteRecord(workspace.workspace.id, 'contacts', contact.id);
  const previousCount = workspace.server.listRequests().length;

  await sync.requestSync();

  expect(workspace.server.listRequests()).toHaveLength(previousCount + 1);
  expect(getLead()).toEqual(editedLead);
  expect(sync.getRecordView('contacts').records).toEqual([]);
});

test('continues from the cursors of a release that stored no workspace cursor', async () => {
  sync.cache.updatePullState({ syncedAt: undefined, changeTimes: undefined });
  const editedLead = workspace.saveRecord('leads', { id: lead.id, phone: '555 0101' });

  await sync.requestSync();

  expect(getLead()).toEqual(editedLead);
});

describe('bulk work', () => {
  let clockSpy;
  let startTime;

  function importLead() {
    const importedLead = workspace.saveRecord('leads', { lastName: 'Imported' });
    workspace.server.records.markBulkChange('leads', importedLead.id);
    return importedLead;
  }

  function runRealtimeSyncAt(elapsedMs) {
    clockSpy.mockReturnValue(startTime + elapsedMs);
    sync.requestRealtimeSync();
    return new Promise((resolve) => sync.status.subscribe(resolve));
  }

  beforeEach(async () => {
    startTime = Date.now();
    clockSpy = jest.spyOn(Date, 'now');
    importLead();
    await runRealtimeSyncAt(0);
  });

  afterEach(() => clockSpy.mockRestore());

  test('is loaded at once during its first seconds', async () => {
    const { id } = importLead();

    await runRealtimeSyncAt(2000);

    expect(getDisplayedRecord(sync, 'leads', id)).toBeDefined();
  });

  test('is deferred while it continues, unlike a teammate’s edit', async () => {
    const { id } = importLead();
    const editedLead = workspace.saveRecord('leads', { id: lead.id, phone: '555 0101' });

    await runRealtimeSyncAt(3000);

    expect(getDisplayedRecord(sync, 'leads', id)).toBeUndefined();
    expect(getLead()).toEqual(editedLead);
  });

  test('is loaded after it ends, although a later edit arrived first', async () => {
    const { id } = importLead();
    await runRealtimeSyncAt(3000);
    workspace.saveRecord('leads', { id: lead.id, phone: '555 0101' });
    await runRealtimeSyncAt(4000);

    await runRealtimeSyncAt(8000);

    expect(getDisplayedRecord(sync, 'leads', id)).toBeDefined();
  });

  test('is loaded by a sync that the user asks for', async () => {
    const { id } = importLead();
    await runRealtimeSyncAt(3000);

    await sync.requestSync();

    expect(getDisplayedRecord(sync, 'leads', id)).toBeDefined();
  });

  describe('while other phones wait for pages', () => {
    beforeEach(() => {
      const { get } = sync.api;
      jest
        .spyOn(sync.api, 'get')
        .mockImplementationOnce(async (...args) => ({ ...(await get(...args)), isFeedBusy: true }));
    });

    test('is deferred to a later pull', async () => {
      const { id } = importLead();

      await runRealtimeSyncAt(1000);
      const deferredLead = getDisplayedRecord(sync, 'leads', id);
      await runRealtimeSyncAt(8000);

      expect(deferredLead).toBeUndefined();
      expect(getDisplayedRecord(sync, 'leads', id)).toBeDefined();
    });

    test('is loaded for an entity without a cursor', async () => {
      const { id } = importLead();
      const { entities } = sync.cache.getPullState();
      sync.cache.updatePullState({ entities: { ...entities, leads: { isComplete: true } } });

      await runRealtimeSyncAt(1000);

      expect(getDisplayedRecord(sync, 'leads', id)).toBeDefined();
    });
  });

  test('is loaded by the next sync after its request fails', async () => {
    const { id } = importLead();
    workspace.server.faults.failNextRequest('GET /leads', 503, 'SERVER_BUSY');
    await sync.requestSync();

    await sync.requestSync();

    expect(getDisplayedRecord(sync, 'leads', id)).toBeDefined();
  });
});

test('never shows a record again that was deleted while an older pull was open', async () => {
  const { get } = sync.api;
  const displayedLeads = new Set();
  workspace.saveRecord('leads', { id: lead.id, phone: '555 0101' });
  jest.spyOn(sync.api, 'get').mockImplementationOnce(async (...parameters) => {
    const olderState = await get(...parameters);
    await sync.edits.deleteRecord('leads', lead);
    sync.subscribe(() => displayedLeads.add(getLead()));
    return olderState;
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
    workspace.server.records.markBulkChange(entity, workspace.saveRecord(entity, {}).id);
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
  ['a changed scope', { entities: {}, scope: 'manager' }, true],
  ['a changed workspace', { entities: {}, workspaceUpdatedAt: 'T2' }, true],
])('decides whether a realtime event about %s needs a sync', (_description, event, expected) => {
  const pullState = {
    workspaceUpdatedAt: 'T0',
    readableEntities: ['leads', 'contacts'],
    entities: { leads: { syncedAt: 'T1' } },
  };

  expect(isCacheOutdated(pullState, { workspaceUpdatedAt: 'T0', ...event })).toBe(expected);
});
