import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, Column, DateField, spacing } from '../../../design-system';
import { buildDuePresets } from '../../../core/timeline/duePresets';

/** A DateField for an instant, with one-tap presets. */
export function DueTimeField({ form, name, ...dateFieldProps }) {
  const { t } = useTranslation('activities');
  const { field } = useController({ control: form.control, name });
  const [presets] = useState(() => buildDuePresets());

  return (
    <Column gap="xs">
      <DateField form={form} name={name} kind="instant" {...dateFieldProps} />
      <View style={styles.presets}>
        <ChipRow>
          {Object.entries(presets).map(([presetName, dueAt]) => (
            <Chip
              key={presetName}
              label={t(`duePresets.${presetName}`)}
              isSelected={dueAt === field.value}
              onPress={() => field.onChange(dueAt)}
            />
          ))}
        </ChipRow>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  presets: { marginHorizontal: -spacing.lg },
});
