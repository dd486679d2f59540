import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../api/sessionHooks';
import {
  Button,
  ListGroup,
  ListItem,
  Notice,
  Typography,
  useAction,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { formatDate, formatTimeAgo } from '../../../utils/dates';
import { endOtherSessions, endSession } from '../api';

/** `sessions` starts with the current one. `onChange` runs after each attempt to end one. */
export function DeviceList({ sessions: [currentSession, ...otherSessions], onChange }) {
  const { t } = useTranslation('security');
  const { api } = useSession();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const isOffline = Boolean(useOfflineReason());
  const getName = (session) => session.deviceName ?? t('devices.unnamed');

  const [confirmSignOut] = useAction(async ({ title, successMessage, sendRequest }) => {
    const message = t('devices.signOutMessage');
    if (await confirmAction({ title, message, confirmLabel: t('devices.signOut') })) {
      await sendRequest().finally(onChange);
      showSuccess(successMessage);
    }
  });

  function signOutDevice(session) {
    const name = getName(session);
    return confirmSignOut({
      title: t('devices.signOutTitle', { name }),
      successMessage: t('devices.signedOut', { name }),
      sendRequest: () => endSession(api, session.id),
    });
  }

  function signOutOtherDevices() {
    return confirmSignOut({
      title: t('devices.signOutOthersTitle'),
      successMessage: t('devices.othersSignedOut'),
      sendRequest: () => endOtherSessions(api),
    });
  }

  return (
    <>
      <ListGroup title={t('devices.current')}>
        <ListItem
          title={getName(currentSession)}
          description={t('devices.activeNow')}
          icon={Smartphone}
          tone="success"
        />
      </ListGroup>
      {otherSessions.length === 0 ? (
        <Notice tone="neutral" message={t('devices.noOthers')} />
      ) : (
        <>
          <ListGroup title={t('devices.others')}>
            {otherSessions.map((session) => (
              <ListItem
                key={session.id}
                title={getName(session)}
                description={t('devices.lastActive', { age: formatTimeAgo(session.lastActiveAt) })}
                details={[t('devices.signedIn', { date: formatDate(session.createdAt) })]}
                icon={session.deviceName ? Smartphone : MonitorSmartphone}
                tone="neutral"
                control={
                  <Button
                    variant="text"
                    size="compact"
                    tone="danger"
                    label={t('devices.signOut')}
                    aria-label={t('devices.signOutLabel', { name: getName(session) })}
                    disabled={isOffline}
                    onPress={() => signOutDevice(session)}
                  />
                }
              />
            ))}
          </ListGroup>
          <Typography variant="caption" color="textTertiary">
            {t('devices.hint')}
          </Typography>
          <OfflineNotice />
          <Button
            variant="tonal"
            tone="danger"
            label={t('devices.signOutOthers')}
            disabled={isOffline}
            onPress={signOutOtherDevices}
          />
        </>
      )}
    </>
  );
}
