import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useProfile, useSession } from '../../api/sessionHooks';
import { useAction, useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { createSerialQueue } from '../../utils/serialQueue';
import { updateProfile } from '../profile/api';

/** @returns {Promise<'undetermined' | 'denied' | 'inexact' | 'granted'>} */
async function getAlertStatus(notifications) {
  const status = await notifications.getPermissionStatus();
  const isExact = await notifications.canScheduleExactReminders();
  return status === 'granted' && !isExact ? 'inexact' : status;
}

/** `enableAlerts` shows the system's prompt, or the settings for what no prompt can grant. */
export function useAlertPermission() {
  const { notifications } = usePlatform();
  const { requestSync } = useWorkspaceSync();
  const { showError } = useFeedback();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const loadStatus = () => getAlertStatus(notifications).then(setStatus, showError);
    loadStatus();
    const subscription = AppState.addEventListener('change', loadStatus);
    return () => subscription.remove();
  }, [notifications, showError]);

  const [enableAlerts] = useAction(async () => {
    if (status === 'denied') {
      await notifications.openSettings();
      return;
    }
    if (status === 'inexact') {
      await notifications.openAlarmSettings();
      return;
    }
    setStatus(await notifications.requestPermission());
    // Reminders are scheduled after each sync.
    requestSync();
  });

  return { status, enableAlerts };
}

/**
 * A switch moves at once, and moves back when its request fails.
 * @param {'mutedNotificationKinds' | 'mutedEmailKinds'} userField
 */
export function useAlertTopics(userField, listTopicKinds) {
  const { user } = useProfile();
  const { api, reloadProfile } = useSession();
  const { showError } = useFeedback();
  const [enqueueSave] = useState(createSerialQueue);
  const [unsavedKinds, setUnsavedKinds] = useState(null);
  const mutedKinds = unsavedKinds ?? user[userField] ?? [];

  const isTopicEnabled = (topic) =>
    listTopicKinds(topic).some((kind) => !mutedKinds.includes(kind));

  async function toggleTopic(topic) {
    const topicKinds = listTopicKinds(topic);
    const otherKinds = mutedKinds.filter((kind) => !topicKinds.includes(kind));
    const nextKinds = isTopicEnabled(topic) ? [...otherKinds, ...topicKinds] : otherKinds;

    setUnsavedKinds(nextKinds);
    await enqueueSave(async () => {
      await updateProfile(api, { [userField]: nextKinds });
      await reloadProfile();
    }).catch(showError);
    setUnsavedKinds((latestKinds) => (latestKinds === nextKinds ? null : latestKinds));
  }

  return { isTopicEnabled, toggleTopic };
}
