import { StackActions, useNavigation } from '@react-navigation/native';
import { useCanOpenScreen, useFeatureEntries } from '../../core/featureRegistry';
import * as ROUTES from '../../core/routes';
import { useFeedback } from '../../design-system';
import { useDevicePreference } from '../../preferences/usePreference';
import { useRecordEdits, useWorkspaceSync } from '../../sync/syncHooks';
import { useCachedMatches } from '../../sync/useRecordList';
import { LIST_PARAMS_BY_KIND, LIST_SCREENS_BY_KIND } from './notificationKinds';

export function useUnreadNotifications() {
  return useCachedMatches('notifications', { read: false });
}

export function useUnreadNotificationCount() {
  return useUnreadNotifications().length;
}

/** Returns `markAsRead(notifications)`. */
export function useMarkAsRead() {
  const { updateRecords } = useRecordEdits();
  return (notifications) =>
    updateRecords('notifications', notifications, { read: true }, { isDisposable: true });
}

/** The alert that waits to be opened. A workspace switch mounts the screens again, so it is stored. */
export function useNotificationPress() {
  return useDevicePreference('notificationPress');
}

/** Returns a function that takes a notification, or an alert's data, and opens what it is about. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const { getRecordView } = useWorkspaceSync();
  const recordTypes = useFeatureEntries('recordTypes');
  const canOpenScreen = useCanOpenScreen();
  const markAsRead = useMarkAsRead();

  return function openNotification({ id, kind, parentType, parentId, meetingId }) {
    const notification = getRecordView('notifications').getRecord(id);
    if (notification) {
      markAsRead([notification]).catch(showError);
    }

    const recordType = recordTypes.find((type) => parentId && type.parentType === parentType);
    if (meetingId) {
      navigation.dispatch(StackActions.push(ROUTES.MEETING_DETAIL, { id: meetingId }));
    } else if (recordType?.detailScreen) {
      // `navigate` would reuse an open detail screen, with another record's unsent input.
      navigation.dispatch(StackActions.push(recordType.detailScreen, { id: parentId }));
    } else {
      const screenName = LIST_SCREENS_BY_KIND[kind]?.find(canOpenScreen) ?? ROUTES.NOTIFICATIONS;
      navigation.navigate(screenName, LIST_PARAMS_BY_KIND[kind]);
    }
  };
}
