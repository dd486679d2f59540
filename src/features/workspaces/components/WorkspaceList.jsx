import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useProfile, useSession } from '../../../api/sessionHooks';
import { Avatar, ListGroup, ListItem, Pill, useAction, useFeedback } from '../../../design-system';
import { usePushPendingChanges } from '../hooks';

function WorkspaceRow({ workspace: { id, name, role }, isCurrent, disabled }) {
  const { t } = useTranslation('workspaces');
  const session = useSession();
  const { showSuccess } = useFeedback();
  const pushPendingChanges = usePushPendingChanges();

  const [openWorkspace, isOpening] = useAction(async () => {
    await pushPendingChanges();
    await session.switchWorkspace(id);
    showSuccess(t('switcher.switched', { name }));
  });

  const itemProps = {
    title: name,
    description: t(`roles.${role}`),
    leading: <Avatar name={name} size={40} />,
  };

  if (isCurrent) {
    return (
      <ListItem {...itemProps} trailing={<Pill tone="primary" label={t('switcher.current')} />} />
    );
  }
  return (
    <ListItem
      {...itemProps}
      trailing={
        isOpening ? <ActivityIndicator size={18} aria-label={t('states.loading')} /> : undefined
      }
      disabled={disabled}
      onPress={openWorkspace}
    />
  );
}

export function WorkspaceList({ title, disabled }) {
  const profile = useProfile();
  const workspaces = profile.workspaces.filter(({ id }) => id !== profile.twoStepRequiredBy?.id);

  if (workspaces.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {workspaces.map((workspace) => (
        <WorkspaceRow
          key={workspace.id}
          workspace={workspace}
          isCurrent={workspace.id === profile.workspace?.id}
          disabled={disabled}
        />
      ))}
    </ListGroup>
  );
}
