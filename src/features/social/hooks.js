import { useTranslation } from 'react-i18next';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { useApi, useWorkspaceSync } from '../../sync/syncHooks';
import { useConfirmedRequest } from '../../sync/useConfirmedRequest';
import { useServerList } from '../../sync/useServerList';
import { useServerQuery } from '../../sync/useServerQuery';
import {
  authorizeConnection,
  disconnectPage,
  fetchNetworkSetups,
  fetchPostLeadPage,
  publishPost,
} from './api';

export function useNetworkSetups() {
  return useServerQuery({ queryKey: ['social-providers'], fetchData: fetchNetworkSetups });
}

export function usePostLeadList(postId) {
  return useServerList({
    queryKey: ['social-post-leads', postId],
    fetchPage: (api, cursor) => fetchPostLeadPage(api, postId, cursor),
    entities: ['leads', 'social-posts'],
  });
}

/** Returns `[openConsentPage, isOpening]`. `request` is that of authorizeConnection. */
export function useAuthorization(request) {
  const api = useApi();
  const { links } = usePlatform();

  return useAction(async () => {
    const { authorizationUrl } = await authorizeConnection(api, request);
    await links.openUrl(authorizationUrl);
  });
}

/** Returns `[disconnectNetwork, isDisconnecting]`. It asks first when the connection has a page. */
export function useDisconnection({ id, pageId, pageName }) {
  const { t } = useTranslation('social');
  const { api, requestSync } = useWorkspaceSync();
  const { confirmAction } = useDialogs();

  const confirmDisconnection = () =>
    confirmAction({
      title: t('connections.disconnectTitle', { name: pageName }),
      message: t('connections.disconnectMessage'),
      confirmLabel: t('connections.disconnect'),
    });

  return useAction(async () => {
    if (!pageId || (await confirmDisconnection())) {
      await disconnectPage(api, id);
      await requestSync();
    }
  });
}

/**
 * Returns `confirmAndPublish(connectionId, sendRequest)`, which asks before it calls
 * `sendRequest()` and resolves to false when the user cancels.
 */
export function useConfirmedPublication() {
  const { t } = useTranslation('social');
  const { getRecordView } = useWorkspaceSync();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();

  return async function confirmAndPublish(connectionId, sendRequest) {
    const connection = getRecordView('social-connections').getRecord(connectionId);
    const name = connection?.pageName ?? t('publish.unknownPage');
    const isConfirmed = await confirmAction({
      title: t('publish.confirmTitle'),
      message: t('publish.confirmMessage', { name }),
      confirmLabel: t('publish.action'),
      tone: 'primary',
    });
    if (!isConfirmed) {
      return false;
    }

    await sendRequest();
    showSuccess(t('publish.done'));
    return true;
  };
}

/** Returns `requestPublication(post, scheduledAt)`, for the post as it is on screen. */
export function usePublicationRequest() {
  const sendConfirmedRequest = useConfirmedRequest('social-posts', [
    'connectionId',
    'body',
    'imageUrl',
    'landingPageId',
  ]);
  return (post, scheduledAt) =>
    sendConfirmedRequest(post, (api, id, body) => publishPost(api, id, { ...body, scheduledAt }));
}
