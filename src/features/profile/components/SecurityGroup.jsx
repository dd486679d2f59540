import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { ListGroup, ListItem } from '../../../design-system';
import { AppLockRow } from '../../appLock/components/AppLockRow';

export function SecurityGroup() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { hasTwoStep } = useProfile().user;

  return (
    <ListGroup title={t('groups.security')}>
      <ListItem
        title={t('security:twoStep.title')}
        description={t(hasTwoStep ? 'security:twoStep.on' : 'security:twoStep.off')}
        icon={ShieldCheck}
        tone="success"
        onPress={() => navigation.navigate(ROUTES.TWO_STEP)}
      />
      <ListItem
        title={t('security:devices.title')}
        icon={Smartphone}
        tone="success"
        onPress={() => navigation.navigate(ROUTES.DEVICES)}
      />
      <AppLockRow />
    </ListGroup>
  );
}
