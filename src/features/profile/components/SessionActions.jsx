import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListItem } from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { useSignOut, useSignOutEverywhere } from '../hooks';

export function SessionActions() {
  const { t } = useTranslation('profile');
  const offlineReason = useOfflineReason();
  const [signOut] = useSignOut();
  const [signOutEverywhere] = useSignOutEverywhere();

  return (
    <ListGroup>
      <ListItem
        title={t('signOut.action')}
        icon={LogOut}
        tone="neutral"
        trailing={null}
        onPress={signOut}
      />
      <ListItem
        title={t('signOutEverywhere.action')}
        description={offlineReason ?? t('signOutEverywhere.description')}
        icon={MonitorSmartphone}
        tone="neutral"
        trailing={null}
        disabled={Boolean(offlineReason)}
        onPress={signOutEverywhere}
      />
    </ListGroup>
  );
}
