import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import { useCanOpenScreen } from '../../featureRegistry';

export function ReconnectNotice() {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const canConnect = canOpenScreen('SocialConnections');
  const message = t(canConnect ? 'posts.reconnectAdminMessage' : 'posts.reconnectMemberMessage');
  const action = canConnect && {
    label: t('connections.reconnect'),
    onPress: () => navigation.navigate('SocialConnections'),
  };

  return <Notice tone="warning" message={message} action={action} />;
}
