import { updateDeviceAlerts } from '../features/notifications/deviceAlerts';
import { getAppServices } from './appServices';

/** Syncs once and shows what arrived. The OS scheduler calls it, also when no screen is mounted. */
export async function runBackgroundSync(platform) {
  const { session } = getAppServices(platform);
  await session.restoreSession();
  await session.getState().workspaceSync?.requestSync();

  // The sync can change the profile or end the session.
  const { profile, workspaceSync } = session.getState();
  if (workspaceSync) {
    await updateDeviceAlerts({ profile, workspaceSync, notifications: platform.notifications });
  }
}
