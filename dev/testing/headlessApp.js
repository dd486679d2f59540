import { getAppServices } from '../../src/app/appServices';
import { registerCleanup } from './testWorkspace';

/** Opens the stored session as a newly started process does, without screens or a first sync. */
export async function launchApp(platform) {
  const { session } = getAppServices({ ...platform });
  registerCleanup(() => session.getState().workspaceSync?.closeSync());

  await session.restoreSession();
  return { session, sync: session.getState().workspaceSync };
}

export async function launchSyncedApp({ platform }) {
  const app = await launchApp(platform);
  await app.session.reloadProfile();
  await app.sync.requestSync();
  return app;
}

/** Runs `makeEdits` while the server is unreachable, so that its items stay in the outbox. */
export async function editOffline({ server }, sync, makeEdits) {
  server.faults.setReachable(false);
  const result = await makeEdits(sync.edits);
  await sync.requestSync();
  server.faults.setReachable(true);
  return result;
}

/** Returns the record as screens show it. */
export function getDisplayedRecord(sync, entity, id) {
  return sync.getRecordView(entity).getRecord(id);
}
