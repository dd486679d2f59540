import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAction, useDialogs, useFeedback, useMenuAction } from '../../design-system';
import { useApi, useWorkspaceSync } from '../../sync/syncHooks';
import { useRecordDeletion } from '../../sync/useRecordDeletion';
import { useServerList } from '../../sync/useServerList';
import { fetchDeliveryPage, revokeApiKey } from './api';
import { describeFailure, getEndpointHost } from './webhookPresentation';

const POLL_INTERVAL_MS = 5000;

/** Returns `confirmAndRevoke(apiKey)`. */
export function useKeyRevocation() {
  const { t } = useTranslation('developers');
  const { api, cache } = useWorkspaceSync();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();

  const [confirmAndRevoke] = useAction(async ({ id, name }) => {
    const isConfirmed = await confirmAction({
      title: t('keys.revocation.title', { name }),
      message: t('keys.revocation.message'),
      confirmLabel: t('keys.revocation.confirm'),
    });
    if (isConfirmed) {
      cache.storeFetchedRecords('api-keys', [await revokeApiKey(api, id)]);
      showSuccess(t('keys.revocation.done'));
    }
  });
  return confirmAndRevoke;
}

export function useDeliveryList(endpointId, status) {
  return useServerList({
    queryKey: ['webhook-deliveries', endpointId, status],
    fetchPage: (api, cursor) => fetchDeliveryPage(api, endpointId, { status, cursor }),
    entities: ['webhook-endpoints'],
    getPollIntervalMs: (deliveries) =>
      deliveries.some((delivery) => delivery.status === 'pending') && POLL_INTERVAL_MS,
  });
}

/**
 * Returns `[attemptDelivery(id), isRunning]`, which shows the receiver's answer as a toast.
 * @param {(api: object, id: string) => Promise<object>} sendRequest
 */
export function useDeliveryAttempt(sendRequest, onAttempted) {
  const { t } = useTranslation('developers');
  const api = useApi();
  const { showSuccess, showWarning } = useFeedback();

  return useAction(async (id) => {
    const reason = describeFailure(await sendRequest(api, id));
    await onAttempted();
    if (reason) {
      showWarning(t('deliveries.notDelivered', { reason }));
    } else {
      showSuccess(t('deliveries.received'));
    }
  });
}

/** Returns the header action that opens the menu. */
export function useEndpointMenu(endpoint) {
  const { t } = useTranslation('developers');
  const navigation = useNavigation();
  const confirmAndDelete = useRecordDeletion('webhook-endpoints');
  const host = getEndpointHost(endpoint);

  const deleteEndpoint = () =>
    confirmAndDelete(endpoint, {
      title: t('webhooks.deletion.title'),
      message: t('webhooks.deletion.message', { host }),
      successMessage: t('webhooks.deletion.done'),
      onDeleted: () => navigation.goBack(),
    });

  return useMenuAction(host, [
    { label: t('webhooks.deletion.action'), icon: Trash, tone: 'danger', onPress: deleteEndpoint },
  ]);
}
