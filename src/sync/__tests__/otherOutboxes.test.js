import { editOffline, launchSyncedApp } from '../../../dev/testing/headlessApp';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';
import { countStoredChanges } from '../storedWorkspaces';

let workspace;
let session;
let otherWorkspace;

const requestSync = () => session.getState().workspaceSync.requestSync();
const countChanges = () =>
  countStoredChanges(workspace.platform.storage, { userId: workspace.user.id });

beforeEach(async () => {
  workspace = await createTestWorkspace();
  const { accounts, faults } = workspace.server;
  const app = await launchSyncedApp(workspace);
  session = app.session;

  const restoreRoute = faults.failRequests('POST /outbox', 503, 'DATABASE_UNAVAILABLE');
  await editOffline(workspace, app.sync, (edits) =>
    edits.createRecord('leads', { lastName: 'Lund' }),
  );
  otherWorkspace = accounts.addWorkspace({ name: 'Fjord Cycles', currency: 'EUR' });
  accounts.addMember(workspace.user, otherWorkspace.id, 'admin');
  await session.switchWorkspace(otherWorkspace.id);
  restoreRoute();
});

test('sends the outbox of a workspace that is not open, without switching to it', async () => {
  await requestSync();
  await session.reloadProfile();

  expect(workspace.listRecords('leads')).toMatchObject([{ lastName: 'Lund' }]);
  expect(await countChanges()).toBe(0);
  expect(session.getState().profile.workspace.id).toBe(otherWorkspace.id);
});

test('keeps showing a sent edit until its workspace has pulled it', async () => {
  await requestSync();

  await session.switchWorkspace(workspace.workspace.id);

  const { records } = session.getState().workspaceSync.getRecordView('leads');
  expect(records).toMatchObject([{ lastName: 'Lund' }]);
});

test('keeps the items after a failure, which the open workspace does not report', async () => {
  workspace.server.faults.failNextRequest('POST /outbox', 503, 'DATABASE_UNAVAILABLE');

  await requestSync();

  expect(await countChanges()).toBe(1);
  expect(session.getState().workspaceSync.status.getState().error).toBeNull();
});
