import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  QueryContent,
  Screen,
  ScrollContent,
  Typography,
  useAction,
  useCopyText,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useApi } from '../../../sync/syncHooks';
import { useServerQuery } from '../../../sync/useServerQuery';
import { createCalendarFeed, deleteCalendarFeed, fetchCalendarFeedStatus } from '../api';

function FeedLinkCard({ url }) {
  const { t } = useTranslation('meetings');
  const { links } = usePlatform();
  const { showWarning } = useFeedback();
  const copyText = useCopyText();
  const openCalendarApp = () =>
    links
      .openUrl(url.replace(/^https?/, 'webcal'))
      .catch(() => showWarning(t('feed.noCalendarApp')));

  return (
    <Card gap="sm">
      <Typography variant="bodyStrong">{t('feed.link')}</Typography>
      <Typography selectable variant="label" color="textSecondary">
        {url}
      </Typography>
      <Typography variant="caption" color="textTertiary">
        {t('feed.linkHint')}
      </Typography>
      <Button icon={Copy} label={t('actions.copy')} onPress={() => copyText(url)} />
      <Button variant="tonal" label={t('feed.subscribe')} onPress={openCalendarApp} />
    </Card>
  );
}

function FeedButtons({ query, onUrlChange }) {
  const { t } = useTranslation('meetings');
  const api = useApi();
  const { confirmAction } = useDialogs();
  const { isActive } = query.data;
  const confirmEnd = (title, confirmLabel) =>
    confirmAction({ title, confirmLabel, message: t('feed.revokeMessage') });

  const [createLink, isCreating] = useAction(async () => {
    if (!isActive || (await confirmEnd(t('feed.replaceTitle'), t('feed.replace')))) {
      onUrlChange((await createCalendarFeed(api)).url);
      await query.refresh();
    }
  });
  const [revokeLink, isRevoking] = useAction(async () => {
    if (await confirmEnd(t('feed.revokeTitle'), t('feed.revoke'))) {
      await deleteCalendarFeed(api);
      onUrlChange(null);
      await query.refresh();
    }
  });

  return (
    <>
      <OfflineNotice />
      <Button
        variant={isActive ? 'tonal' : 'filled'}
        label={t(isActive ? 'feed.replace' : 'feed.create')}
        disabled={query.isOffline}
        isLoading={isCreating}
        onPress={createLink}
      />
      {isActive && (
        <Button
          variant="text"
          tone="danger"
          label={t('feed.revoke')}
          disabled={query.isOffline}
          isLoading={isRevoking}
          onPress={revokeLink}
        />
      )}
    </>
  );
}

export function CalendarFeedScreen() {
  const { t } = useTranslation('meetings');
  const query = useServerQuery({ queryKey: ['calendar-feed'], fetchData: fetchCalendarFeedStatus });
  const [url, setUrl] = useState(null);

  return (
    <Screen
      title={t('feed.title')}
      footer={query.data && <FeedButtons query={query} onUrlChange={setUrl} />}
    >
      <ScrollContent onRefresh={query.refresh}>
        {url && <FeedLinkCard url={url} />}
        <QueryContent query={query}>
          {({ isActive }) => (
            <EmptyState
              icon={CalendarSync}
              tone={isActive ? 'success' : 'primary'}
              title={t(isActive ? 'feed.onTitle' : 'feed.offTitle')}
              message={t(isActive ? 'feed.onMessage' : 'feed.offMessage')}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
