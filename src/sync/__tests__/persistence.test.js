import { getDisplayedRecord, launchApp, launchSyncedApp } from '../../../dev/testing/headlessApp';
import { createMemoryStorage } from '../../../dev/testing/memoryStorage';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';
import { getCoverage } from '../pull';
import { createQueryClient, persistServerQueries } from '../serverQueries';

const HOUR_MS = 3_600_000;

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('restores a 5 MB cache and pending changes offline, 72 hours later', async () => {
  const workspace = await createTestWorkspace();
  const leads = Array.from({ length: 2500 }, () =>
    workspace.saveRecord('leads', { tags: Array(8).fill('x'.repeat(250)) }),
  );
  const { now } = Date;
  const earlierClock = jest.spyOn(Date, 'now').mockImplementation(() => now() - 72 * HOUR_MS);
  const { sync } = await launchSyncedApp(workspace);
  workspace.server.faults.setReachable(false);
  await sync.edits.updateRecord('leads', leads[0], { phone: '555 0101' });
  sync.closeSync();
  earlierClock.mockRestore();

  const { sync: restartedSync } = await launchApp(workspace.platform);

  expect(restartedSync.getRecordView('leads').records).toHaveLength(leads.length);
  expect(getDisplayedRecord(restartedSync, 'leads', leads[0].id)).toEqual({
    ...leads[0],
    phone: '555 0101',
    syncStatus: 'pending',
  });
});

test('opens an outbox of 1,000 edits', async () => {
  const workspace = await createTestWorkspace();
  const { sync } = await launchApp(workspace.platform);
  await Promise.all(Array.from({ length: 1000 }, () => sync.edits.createRecord('leads', {})));
  sync.closeSync();

  const { sync: restartedSync } = await launchApp(workspace.platform);

  expect(restartedSync.outbox.listItems()).toHaveLength(1000);
});

describe('a cache with a truncated bucket', () => {
  const LEAD_COUNT = 100;
  let sync;

  beforeEach(async () => {
    const workspace = await createTestWorkspace();
    const { storage } = workspace.platform;
    Array.from({ length: LEAD_COUNT }, () => workspace.saveRecord('leads', {}));
    (await launchSyncedApp(workspace)).sync.closeSync();

    const bucketKey = (await storage.getAllKeys()).find((key) => key.includes('"leads"'));
    await storage.setItem(bucketKey, (await storage.getItem(bucketKey)).slice(0, 50));
    ({ sync } = await launchApp(workspace.platform));
  });

  test('reports its entity as partial', () => {
    expect(getCoverage(sync.cache.getPullState(), 'leads')).toBe('partial');
    expect(getCoverage(sync.cache.getPullState(), 'members')).toBe('complete');
  });

  test('is complete after the next sync', async () => {
    await sync.requestSync();

    expect(sync.getRecordView('leads').records).toHaveLength(LEAD_COUNT);
  });
});

test('keeps the workflow runs of a deleted lead', async () => {
  const workspace = await createTestWorkspace();
  const lead = workspace.saveRecord('leads', {});
  const run = workspace.saveRecord('workflow-runs', { parentType: 'lead', parentId: lead.id });
  const { sync } = await launchSyncedApp(workspace);

  await sync.edits.deleteRecord('leads', lead);
  await sync.requestSync();

  expect(sync.getRecordView('workflow-runs').records).toEqual([run]);
});

test('stores only the 40 latest aggregates', async () => {
  jest.useFakeTimers();
  const storage = createMemoryStorage();
  const queryClient = createQueryClient();
  await persistServerQueries(queryClient, storage);
  for (let index = 0; index < 45; index += 1) {
    const meta = { isPersisted: true };
    await queryClient.fetchQuery({ queryKey: ['report', index], queryFn: () => index, meta });
    await jest.runAllTimersAsync();
  }

  const restoredClient = createQueryClient();
  await persistServerQueries(restoredClient, storage);

  const values = restoredClient.getQueriesData({}).map(([, value]) => value);
  expect(values).toHaveLength(40);
  expect(Math.min(...values)).toBe(5);
});
