import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChoiceRow } from '../../../design-system';
import { listStageOptions } from '../stagePresentation';
import { StageUsageNotice } from './StageUsageNotice';

/** Sheet content that confirms a deletion and resolves to the id of the destination stage. */
export function StageDeletion({ deletedIds, otherStages, confirmLabel, closeSheet }) {
  const { t } = useTranslation('stages');
  const [destinationId, setDestinationId] = useState(otherStages[0].id);

  return (
    <>
      <StageUsageNotice ids={deletedIds} />
      <View>
        {listStageOptions(otherStages).map((option) => (
          <ChoiceRow
            key={option.value}
            option={option}
            isSelected={option.value === destinationId}
            onPress={() => setDestinationId(option.value)}
          />
        ))}
      </View>
      <Button tone="danger" label={confirmLabel} onPress={() => closeSheet(destinationId)} />
      <Button
        variant="tonal"
        tone="neutral"
        label={t('actions.cancel')}
        onPress={() => closeSheet()}
      />
    </>
  );
}
