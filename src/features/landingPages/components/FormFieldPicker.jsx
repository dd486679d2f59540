import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip, FieldFrame, Row } from '../../../design-system';
import { useFormFieldOptions } from '../hooks';

/** Its value lists the selected fields, in the order of the chips. */
export function FormFieldPicker({ form, name, label }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const options = useFormFieldOptions();
  const isSelected = (value) => field.value.includes(value);

  function toggleValue(toggledValue) {
    const allValues = options.map((option) => option.value);
    field.onChange(
      allValues.filter((value) =>
        value === toggledValue ? !isSelected(value) : isSelected(value),
      ),
    );
  }

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <Row wrap style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            aria-checked={isSelected(option.value)}
            label={option.label}
            isSelected={isSelected(option.value)}
            icon={isSelected(option.value) ? Check : undefined}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
