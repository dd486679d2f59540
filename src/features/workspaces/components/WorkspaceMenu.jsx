import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { Button, Column, Notice } from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useIsOffline } from '../../../sync/syncHooks';
import { useLeaveWorkspace, useRefreshedProfile } from '../hooks';
import { ReceivedInvitations } from './ReceivedInvitations';
import { WorkspaceList } from './WorkspaceList';

/** The sheet for switching, joining, creating and leaving workspaces. */
export function WorkspaceMenu({ closeSheet }) {
  const { t } = useTranslation('workspaces');
  const navigation = useNavigation();
  const { user } = useRefreshedProfile();
  const isOffline = useIsOffline();
  const [leaveWorkspace, isLeaving] = useLeaveWorkspace();

  function openScreen(screenName) {
    closeSheet();
    navigation.navigate(screenName);
  }

  return (
    <>
      <OfflineNotice />
      <WorkspaceList disabled={isOffline} />
      <ReceivedInvitations disabled={isOffline} />
      {!user.emailVerified && (
        <Notice
          message={t('switcher.verifyMessage')}
          action={{
            label: t('switcher.verifyAction'),
            onPress: () => openScreen(ROUTES.VERIFY_EMAIL),
          }}
        />
      )}
      <Column gap="xs">
        <Button
          variant="tonal"
          icon={Plus}
          label={t('create.title')}
          disabled={isOffline}
          onPress={() => openScreen(ROUTES.CREATE_WORKSPACE)}
        />
        <Button
          variant="text"
          tone="danger"
          label={t('leave.action')}
          isLoading={isLeaving}
          disabled={isOffline}
          onPress={leaveWorkspace}
        />
      </Column>
    </>
  );
}
