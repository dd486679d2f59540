import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import {
  ChipRow,
  ListFallback,
  ListGroup,
  ListItem,
  Notice,
  Pill,
  ReorderButtons,
  Screen,
  ScrollContent,
  SyncMarker,
  Typography,
} from '../../../design-system';
import { useRecordReordering } from '../../../sync/useRecordReordering';
import { PipelineChip } from '../components/PipelineChip';
import { useSelectedPipeline, useStages } from '../hooks';
import { describeStageMove, formatProbability, isStageRetained } from '../stagePresentation';
import { usePipelineMenu } from '../usePipelineMenu';

function StageRow({ stage, onOpen, ...reorderProps }) {
  const { t } = useTranslation('stages');
  const allStages = useStages();

  if (!isStageRetained(stage)) {
    return (
      <ListItem
        title={stage.name}
        description={describeStageMove(stage, allStages)}
        trailing={<Pill label={t('deletion.inProgressShort')} />}
      />
    );
  }
  return (
    <ListItem
      title={stage.name}
      description={t('chance', { probability: formatProbability(stage.probability) })}
      trailing={<SyncMarker record={stage} />}
      onPress={() => onOpen(stage)}
      control={<ReorderButtons name={stage.name} {...reorderProps} />}
    />
  );
}

function StageRows({ stages, onOpen }) {
  const { t } = useTranslation('stages');
  const moveStage = useRecordReordering('stages', stages);

  return (
    <ListGroup>
      {stages.map((stage, index) => (
        <StageRow
          key={stage.id}
          stage={stage}
          index={index}
          itemCount={stages.length}
          onOpen={onOpen}
          onMove={moveStage}
        />
      ))}
      {stages.length === 0 && (
        <ListItem title={t('pipelines.emptyTitle')} description={t('pipelines.emptyMessage')} />
      )}
    </ListGroup>
  );
}

export function StagesScreen({ navigation }) {
  const { t } = useTranslation('stages');
  const { pipeline, filterId, selectPipeline, stageList: list } = useSelectedPipeline();
  const menuAction = usePipelineMenu(pipeline, selectPipeline);
  const addAction = {
    label: t('add'),
    onPress: () => navigation.navigate(ROUTES.STAGE_FORM, { pipelineId: pipeline?.id }),
  };

  if (list.isLoading || list.error) {
    return (
      <Screen title={t('title')}>
        <ListFallback list={list} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      actions={[menuAction]}
      addAction={!pipeline?.isDeleting && addAction}
    >
      {filterId && (
        <ChipRow>
          <PipelineChip value={filterId} onChange={selectPipeline} />
        </ChipRow>
      )}
      <ScrollContent onRefresh={list.refresh}>
        {pipeline?.isDeleting && (
          <Notice title={t('pipelines.deletingTitle')} message={t('pipelines.deletingMessage')} />
        )}
        <Typography variant="label" color="textSecondary">
          {t('explanation')}
        </Typography>
        <StageRows
          stages={list.records}
          onOpen={({ id }) => navigation.navigate(ROUTES.STAGE_FORM, { id })}
        />
      </ScrollContent>
    </Screen>
  );
}
