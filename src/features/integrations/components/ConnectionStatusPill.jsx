import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../design-system';

const APPEARANCE_BY_STATUS = {
  connected: { tone: 'success', icon: Check },
  syncing: { tone: 'info', icon: RefreshCw },
  error: { tone: 'danger', icon: CircleAlert },
};

/** @param {{ status: 'connected' | 'syncing' | 'error' | 'disconnected' | 'not_configured' }} props */
export function ConnectionStatusPill({ status }) {
  const { t } = useTranslation('integrations');
  return <Pill label={t(`statuses.${status}`)} {...APPEARANCE_BY_STATUS[status]} />;
}
