import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { getEnumValues } from '../../../api/validation';
import {
  EmptyState,
  ErrorState,
  ListGroup,
  ListShimmer,
  Screen,
  ScrollContent,
} from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useRecordList } from '../../../sync/useRecordList';
import { ConnectionCard } from '../components/ConnectionCard';
import { NetworkRow } from '../components/NetworkRow';
import { PageChoiceCard } from '../components/PageChoiceCard';
import { useNetworkSetups } from '../hooks';

function ConnectionList() {
  const { t } = useTranslation('social');
  const { records: connections, isLoading, error, refresh } = useRecordList('social-connections');
  const setupQuery = useNetworkSetups();

  if (isLoading) {
    return <ListShimmer />;
  }
  if (error) {
    return (
      <ScrollContent>
        <ErrorState error={error} onRetry={refresh} />
      </ScrollContent>
    );
  }
  return (
    // A new connection is listed first. The key resets the scroll position to show its page choice.
    <ScrollContent key={connections[0]?.id} onRefresh={setupQuery.refresh}>
      <OfflineNotice message={t('connections.offline')} />
      {connections.length === 0 && (
        <EmptyState
          icon={Share2}
          title={t('connections.emptyTitle')}
          message={t('connections.emptyMessage')}
        />
      )}
      {connections.map((connection) =>
        connection.status === 'choosing_page' ? (
          <PageChoiceCard key={connection.id} connection={connection} />
        ) : (
          <ConnectionCard key={connection.id} connection={connection} />
        ),
      )}
      <ListGroup title={t('connections.add')}>
        {getEnumValues('SocialProvider').map((provider) => (
          <NetworkRow
            key={provider}
            provider={provider}
            setup={setupQuery.data?.find((setup) => setup.provider === provider)}
          />
        ))}
      </ListGroup>
    </ScrollContent>
  );
}

export function SocialConnectionsScreen() {
  const { t } = useTranslation('social');

  return (
    <Screen title={t('connections.title')}>
      <ConnectionList />
    </Screen>
  );
}
