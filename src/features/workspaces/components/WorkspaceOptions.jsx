import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { Button, Notice } from '../../../design-system';
import { OtherOutboxNotices } from '../../pendingChanges/components/OtherOutboxNotices';
import { useOtherOutboxes } from '../../pendingChanges/hooks';
import { useLastWorkspace } from '../hooks';
import { JoinOptions } from './JoinOptions';
import { WelcomeCard } from './WelcomeCard';
import { WorkspaceList } from './WorkspaceList';

/** The ways to open, join or create a workspace. */
export function WorkspaceOptions() {
  const { t } = useTranslation('workspaces');
  const navigation = useNavigation();
  const { user, workspaces, invitations } = useProfile();
  const [lastWorkspace] = useLastWorkspace();
  const otherOutboxes = useOtherOutboxes();

  const isWorkspaceAccessRevoked =
    lastWorkspace && !workspaces.some(({ id }) => id === lastWorkspace.id);
  const isCreationOnlyOption = user.emailVerified && workspaces.length + invitations.length === 0;

  return (
    <>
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
      <WelcomeCard icon={Building} title={t('welcome.newTitle')} message={t('welcome.newMessage')}>
        <Button
          variant={isCreationOnlyOption ? 'filled' : 'tonal'}
          label={t('create.title')}
          onPress={() => navigation.navigate(ROUTES.CREATE_WORKSPACE)}
        />
      </WelcomeCard>
    </>
  );
}
