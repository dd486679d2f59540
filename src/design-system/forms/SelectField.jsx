import { useController } from 'react-hook-form';
import { listOptionLabels, truncateLabels } from '../../utils/labelLists';
import { useDialogs } from '../dialogs/useDialogs';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** `onValueChange(value)` runs after the user picks another option. */
export function SelectField({ form, name, label, hint, placeholder, options, onValueChange }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { chooseOption } = useDialogs();
  const selectedOption = options.find((option) => option.value === field.value);

  async function openChoices() {
    const option = await chooseOption({ title: label, options, selectedValue: field.value });
    if (option && option.value !== field.value) {
      field.onChange(option.value);
      onValueChange?.(option.value);
    }
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={selectedOption?.label}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={openChoices}
      />
    </FieldFrame>
  );
}

/** Its value is an array of option values, in the order in which the user chose them. */
export function MultiSelectField({ form, name, label, hint, placeholder, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { chooseValues } = useDialogs();
  const selectedLabels = truncateLabels(listOptionLabels(options, field.value));

  async function openChoices() {
    const values = await chooseValues({ title: label, options, selectedValues: field.value });
    if (values) {
      field.onChange(values);
    }
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={selectedLabels.join(', ')}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={openChoices}
      />
    </FieldFrame>
  );
}
