import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { Typography } from '../components/Typography';
import { useTheme } from '../themes';
import { spacing } from '../tokens/layout';
import { BareTextInput } from './BareTextInput';
import { FieldFrame, useControlStyle } from './FieldFrame';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false };

const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM_INPUT, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  password: VERBATIM_INPUT,
  verbatim: VERBATIM_INPUT,
  amount: { inputMode: 'decimal' },
  digits: { inputMode: 'numeric' },
  // The number pads of iOS have no minus key.
  signedNumber: {
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }),
  },
  multiline: { multiline: true, enterKeyHint: undefined, submitBehavior: 'newline' },
};

/**
 * @param {object} props Also any TextInput prop.
 * @param {object} props.form The result of useForm.
 * @param {keyof INPUT_PROPS_BY_KIND} [props.kind] Selects the keyboard.
 * @param {string} [props.nextField] The field that the return key focuses.
 * @param {string} [props.suffix] A unit, such as a currency code.
 * @param {import('react').ReactNode} [props.trailing] A control inside the outline, after the text.
 */
export function TextField({
  form,
  name,
  label,
  hint,
  kind = 'text',
  icon: Icon,
  suffix,
  trailing,
  nextField,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const controlStyle = useControlStyle({ hasError: fieldState.invalid, isFocused });

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View style={controlStyle}>
        {Icon && <Icon size={18} color={colors.textTertiary} />}
        <BareTextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={fieldState.error?.message}
          value={String(field.value ?? '')}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          enterKeyHint={nextField ? 'next' : 'done'}
          submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={nextField ? () => form.setFocus(nextField) : undefined}
          secureTextEntry={kind === 'password' && !isPasswordVisible}
          style={[kind === 'multiline' && styles.multiline, style]}
          {...INPUT_PROPS_BY_KIND[kind]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Typography variant="label" color="textTertiary">
            {suffix}
          </Typography>
        )}
        {trailing}
        {kind === 'password' && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            iconSize={18}
            color="textTertiary"
            label={t(isPasswordVisible ? 'actions.hidePassword' : 'actions.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.visibilityButton}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Longer text scrolls inside the input, which keeps the cursor above the keyboard.
  multiline: {
    minHeight: 120,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  visibilityButton: { marginRight: -spacing.md },
});
