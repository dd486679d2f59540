import { getDisplayedRecord, launchApp, launchSyncedApp } from '../../../dev/testing/headlessApp';
import { createMemoryStorage } from '../../../dev/testing/memoryStorage';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';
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
