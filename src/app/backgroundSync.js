import { getAppServices } from './appServices';

/** Pushes and pulls once. The OS scheduler calls it, also when no screen is mounted. */
export async function runBackgroundSync(platform) {
  const { session } = getAppServices(platform);
  await session.restoreSession();
  await session.getState().workspaceSync?.requestSync();
}
