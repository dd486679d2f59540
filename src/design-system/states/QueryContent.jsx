import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/errorMessages';
import { formatTimeAgo } from '../../utils/dates';
import { Notice } from '../components/Notice';
import { MetricsShimmer } from './Shimmer';
import { ErrorState } from './StandardStates';

export function OutdatedDataNotice({ query }) {
  const { t } = useTranslation();

  if (query.isOffline) {
    return (
      <Notice
        tone="neutral"
        icon={CloudOff}
        message={t('states.asOf', { age: formatTimeAgo(query.dataUpdatedAt) })}
      />
    );
  }
  if (query.error) {
    return (
      <Notice
        tone="warning"
        message={getErrorMessage(query.error)}
        action={{ label: t('actions.tryAgain'), onPress: query.refresh }}
      />
    );
  }
  return null;
}

/**
 * Shows the result of useServerQuery inside a ScrollContent. The last value stays after a failure.
 * @param {(data: unknown) => import('react').ReactNode} props.children
 */
export function QueryContent({ query, shimmer = <MetricsShimmer />, children }) {
  if (query.data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refresh} /> : shimmer;
  }
  return (
    <>
      <OutdatedDataNotice query={query} />
      {children(query.data)}
    </>
  );
}
