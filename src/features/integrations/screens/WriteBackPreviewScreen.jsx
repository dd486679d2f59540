import { useTranslation } from 'react-i18next';
import {
  Button,
  QueryContent,
  RecordFallbackScreen,
  Screen,
  ScrollContent,
} from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { WriteBackPreview } from '../components/WriteBackPreview';
import { useIntegrationActions, useWriteBackPreview } from '../hooks';
import { getProviderName } from '../integrationPresentation';

function PreviewScreenContent({ integration }) {
  const { t } = useTranslation('integrations');
  const query = useWriteBackPreview(integration.id);
  const { enableWriteBack, isSavingWriteBack } = useIntegrationActions(integration);
  const vendor = getProviderName(integration.provider);

  return (
    <Screen
      title={t('writeBack.title')}
      subtitle={vendor}
      footer={
        <Button
          label={t('writeBack.confirm')}
          isLoading={isSavingWriteBack}
          disabled={!query.data || query.isOffline}
          onPress={enableWriteBack}
        />
      }
    >
      <ScrollContent gap="md" onRefresh={query.refresh}>
        <QueryContent query={query}>
          {(preview) => <WriteBackPreview preview={preview} vendor={vendor} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

export function WriteBackPreviewScreen({ route }) {
  const { t } = useTranslation('integrations');
  const query = useRecord('integrations', route.params.id);

  if (!query.record) {
    return <RecordFallbackScreen title={t('writeBack.title')} query={query} />;
  }
  return <PreviewScreenContent integration={query.record} />;
}
