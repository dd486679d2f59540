import Building from 'lucide-react-native/icons/building';
import CircleUser from 'lucide-react-native/icons/circle-user';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { Button, FormContent, Notice, ScreenFrame } from '../../../design-system';
import { getFirstName } from '../../../utils/names';
import { OtherOutboxNotices } from '../../pendingChanges/components/OtherOutboxNotices';
import { useOtherOutboxes } from '../../pendingChanges/hooks';
import { useSignOut } from '../../profile/hooks';
import { JoinOptions } from '../components/JoinOptions';
import { WelcomeCard } from '../components/WelcomeCard';
import { WorkspaceList } from '../components/WorkspaceList';
import { useLastWorkspace, useRefreshedProfile } from '../hooks';

/** Opens for a user without a current workspace: a new one, or one whose access has ended. */
export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('workspaces');
  const session = useSession();
  const { user, workspaces, invitations } = useRefreshedProfile();
  const [lastWorkspace] = useLastWorkspace();
  const [signOut] = useSignOut();
  const otherOutboxes = useOtherOutboxes();

  const isWorkspaceAccessRevoked =
    lastWorkspace && !workspaces.some(({ id }) => id === lastWorkspace.id);
  const isCreationOnlyOption = user.emailVerified && workspaces.length + invitations.length === 0;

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
        {isWorkspaceAccessRevoked && (
          <Notice
            tone="warning"
            title={t('welcome.lostTitle', { name: lastWorkspace.name })}
            message={t('welcome.lostMessage')}
          />
        )}
        <OtherOutboxNotices outboxes={otherOutboxes} />
        <WorkspaceList title={t('welcome.workspaces')} />
        <JoinOptions />
        <WelcomeCard
          icon={Building}
          title={t('welcome.newTitle')}
          message={t('welcome.newMessage')}
        >
          <Button
            variant={isCreationOnlyOption ? 'filled' : 'tonal'}
            label={t('create.title')}
            onPress={() => navigation.navigate(ROUTES.CREATE_WORKSPACE)}
          />
        </WelcomeCard>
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
