import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useRecordRequest } from '../../sync/useRecordRequest';
import { useServerList } from '../../sync/useServerList';
import { useServerQuery } from '../../sync/useServerQuery';
import {
  disconnectIntegration,
  fetchProviderSetups,
  fetchSkippedRecordPage,
  fetchWriteBackPreview,
  syncIntegration,
  updateIntegration,
} from './api';
import { getProviderName } from './integrationPresentation';

export function useProviderSetups() {
  return useServerQuery({ queryKey: ['integration-providers'], fetchData: fetchProviderSetups });
}

export function useSkippedRecordList(integrationId) {
  return useServerList({
    queryKey: ['skipped-records', integrationId],
    fetchPage: (api, cursor) => fetchSkippedRecordPage(api, integrationId, cursor),
    entities: ['integrations'],
  });
}

export function useWriteBackPreview(integrationId) {
  return useServerQuery({
    queryKey: ['write-back-preview', integrationId],
    fetchData: (api) => fetchWriteBackPreview(api, integrationId),
    entities: ['leads', 'contacts', 'opportunities'],
    isPersisted: false,
  });
}

/** Each action needs a connection, and shows its own failure. */
export function useIntegrationActions(integration) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const sendRecordRequest = useRecordRequest('integrations');
  const vendor = getProviderName(integration.provider);

  const saveSettings = (settings) =>
    sendRecordRequest(integration.id, (api, id) => updateIntegration(api, id, settings));

  const [startSync, isStartingSync] = useAction(async () => {
    await sendRecordRequest(integration.id, syncIntegration);
    showSuccess(t('syncStarted'));
  });

  const [enableWriteBack, isEnablingWriteBack] = useAction(async () => {
    await saveSettings({ writeBack: true });
    showSuccess(t('writeBack.done', { vendor }));
    navigation.goBack();
  });

  const [disableWriteBack, isDisablingWriteBack] = useAction(() =>
    saveSettings({ writeBack: false }),
  );

  const [saveStageMapping, isSavingStageMapping] = useAction(async (stageMapping) => {
    await saveSettings({ stageMappings: [stageMapping] });
    showSuccess(t('stageMapping.saved'));
  });

  const [disconnectProvider] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('disconnect.confirmTitle', { vendor }),
      message: t('disconnect.confirmMessage'),
      confirmLabel: t('disconnect.confirm'),
      tone: 'danger',
    });
    if (isConfirmed) {
      await sendRecordRequest(integration.id, disconnectIntegration);
      showSuccess(t('disconnect.done', { vendor }));
    }
  });

  return {
    startSync,
    isStartingSync,
    enableWriteBack,
    disableWriteBack,
    isSavingWriteBack: isEnablingWriteBack || isDisablingWriteBack,
    saveStageMapping,
    isSavingStageMapping,
    disconnectProvider,
  };
}
