import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { useOutboxItems, useWorkspaceSync } from '../../../sync/syncHooks';
import { updateDeviceAlerts } from '../deviceAlerts';

/** Updates the system's notifications and reminders after each sync and each local edit. */
export function DeviceAlerts() {
  const { notifications } = usePlatform();
  const profile = useProfile();
  const workspaceSync = useWorkspaceSync();
  const outboxItems = useOutboxItems();

  const updateAlerts = useCallback(() => {
    const requestPermission =
      AppState.currentState === 'background' ? undefined : notifications.requestPermission;
    updateDeviceAlerts({ profile, workspaceSync, notifications, requestPermission }).catch(
      (error) => console.warn(`Cannot update device alerts: ${error.message}`),
    );
  }, [profile, workspaceSync, notifications]);

  useEffect(updateAlerts, [updateAlerts, outboxItems]);
  useEffect(() => workspaceSync.status.subscribe(updateAlerts), [workspaceSync, updateAlerts]);

  return null;
}
