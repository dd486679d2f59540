import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  FieldFrame,
  PickerButton,
  RecordFallbackScreen,
  Screen,
  ScrollContent,
  SectionTitle,
  Typography,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { useRecord } from '../../../sync/useRecord';
import { useStages } from '../../stages/hooks';
import { useIntegrationActions } from '../hooks';
import { getProviderName } from '../integrationPresentation';

function StageMappingField({ integration, mapping }) {
  const { t } = useTranslation('integrations');
  const { chooseOption } = useDialogs();
  const { showWarning } = useFeedback();
  const offlineReason = useOfflineReason();
  const { saveStageMapping, isSavingStageMapping } = useIntegrationActions(integration);
  const options = useStages().map(({ id, label }) => ({ value: id, label }));
  const stageName = options.find(({ value }) => value === mapping.stageId)?.label;

  async function chooseStage() {
    const option = await chooseOption({
      title: t('stageMapping.choiceTitle', { name: mapping.name }),
      subtitle: t('stageMapping.choiceHint'),
      options,
      selectedValue: mapping.stageId,
    });
    if (option) {
      await saveStageMapping({ externalId: mapping.externalId, stageId: option.value });
    }
  }

  return (
    <FieldFrame
      label={t('stageMapping.label', { name: mapping.name })}
      hint={mapping.isSuggested && t('stageMapping.suggestedHint')}
    >
      <PickerButton
        label={mapping.name}
        valueText={isSavingStageMapping ? t('stageMapping.saving') : stageName}
        onPress={offlineReason ? () => showWarning(offlineReason) : chooseStage}
      />
    </FieldFrame>
  );
}

function PipelineMappings({ integration }) {
  const { stageMappings } = integration;
  const pipelineNames = [...new Set(stageMappings.map(({ pipelineName }) => pipelineName))];

  return pipelineNames.map((pipelineName) => (
    <Card key={String(pipelineName)}>
      {Boolean(pipelineName) && <SectionTitle title={pipelineName} />}
      {stageMappings
        .filter((mapping) => mapping.pipelineName === pipelineName)
        .map((mapping) => (
          <StageMappingField key={mapping.externalId} integration={integration} mapping={mapping} />
        ))}
    </Card>
  ));
}

export function StageMappingScreen({ route }) {
  const { t } = useTranslation('integrations');
  const query = useRecord('integrations', route.params.id);
  const integration = query.record;

  if (!integration) {
    return <RecordFallbackScreen title={t('stageMapping.title')} query={query} />;
  }

  const vendor = getProviderName(integration.provider);
  return (
    <Screen title={t('stageMapping.title')} subtitle={vendor}>
      <ScrollContent gap="md" onRefresh={query.refresh}>
        <Typography variant="label" color="textSecondary">
          {t('stageMapping.explanation', { vendor })}
        </Typography>
        <OfflineNotice message={t('offline')} />
        <PipelineMappings integration={integration} />
        {integration.stageMappings.length === 0 && (
          <EmptyState
            icon={Shuffle}
            title={t('stageMapping.emptyTitle')}
            message={t('stageMapping.emptyMessage', { vendor })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
