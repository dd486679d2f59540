import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipGroup, ChoiceRow } from '../../../design-system';
import { usePipelines, useStages } from '../../stages/hooks';
import { listStageOptions } from '../../stages/stagePresentation';
import { OutcomeButtons } from './OutcomeButtons';

function PipelineChoices({ pipelines, selectedId, onSelect }) {
  const { t } = useTranslation('stages');

  return (
    <ChipGroup role="radiogroup" aria-label={t('pipeline')}>
      {pipelines.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipGroup>
  );
}

/** The content of the "Move stage" sheet. It opens on the pipeline of `stageId`. */
export function StageChoices({ stageId, onChooseStage, onMarkWon, onMarkLost, closeSheet }) {
  const pipelines = usePipelines();
  const hasSeveralPipelines = pipelines.length > 1;
  const allStages = useStages();
  const currentStage = allStages.find(({ id }) => id === stageId) ?? allStages[0];
  const [pipelineId, setPipelineId] = useState(currentStage?.pipelineId);
  const stages = allStages.filter(
    (stage) => !hasSeveralPipelines || stage.pipelineId === pipelineId,
  );

  function runAction(action) {
    closeSheet();
    action();
  }

  return (
    <>
      {hasSeveralPipelines && (
        <PipelineChoices pipelines={pipelines} selectedId={pipelineId} onSelect={setPipelineId} />
      )}
      <View>
        {listStageOptions(stages).map((option, index) => (
          <ChoiceRow
            key={option.value}
            option={{ ...option, label: stages[index].name }}
            isSelected={option.value === stageId}
            onPress={() => runAction(() => onChooseStage(option))}
          />
        ))}
      </View>
      <OutcomeButtons
        wonVariant="tonal"
        onMarkWon={() => runAction(onMarkWon)}
        onMarkLost={() => runAction(onMarkLost)}
      />
    </>
  );
}
