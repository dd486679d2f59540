import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile, useSession } from '../../../api/sessionHooks';
import {
  Avatar,
  Button,
  layoutStyles,
  ListGroup,
  ListItem,
  Row,
  spacing,
  useAction,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { acceptInvitation, declineInvitation } from '../api';
import { usePushPendingChanges } from '../hooks';

function InvitationRow({ invitation: { id, role, invitedByName, workspaceName: name }, disabled }) {
  const { t } = useTranslation('workspaces');
  const session = useSession();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const pushPendingChanges = usePushPendingChanges();

  async function answerInvitation(sendAnswer) {
    try {
      return await sendAnswer(session.api, id);
    } catch (error) {
      if (error.code === 'INVITATION_UNAVAILABLE') {
        await session.reloadProfile();
      }
      throw error;
    }
  }

  const [joinWorkspace, isJoining] = useAction(async () => {
    await pushPendingChanges();
    await session.adoptTokens(await answerInvitation(acceptInvitation));
    showSuccess(t('invitations.joined', { name }));
  });

  const [confirmDecline] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('invitations.declineTitle'),
      message: t('invitations.declineMessage', { name }),
      confirmLabel: t('invitations.declineConfirm'),
    });
    if (isConfirmed) {
      await answerInvitation(declineInvitation);
      await session.reloadProfile();
      showSuccess(t('invitations.declined'));
    }
  });

  return (
    <View>
      <ListItem
        title={name}
        description={t('invitations.description', {
          role: t(`roles.${role}`),
          name: invitedByName,
        })}
        leading={<Avatar name={name} size={40} />}
      />
      <Row style={styles.actions}>
        <Button
          variant="tonal"
          tone="neutral"
          size="compact"
          label={t('invitations.decline')}
          aria-label={t('invitations.declineLabel', { name })}
          disabled={disabled || isJoining}
          onPress={confirmDecline}
          style={layoutStyles.fill}
        />
        <Button
          size="compact"
          label={t('invitations.join')}
          aria-label={t('invitations.joinLabel', { name })}
          isLoading={isJoining}
          disabled={disabled}
          onPress={joinWorkspace}
          style={layoutStyles.fill}
        />
      </Row>
    </View>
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
  actions: { padding: spacing.lg, paddingTop: spacing.xs },
});
