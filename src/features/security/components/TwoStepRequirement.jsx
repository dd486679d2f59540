import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useProfile, useSession } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  ListGroup,
  ListItem,
  Notice,
  Toggle,
  useAction,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { useApi } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { updateWorkspace } from '../../workspaces/api';

export function TwoStepRequirement() {
  const { t } = useTranslation('security');
  const navigation = useNavigation();
  const api = useApi();
  const session = useSession();
  const { user, workspace } = useProfile();
  const offlineReason = useOfflineReason();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();

  function confirmRequirement() {
    return confirmAction({
      title: t('policy.confirmTitle'),
      message: t('policy.confirmMessage'),
      confirmLabel: t('policy.confirm'),
      tone: 'primary',
    });
  }

  const [saveRequirement] = useAction(async (requiresTwoStep) => {
    if (requiresTwoStep && !(await confirmRequirement())) {
      return;
    }
    await updateWorkspace(api, workspace.id, { requiresTwoStep });
    await session.reloadProfile();
    showSuccess(t(requiresTwoStep ? 'policy.required' : 'policy.optional'));
  });

  return (
    <>
      <ListGroup>
        <ListItem
          title={t('policy.require')}
          description={offlineReason ?? t('policy.requireDescription')}
          icon={ShieldCheck}
          control={
            <Toggle
              label={t('policy.require')}
              value={workspace.requiresTwoStep}
              disabled={!user.hasTwoStep || Boolean(offlineReason)}
              onChange={saveRequirement}
            />
          }
        />
      </ListGroup>
      {!user.hasTwoStep && (
        <Notice
          message={t('policy.ownSetup')}
          action={{
            label: t('policy.ownSetupAction'),
            onPress: () => navigation.navigate(ROUTES.TWO_STEP_SETUP),
          }}
        />
      )}
    </>
  );
}
