import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  EmptyState,
  FormScreen,
  RecordFallbackScreen,
  Screen,
  useCloseEditor,
  useFeedback,
} from '../../../design-system';
import { useIsOffline, useWorkspaceSync } from '../../../sync/syncHooks';
import { useDraftRecord } from '../../../sync/useDraftRecord';
import { useEditedRecord } from '../../../sync/useRecord';
import {
  campaignResolver,
  getCampaignFormValues,
  listSendErrors,
  NEW_CAMPAIGN_LOCAL_VALUES,
} from '../campaignForm';
import { CampaignInputs } from '../components/CampaignInputs';
import { chooseNewSegment } from '../segments';
import { useConfirmedSend } from '../sendHooks';

function CampaignEditor({ campaign }) {
  const { t } = useTranslation('campaigns');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { getRecordView } = useWorkspaceSync();
  const { showSuccess, showWarning } = useFeedback();
  const confirmAndSend = useConfirmedSend();
  const form = useForm({
    resolver: campaignResolver,
    defaultValues: getCampaignFormValues(campaign ?? { segment: chooseNewSegment(getRecordView) }),
  });
  const scheduledAt = useWatch({ control: form.control, name: 'scheduledAt' });
  const { recordId, saveDraft, submitDraft } = useDraftRecord('campaigns', {
    form,
    record: campaign,
    localValues: NEW_CAMPAIGN_LOCAL_VALUES,
    getFormValues: getCampaignFormValues,
  });
  const closeEditor = useCloseEditor(ROUTES.CAMPAIGN_DETAIL, recordId);

  async function saveCampaign(values) {
    await saveDraft(values);
    showSuccess(t('editor.saved'));
    closeEditor();
  }

  async function sendCampaign(values) {
    const sendErrors = listSendErrors(values);
    if (sendErrors.length > 0) {
      sendErrors.forEach(({ field, message }, index) =>
        form.setError(field, { message }, { shouldFocus: index === 0 }),
      );
      showWarning(t('plan.incomplete'));
      return;
    }

    const isSent = await submitDraft(values, () => confirmAndSend({ id: recordId, ...values }));
    if (isSent) {
      closeEditor();
    } else {
      showSuccess(t('editor.saved'));
    }
  }

  function openPreview() {
    const { subject, body } = form.getValues();
    navigation.navigate(ROUTES.CAMPAIGN_PREVIEW, { subject, body });
  }

  return (
    <FormScreen
      title={t(campaign ? 'editor.editTitle' : 'editor.createTitle')}
      actions={[{ icon: Eye, label: t('preview.title'), onPress: openPreview }]}
      form={form}
      submitLabel={t(scheduledAt ? 'schedule.action' : 'send.action')}
      onSubmit={sendCampaign}
      secondarySubmit={{ label: t('editor.saveDraft'), onSubmit: saveCampaign }}
      disabledReason={isOffline ? t('editor.offline') : undefined}
    >
      <ConflictNotice parentId={recordId} />
      <CampaignInputs form={form} />
    </FormScreen>
  );
}

export function CampaignFormScreen({ navigation, route }) {
  const { t } = useTranslation('campaigns');
  const id = route.params?.id;
  const query = useEditedRecord('campaigns', id);

  if (id && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  if (id && query.record.state !== 'draft') {
    return (
      <Screen>
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('editor.lockedTitle')}
          message={t('errors:CAMPAIGN_NOT_EDITABLE')}
          secondaryAction={{
            label: t('editor.openCampaign'),
            onPress: () => navigation.replace(ROUTES.CAMPAIGN_DETAIL, { id }),
          }}
        />
      </Screen>
    );
  }
  return <CampaignEditor campaign={query.record} />;
}
