import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { useProfile, useSession } from '../../../api/sessionHooks';
import { useDialogs, useFeedback } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useNotificationPress, useOpenNotification } from '../hooks';

/** Above the navigator, `useNavigation` returns the container, which mounts before its screens. */
function useIsNavigationReady() {
  const container = useNavigation();
  const subscribe = useCallback(
    (listener) => container.addListener('ready', listener),
    [container],
  );
  return useSyncExternalStore(subscribe, container.isReady);
}

/** Opens the record of a pressed system notification, including the one that launched the app. */
export function NotificationPressHandler() {
  const { notifications } = usePlatform();
  const { workspace } = useProfile();
  const { switchWorkspace } = useSession();
  const { showError } = useFeedback();
  const { dismissSheets } = useDialogs();
  const openNotification = useOpenNotification();
  const isNavigationReady = useIsNavigationReady();
  const handledPressRef = useRef(null);

  const [storedPress, setPress] = useNotificationPress();
  const press = isNavigationReady ? storedPress : undefined;

  useEffect(() => {
    notifications.getInitialPress().then((data) => data && setPress(data), showError);
    return notifications.subscribeToPresses(setPress);
  }, [notifications, setPress, showError]);

  useEffect(() => {
    const isNewPress = press && press !== handledPressRef.current;
    handledPressRef.current = press;
    if (!isNewPress) {
      return;
    }

    if (press.workspaceId === workspace.id) {
      setPress(undefined);
      dismissSheets();
      openNotification(press);
    } else {
      switchWorkspace(press.workspaceId).catch((error) => {
        setPress(undefined);
        showError(error);
      });
    }
  }, [press, setPress, workspace.id, dismissSheets, openNotification, switchWorkspace, showError]);

  return null;
}
