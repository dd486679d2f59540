import { useTranslation } from 'react-i18next';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useRecordRequest } from '../../sync/useRecordRequest';
import { useServerList } from '../../sync/useServerList';
import { useServerQuery } from '../../sync/useServerQuery';
import {
  disconnectIntegration,
  fetchProviderSetups,
  fetchSkippedRecordPage,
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

/** Each action needs a connection, and shows its own failure. */
export function useIntegrationActions(integration) {
  const { t } = useTranslation('integrations');
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const sendRecordRequest = useRecordRequest('integrations');
  const vendor = getProviderName(integration.provider);

  const saveSettings = (settings) =>
    sendRecordRequest(integration.id, (api, id) => updateIntegration(api, id, settings));

  const confirmChange = (key, tone) =>
    confirmAction({
      title: t(`${key}.confirmTitle`, { vendor }),
      message: t(`${key}.confirmMessage`, { vendor }),
      confirmLabel: t(`${key}.confirm`),
      tone,
    });

  const [startSync, isStartingSync] = useAction(async () => {
    await sendRecordRequest(integration.id, syncIntegration);
    showSuccess(t('syncStarted'));
  });

  const [setWriteBack, isSavingWriteBack] = useAction(async (writeBack) => {
    if (!writeBack || (await confirmChange('writeBack', 'primary'))) {
      await saveSettings({ writeBack });
    }
  });

  const [saveStageMapping, isSavingStageMapping] = useAction(async (stageMapping) => {
    await saveSettings({ stageMappings: [stageMapping] });
    showSuccess(t('stageMapping.saved'));
  });

  const [disconnectProvider] = useAction(async () => {
    if (await confirmChange('disconnect', 'danger')) {
      await sendRecordRequest(integration.id, disconnectIntegration);
      showSuccess(t('disconnect.done', { vendor }));
    }
  });

  return {
    startSync,
    isStartingSync,
    setWriteBack,
    isSavingWriteBack,
    saveStageMapping,
    isSavingStageMapping,
    disconnectProvider,
  };
}
