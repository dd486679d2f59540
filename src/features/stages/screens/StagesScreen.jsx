import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import {
  Button,
  ChipRow,
  ListFallback,
  ListGroup,
  ListItem,
  ReorderButtons,
  Screen,
  ScrollContent,
  SyncMarker,
  Typography,
} from '../../../design-system';
import { useRecordReordering } from '../../../sync/useRecordReordering';
import { PipelineChip } from '../components/PipelineChip';
import { useSelectedPipeline } from '../hooks';
import { formatProbability } from '../stagePresentation';
import { usePipelineMenu } from '../usePipelineMenu';

function StageRows({ stages, onOpen }) {
  const { t } = useTranslation('stages');
  const moveStage = useRecordReordering('stages', stages);

  return (
    <ListGroup>
      {stages.map((stage, index) => (
        <ListItem
          key={stage.id}
          title={stage.name}
          description={t('chance', { probability: formatProbability(stage.probability) })}
          trailing={<SyncMarker record={stage} />}
          onPress={() => onOpen(stage)}
          control={
            <ReorderButtons
              name={stage.name}
              index={index}
              itemCount={stages.length}
              onMove={moveStage}
            />
          }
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
      footer={
        <Button
          icon={Plus}
          label={t('add')}
          onPress={() => navigation.navigate(ROUTES.STAGE_FORM, { pipelineId: pipeline?.id })}
        />
      }
    >
      {filterId && (
        <ChipRow>
          <PipelineChip value={filterId} onChange={selectPipeline} />
        </ChipRow>
      )}
      <ScrollContent onRefresh={list.refresh}>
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
