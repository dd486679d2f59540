import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { launchSyncedApp } from '../../../dev/testing/headlessApp';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';
import { ProfileContext } from '../../api/sessionHooks';
import { WorkspaceSyncContext } from '../syncHooks';
import { useRecord } from '../useRecord';
import { useRecordList } from '../useRecordList';

const LEAD_COUNT = 150;
const WORKING_SET_SIZE = 10;
const PROFILE = { workspace: { timeZone: 'UTC' } };

let workspace;
let sync;
let leads;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  workspace.server.records.workingSetSize = WORKING_SET_SIZE;
  leads = Array.from({ length: LEAD_COUNT }, (_, index) =>
    workspace.saveRecord('leads', { score: Math.floor(index / 2) }),
  );
  ({ sync } = await launchSyncedApp(workspace));
});

function SyncProviders({ children }) {
  return (
    <ProfileContext value={PROFILE}>
      <WorkspaceSyncContext value={sync}>
        <QueryClientProvider client={sync.queryClient}>
          <NavigationContainer>{children}</NavigationContainer>
        </QueryClientProvider>
      </WorkspaceSyncContext>
    </ProfileContext>
  );
}

async function renderLeadList() {
  const { result } = renderHook(() => useRecordList('leads', { sort: 'score' }), {
    wrapper: SyncProviders,
  });
  await waitFor(() => expect(result.current.total).toBe(LEAD_COUNT));
  return result;
}

async function renderOldestLead() {
  const { result } = renderHook(() => useRecord('leads', leads[0].id), { wrapper: SyncProviders });
  await waitFor(() => expect(result.current.record).toBeDefined());
  return result;
}

/** Reloads the working set, and returns the lowest number of cached leads during the reload. */
async function reloadWorkingSet() {
  const cachedCounts = [];
  sync.subscribe(() => cachedCounts.push(sync.cache.listRecords('leads').length));
  workspace.saveRecord('members', { id: workspace.member.id, role: 'manager' });
  await act(sync.requestSync);
  return Math.min(...cachedCounts);
}

test('pages through records beyond the working set', async () => {
  const list = await renderLeadList();

  await act(list.current.loadMore);

  await waitFor(() => expect(list.current.records).toHaveLength(LEAD_COUNT));
});

test('updates a list’s total after a pull', async () => {
  const list = await renderLeadList();
  workspace.saveRecord('leads', { score: 0 });

  await act(sync.requestSync);

  await waitFor(() => expect(list.current.total).toBe(LEAD_COUNT + 1));
});

test('marks an offline list as partial', async () => {
  const list = await renderLeadList();
  workspace.server.faults.setReachable(false);

  await act(sync.requestSync);

  expect(list.current).toMatchObject({ isPartial: true, total: 100 });
});

test('keeps an open list’s page through a reload', async () => {
  await renderLeadList();

  expect(await reloadWorkingSet()).toBe(100);
});

test('keeps an open record through a reload', async () => {
  await renderOldestLead();

  expect(await reloadWorkingSet()).toBe(WORKING_SET_SIZE + 1);
});

test('evicts an open record in a reload when the server no longer returns it', async () => {
  const query = await renderOldestLead();
  workspace.server.records.deleteRecord(workspace.workspace.id, 'leads', leads[0].id);

  await reloadWorkingSet();

  await waitFor(() => expect(query.current).toMatchObject({ record: undefined, isLoading: false }));
});

test('evicts fetched records that no screen shows in a reload', async () => {
  sync.cache.storeFetchedRecords('leads', leads);

  expect(await reloadWorkingSet()).toBe(WORKING_SET_SIZE);
});
