import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { Notice } from '../../../design-system';

export function ReconnectNotice() {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const action = usePermission('settings.manage') && {
    label: t('connections.reconnect'),
    onPress: () => navigation.navigate('SocialConnections'),
  };

  return <Notice tone="warning" message={t('posts.reconnectRequired')} action={action} />;
}
