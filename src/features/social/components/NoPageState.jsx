import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import { EmptyState } from '../../../design-system';

/** Shown where a post would be written while no page is connected. */
export function NoPageState() {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const canConnect = canOpenScreen(ROUTES.SOCIAL_CONNECTIONS);
  const openConnections = () => navigation.navigate(ROUTES.SOCIAL_CONNECTIONS);

  return (
    <EmptyState
      icon={Share2}
      title={t('noPage.title')}
      message={t(canConnect ? 'noPage.adminMessage' : 'noPage.memberMessage')}
      action={canConnect && { label: t('connections.add'), onPress: openConnections }}
    />
  );
}
