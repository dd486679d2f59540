import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../api/sessionHooks';
import { useAssignableMemberOptions } from '../../core/members/hooks';
import { useDetailActions } from '../../core/recordDetail/hooks';
import { useAction, useDialogs, useFeedback, useMenuAction } from '../../design-system';
import { useRecordDeletion } from '../../sync/useRecordDeletion';
import { useOpportunityEdits } from './useOpportunityEdits';
import { useParticipantActions } from './useParticipantActions';

/** Returns the header action that opens an opportunity's menu. */
export function useOpportunityMenu(opportunity) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const canAssign = usePermission('opportunities.assign');
  const ownerOptions = useAssignableMemberOptions('opportunities');
  const { chooseOption } = useDialogs();
  const { showSuccess } = useFeedback();
  const { updateOpportunity } = useOpportunityEdits();
  const { addParticipant } = useParticipantActions(opportunity);
  const featureActions = useDetailActions('opportunity', opportunity);
  const confirmAndDelete = useRecordDeletion('opportunities');

  const [reassignOpportunity] = useAction(async () => {
    const option = await chooseOption({
      title: t('commands.reassign'),
      subtitle: opportunity.title,
      options: ownerOptions,
      selectedValue: opportunity.ownerId,
    });
    if (option) {
      await updateOpportunity(opportunity, { ownerId: option.value });
      showSuccess(t('events.assigned', { name: option.label }));
    }
  });

  function deleteOpportunity() {
    return confirmAndDelete(opportunity, {
      title: t('commands.deleteTitle', { title: opportunity.title }),
      message: t('commands.deleteMessage'),
      successMessage: t('commands.deleted'),
      onDeleted: () => navigation.goBack(),
    });
  }

  return useMenuAction(opportunity.title, [
    canAssign && {
      icon: UserRoundCheck,
      label: t('commands.reassign'),
      onPress: reassignOpportunity,
    },
    { icon: UserPlus, label: t('participants.add'), onPress: addParticipant },
    ...featureActions,
    { icon: Trash, tone: 'danger', label: t('commands.delete'), onPress: deleteOpportunity },
  ]);
}
