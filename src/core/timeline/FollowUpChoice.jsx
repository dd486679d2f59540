import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, FieldFrame } from '../../design-system';

export const FOLLOW_UP_PRESET_NAMES = ['tomorrow', 'inThreeDays', 'nextWeek'];

/** Chooses one of `presetNames`: names of buildDuePresets, or "none". */
export function FollowUpChoice({ label, presetNames, value, onChange }) {
  const { t } = useTranslation('activities');

  return (
    <FieldFrame label={label}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {presetNames.map((presetName) => (
          <Chip
            key={presetName}
            role="radio"
            aria-checked={presetName === value}
            label={t(`duePresets.${presetName}`)}
            isSelected={presetName === value}
            onPress={() => onChange(presetName)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
