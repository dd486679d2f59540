import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useDialogs } from '../dialogs/useDialogs';
import { Chip } from './Chip';

/**
 * A chip that opens a choice sheet. It shows `label` while `value` is undefined.
 * @param {string} [props.anyLabel] Adds a first option, such as "Any status", that clears the filter.
 */
export function FilterChip({ label, anyLabel, options, value, onChange, ...chipProps }) {
  const { chooseOption } = useDialogs();
  const selectedOption = options.find((option) => option.value === value);

  async function openChoices() {
    const allOptions = anyLabel ? [{ value: undefined, label: anyLabel }, ...options] : options;
    const option = await chooseOption({ title: label, options: allOptions, selectedValue: value });
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <Chip
      label={selectedOption?.label ?? label}
      aria-label={selectedOption ? `${label}: ${selectedOption.label}` : label}
      isSelected={Boolean(selectedOption)}
      trailingIcon={ChevronDown}
      onPress={openChoices}
      {...chipProps}
    />
  );
}
