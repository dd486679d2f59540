import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile, useSession } from '../../../api/sessionHooks';
import {
  Avatar,
  Button,
  ListGroup,
  ListItem,
  spacing,
  useAction,
  useFeedback,
} from '../../../design-system';
import { acceptInvitation } from '../api';
import { usePushPendingChanges } from '../hooks';

function InvitationRow({ invitation: { id, role, invitedByName, workspaceName }, disabled }) {
  const { t } = useTranslation('workspaces');
  const session = useSession();
  const { showSuccess } = useFeedback();
  const pushPendingChanges = usePushPendingChanges();

  const [joinWorkspace, isJoining] = useAction(async () => {
    await pushPendingChanges();
    try {
      await session.adoptTokens(await acceptInvitation(session.api, id));
    } catch (error) {
      if (error.code === 'INVITATION_UNAVAILABLE') {
        await session.reloadProfile();
      }
      throw error;
    }
    showSuccess(t('invitations.joined', { name: workspaceName }));
  });

  return (
    <ListItem
      title={workspaceName}
      description={t('invitations.description', { role: t(`roles.${role}`), name: invitedByName })}
      leading={<Avatar name={workspaceName} size={40} />}
      control={
        <Button
          size="compact"
          label={t('invitations.join')}
          aria-label={t('invitations.joinLabel', { name: workspaceName })}
          isLoading={isJoining}
          disabled={disabled}
          onPress={joinWorkspace}
          style={styles.joinButton}
        />
      }
    />
  );
}

export function ReceivedInvitations({ disabled }) {
  const { t } = useTranslation('workspaces');
  const { invitations } = useProfile();

  if (invitations.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('invitations.title')}>
      {invitations.map((invitation) => (
        <InvitationRow key={invitation.id} invitation={invitation} disabled={disabled} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  joinButton: {
    marginVertical: spacing.md,
    marginRight: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
