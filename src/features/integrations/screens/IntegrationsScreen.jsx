import { useTranslation } from 'react-i18next';
import { getEnumValues } from '../../../api/validation';
import { ErrorState, ListShimmer, Screen, ScrollContent, Typography } from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useRecordList } from '../../../sync/useRecordList';
import { ProviderCard } from '../components/ProviderCard';
import { useProviderSetups } from '../hooks';
import { hasEverConnected } from '../integrationPresentation';

/** The tools in use come first, so that a failure shows without scrolling. */
function ProviderList() {
  const { t } = useTranslation('integrations');
  const list = useRecordList('integrations');
  const setupQuery = useProviderSetups();

  if (list.isLoading) {
    return <ListShimmer />;
  }
  if (list.error) {
    return (
      <ScrollContent>
        <ErrorState error={list.error} onRetry={list.refresh} />
      </ScrollContent>
    );
  }

  const findIntegration = (provider) => list.records.find((record) => record.provider === provider);
  const providers = getEnumValues('IntegrationProvider');
  const usedProviders = providers.filter((provider) => hasEverConnected(findIntegration(provider)));
  const unusedProviders = providers.filter((provider) => !usedProviders.includes(provider));

  return (
    <ScrollContent gap="md" onRefresh={setupQuery.refresh}>
      <Typography variant="label" color="textSecondary">
        {t('explanation')}
      </Typography>
      <OfflineNotice message={t('offline')} />
      {[...usedProviders, ...unusedProviders].map((provider) => (
        <ProviderCard
          key={provider}
          provider={provider}
          integration={findIntegration(provider)}
          setup={setupQuery.data?.find((setup) => setup.provider === provider)}
        />
      ))}
    </ScrollContent>
  );
}

export function IntegrationsScreen() {
  const { t } = useTranslation('integrations');

  return (
    <Screen title={t('title')}>
      <ProviderList />
    </Screen>
  );
}
