import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import { Notice } from '../../../design-system';

export function ReconnectNotice() {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const canConnect = canOpenScreen(ROUTES.SOCIAL_CONNECTIONS);
  const message = t(canConnect ? 'posts.reconnectAdminMessage' : 'posts.reconnectMemberMessage');
  const action = canConnect && {
    label: t('connections.reconnect'),
    onPress: () => navigation.navigate(ROUTES.SOCIAL_CONNECTIONS),
  };

  return <Notice tone="warning" message={message} action={action} />;
}
