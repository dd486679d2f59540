import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { DependentsNotice } from '../../core/dependents/DependentsNotice';
import * as ROUTES from '../../core/routes';
import { useAction, useDialogs, useFeedback, useMenuAction } from '../../design-system';
import { useRecordEdits } from '../../sync/syncHooks';
import { useOfflineReason } from '../../sync/useOfflineReason';
import { useRecordDeletion } from '../../sync/useRecordDeletion';
import { getDuplicateValues, NEW_CAMPAIGN_LOCAL_VALUES } from './campaignForm';

/** Returns the header action that opens the menu. */
export function useCampaignMenu(campaign) {
  const { t } = useTranslation('campaigns');
  const navigation = useNavigation();
  const { promptText } = useDialogs();
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord } = useRecordEdits();
  const confirmAndDelete = useRecordDeletion('campaigns');
  const offlineReason = useOfflineReason();

  const [duplicateCampaign] = useAction(async () => {
    const id = await createRecord('campaigns', getDuplicateValues(campaign), {
      localValues: NEW_CAMPAIGN_LOCAL_VALUES,
    });
    showSuccess(t('duplicate.done'));
    navigation.replace(ROUTES.CAMPAIGN_DETAIL, { id });
  });

  const [renameCampaign] = useAction(async () => {
    const name = await promptText({
      title: t('rename.title'),
      label: t('fields.name'),
      initialText: campaign.name,
      confirmLabel: t('actions.save'),
    });
    if (name) {
      await updateRecord('campaigns', campaign, { name });
      showSuccess(t('rename.done'));
    }
  });

  function deleteCampaign() {
    return confirmAndDelete(campaign, {
      title: t('deletion.title', { name: campaign.name }),
      message: t(campaign.startedAt ? 'deletion.sentMessage' : 'deletion.unsentMessage'),
      notice: <DependentsNotice ids={[campaign.id]} />,
      confirmLabel: t('deletion.confirm'),
      successMessage: t('deletion.done'),
      onDeleted: () => navigation.goBack(),
    });
  }

  // A deletion that waits in the outbox would not stop the scheduled send.
  const deletionDisabledReason = campaign.state === 'scheduled' ? offlineReason : undefined;
  const actions = [
    { label: t('duplicate.action'), icon: Copy, onPress: duplicateCampaign },
    { label: t('rename.action'), icon: TextCursorInput, onPress: renameCampaign },
    campaign.state !== 'sending' && {
      label: t('actions.delete'),
      icon: Trash,
      tone: 'danger',
      description: deletionDisabledReason,
      disabled: Boolean(deletionDisabledReason),
      onPress: deleteCampaign,
    },
  ];
  return useMenuAction(campaign.name, actions);
}
