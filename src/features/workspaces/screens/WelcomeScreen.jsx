import CircleUser from 'lucide-react-native/icons/circle-user';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { Button, FormContent, ScreenFrame } from '../../../design-system';
import { getFirstName } from '../../../utils/names';
import { useSignOut } from '../../profile/hooks';
import { TwoStepPrompt } from '../components/TwoStepPrompt';
import { WorkspaceOptions } from '../components/WorkspaceOptions';
import { useAccessPolling, useRefreshedProfile } from '../hooks';

/**
 * Opens for a user without a current workspace: a new one, one whose access has ended, or one who
 * must set up two-step sign-in first.
 */
export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('workspaces');
  const session = useSession();
  const { user, twoStepRequiredBy } = useRefreshedProfile();
  const [signOut] = useSignOut();
  useAccessPolling();

  return (
    <ScreenFrame
      title={t('welcome.title', { name: getFirstName(user.displayName) })}
      subtitle={user.email}
      actions={[
        {
          icon: CircleUser,
          label: t('profile:title'),
          onPress: () => navigation.navigate(ROUTES.PROFILE),
        },
      ]}
    >
      <FormContent onRefresh={session.reloadProfile}>
        {twoStepRequiredBy ? (
          <TwoStepPrompt workspaceName={twoStepRequiredBy.name} />
        ) : (
          <WorkspaceOptions />
        )}
        <Button
          variant="text"
          tone="neutral"
          label={t('profile:signOut.action')}
          onPress={signOut}
        />
      </FormContent>
    </ScreenFrame>
  );
}
