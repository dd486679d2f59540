import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Shield from 'lucide-react-native/icons/shield';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { DependentsNotice } from '../../core/dependents/DependentsNotice';
import * as ROUTES from '../../core/routes';
import { useDialogs, useFeedback } from '../../design-system';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { countOpenRecords, updateMember } from './api';
import { listAssignableRoles, listRoleOptions } from './roles';
import { useOnlineOnlyActions } from './useOnlineOnlyActions';

/** Returns a function that opens the admin's actions for `member`. */
export function useMemberMenu(member) {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const { api, requestSync } = useWorkspaceSync();
  const { chooseOption, confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const showActions = useOnlineOnlyActions();
  const isSelf = useProfile().member.id === member.id;
  const name = member.displayName;

  async function saveChanges(changes, message) {
    await updateMember(api, member.id, changes);
    showSuccess(message);
    requestSync();
  }

  function openReassignment() {
    navigation.navigate(ROUTES.REASSIGN_RECORDS, { id: member.id });
  }

  function confirmOwnDemotion() {
    return confirmAction({
      title: t('role.selfTitle'),
      message: t('role.selfMessage'),
      confirmLabel: t('role.selfConfirm'),
    });
  }

  async function canKeepOpenRecords(role) {
    return listAssignableRoles(await countOpenRecords(api, member.id)).includes(role);
  }

  async function changeRole() {
    const option = await chooseOption({
      title: t('role.action'),
      subtitle: name,
      options: listRoleOptions(),
      selectedValue: member.role,
    });
    if (!option || option.value === member.role) {
      return;
    }
    if (isSelf && !(await confirmOwnDemotion())) {
      return;
    }

    await saveChanges({ role: option.value }, t('role.changed', { name, role: option.label }));
    if (isSelf) {
      navigation.popToTop();
    } else if (!(await canKeepOpenRecords(option.value))) {
      openReassignment();
    }
  }

  async function deactivateMember() {
    const isConfirmed = await confirmAction({
      title: t('deactivate.title', { name }),
      message: t('deactivate.message'),
      notice: <DependentsNotice ids={[member.id]} />,
      confirmLabel: t('deactivate.confirm'),
    });
    if (!isConfirmed) {
      return;
    }

    await saveChanges({ active: false }, t('deactivate.done', { name }));
    if ((await countOpenRecords(api, member.id)).length > 0) {
      openReassignment();
    }
  }

  function reactivateMember() {
    return saveChanges({ active: true }, t('reactivate.done', { name }));
  }

  const canDeactivate = member.active && !isSelf;
  const canReactivate = !member.active && Boolean(member.userId);

  return () =>
    showActions({
      title: name,
      subtitle: member.email,
      actions: [
        member.active && { label: t('role.action'), icon: Shield, onPress: changeRole },
        canReactivate && {
          label: t('reactivate.action'),
          icon: UserCheck,
          onPress: reactivateMember,
        },
        { label: t('reassign.title'), icon: ArrowRightLeft, onPress: openReassignment },
        canDeactivate && {
          label: t('deactivate.action'),
          icon: UserX,
          tone: 'danger',
          onPress: deactivateMember,
        },
      ],
    });
}
