import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../design-system';
import { useCanOpenScreen } from '../../featureRegistry';

/** Shown where a post would be written while no page is connected. */
export function NoPageState() {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const canConnect = canOpenScreen('SocialConnections');
  const openConnections = () => navigation.navigate('SocialConnections');

  return (
    <EmptyState
      icon={Share2}
      title={t('noPage.title')}
      message={t(canConnect ? 'noPage.adminMessage' : 'noPage.memberMessage')}
      action={canConnect && { label: t('connections.add'), onPress: openConnections }}
    />
  );
}
