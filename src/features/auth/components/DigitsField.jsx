import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing, TextField, textStyles } from '../../../design-system';

// Six digits with a space between the halves.
const MAX_LARGE_TEXT_LENGTH = 7;

/** A TextField for a numeric code, in large type while the code is short. */
export function DigitsField(fieldProps) {
  const text = useWatch({ control: fieldProps.form.control, name: fieldProps.name }) ?? '';

  return (
    <TextField
      kind="digits"
      autoComplete="one-time-code"
      style={text.length <= MAX_LARGE_TEXT_LENGTH && styles.largeText}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  largeText: {
    fontFamily: textStyles.amountLarge.fontFamily,
    fontSize: textStyles.amountLarge.fontSize,
    letterSpacing: spacing.sm,
  },
});
