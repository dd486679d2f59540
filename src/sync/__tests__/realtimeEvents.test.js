import { waitFor } from '@testing-library/react-native';
import { getDisplayedRecord, launchSyncedApp } from '../../../dev/testing/headlessApp';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';
import { generateId } from '../../utils/ids';
import { createRefetchScheduler, SERVER_QUERY_PREFIX } from '../serverQueries';

let workspace;
let sync;
let lead;
let lastEventTime;
let getSpy;

const getLead = () => getDisplayedRecord(sync, 'leads', lead.id);
const editLead = (phone) => workspace.saveRecord('leads', { id: lead.id, phone });
const waitForSync = () => new Promise((resolve) => sync.status.subscribe(resolve));

/** Returns the "records" event for the server's changes since the previous event. */
async function buildEvent() {
  const updatedSince = lastEventTime;
  const { data } = await sync.api.getPage('/sync/state', { updatedSince });
  lastEventTime = data.syncedAt;
  return { ...data, updatedSince, maxRefetchDelayMs: 0 };
}

function deliverEvents(...events) {
  events.forEach(sync.handleRemoteChanges);
  return waitForSync();
}

beforeEach(async () => {
  workspace = await createTestWorkspace();
  lead = workspace.saveRecord('leads', { lastName: 'Raman', ownerId: workspace.member.id });
  ({ sync } = await launchSyncedApp(workspace));
  sync.setSocketConnected(true);
  lastEventTime = sync.cache.getPullState().syncedAt;
  getSpy = jest.spyOn(sync.api, 'get');
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('applies consecutive events without a pull', async () => {
  editLead('555 0101');
  const firstEvent = await buildEvent();
  const editedLead = editLead('555 0102');

  await deliverEvents(firstEvent, await buildEvent());

  expect(getLead()).toEqual(editedLead);
  expect(getSpy).not.toHaveBeenCalled();
});

test('pulls the changes of a dropped event when the next one arrives', async () => {
  const editedLead = editLead('555 0101');
  await buildEvent();
  workspace.saveRecord('contacts', { name: 'Priya Raman' });

  await deliverEvents(await buildEvent());

  expect(getLead()).toEqual(editedLead);
});

test('ignores an event of another scope', async () => {
  editLead('555 0101');

  await deliverEvents({ ...(await buildEvent()), scope: 'another role' });

  expect(getLead()).toEqual(lead);
});

test('keeps its own edit against an older event, without a pull', async () => {
  editLead('555 0101');
  const olderEvent = await buildEvent();
  await sync.edits.updateRecord('leads', lead, { lastName: 'Berg' });
  await waitForSync();

  await deliverEvents(olderEvent);

  expect(getLead()).toMatchObject({ lastName: 'Berg', phone: '555 0101' });
  expect(getSpy).not.toHaveBeenCalled();
});

test('keeps its own deletion against an older event', async () => {
  editLead('555 0101');
  const olderEvent = await buildEvent();
  await sync.edits.deleteRecord('leads', lead);
  await waitForSync();

  await deliverEvents(olderEvent);

  expect(getLead()).toBeUndefined();
});

test('receives edits during ongoing bulk work without a pull', async () => {
  const startTime = Date.now();
  const clockSpy = jest.spyOn(Date, 'now');
  let event;

  for (const elapsedMs of [0, 3000]) {
    clockSpy.mockReturnValue(startTime + elapsedMs);
    workspace.server.records.markBulkChange('leads', workspace.saveRecord('leads', {}).id);
    editLead(`555 ${elapsedMs}`);
    event = await buildEvent();
    await deliverEvents(event);
  }
  const { entities, workspaceUpdatedAt, scope } = event;
  await deliverEvents({ entities, workspaceUpdatedAt, scope });

  expect(getLead().phone).toBe('555 3000');
  expect(getSpy).not.toHaveBeenCalled();
});

test('trims an oversized working set to the member’s own and the latest records', async () => {
  editLead('555 0101');
  const event = await buildEvent();
  const otherLeads = Array.from({ length: 7500 }, (_, index) => ({
    id: generateId(),
    updatedAt: new Date(Date.UTC(2099, 0) + index).toISOString(),
  }));
  event.changes.leads.records = otherLeads;

  await deliverEvents(event);

  const listSortedIds = (records) => records.map(({ id }) => id).sort();
  const expectedLeads = [lead, ...otherLeads.slice(-4999)];
  expect(listSortedIds(sync.cache.listRecords('leads'))).toEqual(listSortedIds(expectedLeads));
  expect(sync.cache.getPullState().entities.leads).toMatchObject({
    syncedAt: event.entities.leads,
    isComplete: false,
  });
});

test('refetches aggregates once for the events within a random delay', () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const invalidationSpy = jest.spyOn(sync.queryClient, 'invalidateQueries');
  const { scheduleRefetch } = createRefetchScheduler(sync.queryClient);

  const refetchCounts = ['leads', 'leads', 'tickets'].map((entity) => {
    scheduleRefetch([entity], 6000);
    jest.advanceTimersByTime(1000);
    return invalidationSpy.mock.calls.length;
  });

  expect(refetchCounts).toEqual([0, 0, 1]);
});

test('refetches aggregates at most once in maxRefetchDelayMs', () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const invalidationSpy = jest.spyOn(sync.queryClient, 'invalidateQueries');
  const { scheduleRefetch } = createRefetchScheduler(sync.queryClient);

  const refetchCounts = Array.from({ length: 3 }, () => {
    scheduleRefetch(['leads'], 6000);
    jest.advanceTimersByTime(2000);
    return invalidationSpy.mock.calls.length;
  });

  expect(refetchCounts).toEqual([1, 1, 2]);
});

test('refetches aggregates for a teammate’s change, and not for the event of its own edit', async () => {
  const getIsInvalidated = (entity) =>
    sync.queryClient.getQueryState([SERVER_QUERY_PREFIX, entity]).isInvalidated;
  await sync.edits.updateRecord('leads', lead, { lastName: 'Berg' });
  await waitForSync();
  for (const entity of ['leads', 'contacts']) {
    const queryKey = [SERVER_QUERY_PREFIX, entity];
    await sync.queryClient.fetchQuery({ queryKey, queryFn: () => 1, meta: { entities: [entity] } });
  }
  workspace.saveRecord('contacts', { name: 'Priya Raman' });

  await deliverEvents(await buildEvent());

  await waitFor(() => expect(getIsInvalidated('contacts')).toBe(true));
  expect(getIsInvalidated('leads')).toBe(false);
});
