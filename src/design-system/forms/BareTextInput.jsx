import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../themes';
import { sizes } from '../tokens/layout';
import { MAX_FONT_SCALE, textStyles } from '../tokens/typography';

export const IsInSheetContext = createContext(false);

/** A text input without a frame. Inside a sheet, it makes the sheet move above the keyboard. */
export function BareTextInput({ style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // A line height would move single-line text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
});
