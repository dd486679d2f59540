import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { EmptyState } from '../../../design-system';
import { ReceivedInvitations } from './ReceivedInvitations';
import { WorkspaceList } from './WorkspaceList';

/** Stands in for a workspace that opens once the user has two-step sign-in. */
export function TwoStepPrompt({ workspaceName }) {
  const { t } = useTranslation('workspaces');
  const navigation = useNavigation();

  return (
    <>
      <EmptyState
        icon={ShieldCheck}
        title={t('welcome.twoStepTitle')}
        message={t('welcome.twoStepMessage', { name: workspaceName })}
        action={{
          label: t('security:twoStep.setUp'),
          onPress: () => navigation.navigate(ROUTES.TWO_STEP_SETUP),
        }}
      />
      <WorkspaceList title={t('welcome.otherWorkspaces')} />
      <ReceivedInvitations />
    </>
  );
}
