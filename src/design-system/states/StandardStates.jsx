import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useAction } from '../hooks/useAction';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const [retryLoad, isRetrying] = useAction(() => onRetry());
  const isOffline = error?.code === 'NETWORK_UNAVAILABLE';

  return (
    <EmptyState
      icon={isOffline ? CloudOff : CloudAlert}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.tryAgain'), onPress: retryLoad, isLoading: isRetrying }}
    />
  );
}

/** @param {string[]} props.filterLabels The active filters, in the user's words. */
export function NoMatchesState({ filterLabels, onClear }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('states.noMatchesTitle')}
      message={t('states.noMatchesMessage', {
        filters: filterLabels.map((label) => `“${label}”`).join(' + '),
      })}
      secondaryAction={{ label: t('actions.clearFilters'), onPress: onClear }}
    />
  );
}

function useGoBackAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { label: t('actions.goBack'), onPress: () => navigation.goBack() };
}

export function ForbiddenState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Lock}
      tone="neutral"
      title={t('errors:FORBIDDEN')}
      message={t('states.forbiddenMessage')}
      secondaryAction={useGoBackAction()}
    />
  );
}

export function MissingRecordState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={FileX}
      tone="neutral"
      title={t('states.goneTitle')}
      message={t('states.goneMessage')}
      secondaryAction={useGoBackAction()}
    />
  );
}
