import { useTranslation } from 'react-i18next';
import { Card, RecordFallbackScreen, Screen, ScrollContent } from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useRecord } from '../../../sync/useRecord';
import { IntegrationButtons } from '../components/IntegrationButtons';
import { IntegrationSettings } from '../components/IntegrationSettings';
import { IntegrationStatus } from '../components/IntegrationStatus';
import { RecordCounts } from '../components/RecordCounts';

export function IntegrationDetailScreen({ route }) {
  const { t } = useTranslation('integrations');
  const query = useRecord('integrations', route.params.id);
  const integration = query.record;

  if (!integration) {
    return <RecordFallbackScreen title={t('integration')} query={query} />;
  }
  return (
    <Screen title={t('integration')} footer={<IntegrationButtons integration={integration} />}>
      <ScrollContent gap="md" onRefresh={query.refresh}>
        <OfflineNotice message={t('offline')} />
        <Card>
          <IntegrationStatus integration={integration} />
        </Card>
        <RecordCounts counts={integration.counts} />
        {integration.status !== 'disconnected' && <IntegrationSettings integration={integration} />}
      </ScrollContent>
    </Screen>
  );
}
