import { useTranslation } from 'react-i18next';
import { Button, layoutStyles, Row, useAction, useFeedback } from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useIsOffline } from '../../../sync/syncHooks';
import { useRecordRequest } from '../../../sync/useRecordRequest';
import { unschedulePost } from '../api';
import { useConfirmedPublication, usePublicationRequest } from '../hooks';

/** Publishes, retries or unschedules a post that is not on the network yet. */
export function PostFooter({ post }) {
  const { t } = useTranslation('social');
  const isOffline = useIsOffline();
  const { showSuccess } = useFeedback();
  const confirmAndPublish = useConfirmedPublication();
  const requestPublication = usePublicationRequest();
  const sendRecordRequest = useRecordRequest('social-posts');

  const [publishNow, isPublishing] = useAction(() =>
    confirmAndPublish(post.connectionId, () => requestPublication(post)),
  );
  const [cancelSchedule, isUnscheduling] = useAction(async () => {
    await sendRecordRequest(post.id, unschedulePost);
    showSuccess(t('unschedule.done'));
  });

  return (
    <>
      <OfflineNotice message={t('publish.offline')} />
      <Row align="stretch">
        {post.status === 'scheduled' && (
          <Button
            variant="tonal"
            label={t('unschedule.action')}
            isLoading={isUnscheduling}
            disabled={isOffline}
            onPress={cancelSchedule}
            style={layoutStyles.fill}
          />
        )}
        <Button
          label={t(post.status === 'failed' ? 'actions.retry' : 'publish.action')}
          isLoading={isPublishing}
          disabled={isOffline}
          onPress={publishNow}
          style={layoutStyles.fill}
        />
      </Row>
    </>
  );
}
