import { View } from 'react-native';
import { ChoiceRow } from '../../../design-system';
import { useStages } from '../../stages/hooks';
import { listStageOptions } from '../../stages/stagePresentation';
import { OutcomeButtons } from './OutcomeButtons';

/** The content of the "Move stage" sheet. */
export function StageChoices({ stageId, onChooseStage, onMarkWon, onMarkLost, closeSheet }) {
  const options = listStageOptions(useStages());

  function runAction(action) {
    closeSheet();
    action();
  }

  return (
    <>
      <View>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            option={option}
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
