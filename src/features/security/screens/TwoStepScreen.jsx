import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  EmptyState,
  ListGroup,
  ListItem,
  Notice,
  Screen,
  ScrollContent,
} from '../../../design-system';
import { FormIntroduction } from '../../auth/components/FormIntroduction';
import { useRefreshedProfile } from '../../workspaces/hooks';

const LOW_RECOVERY_CODE_COUNT = 2;

function TwoStepActions() {
  const { t } = useTranslation('security');
  const navigation = useNavigation();
  const { user, workspaces } = useProfile();
  const names = workspaces
    .filter((workspace) => workspace.requiresTwoStep)
    .map((workspace) => workspace.name)
    .join(', ');

  return (
    <>
      <FormIntroduction
        icon={ShieldCheck}
        tone="success"
        title={t('twoStep.onTitle')}
        message={t('twoStep.onMessage')}
      />
      {user.recoveryCodeCount <= LOW_RECOVERY_CODE_COUNT && (
        <Notice tone="warning" message={t('recoveryCodes.lowWarning')} />
      )}
      <ListGroup>
        <ListItem
          title={t('recoveryCodes.action')}
          description={t('recoveryCodes.remaining', { count: user.recoveryCodeCount })}
          icon={LifeBuoy}
          onPress={() => navigation.navigate(ROUTES.RECOVERY_CODES)}
        />
        <ListItem
          title={t('twoStep.replace')}
          description={t('twoStep.replaceDescription')}
          icon={Smartphone}
          onPress={() => navigation.navigate(ROUTES.TWO_STEP_SETUP)}
        />
      </ListGroup>
      <ListGroup>
        <ListItem
          title={t('disable.action')}
          titleColor="danger"
          description={names && t('twoStep.requiredBy', { names })}
          icon={ShieldOff}
          tone="danger"
          disabled={Boolean(names)}
          onPress={() => navigation.navigate(ROUTES.DISABLE_TWO_STEP)}
        />
      </ListGroup>
    </>
  );
}

export function TwoStepScreen({ navigation }) {
  const { t } = useTranslation('security');
  const { user } = useRefreshedProfile();

  return (
    <Screen title={t('twoStep.title')}>
      <ScrollContent>
        {user.hasTwoStep ? (
          <TwoStepActions />
        ) : (
          <EmptyState
            icon={ShieldCheck}
            title={t('twoStep.offTitle')}
            message={t('twoStep.offMessage')}
            action={{
              label: t('twoStep.setUp'),
              onPress: () => navigation.navigate(ROUTES.TWO_STEP_SETUP),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
