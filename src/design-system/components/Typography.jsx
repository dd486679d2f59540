import { I18nManager, StyleSheet, Text } from 'react-native';
import { useTheme } from '../themes';
import { MAX_FONT_SCALE, textStyles } from '../tokens/typography';

/** `variant` names a text style and `color` a theme colour. */
export function Typography({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}) {
  const { textColorStyles } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        styles[variant],
        textColorStyles[color],
        align && { textAlign: align },
        style,
        textProps.adjustsFontSizeToFit && styles.shrinkableText,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  // Text follows the layout's direction, also when it starts with a name in another script.
  text: { textAlign: 'left', writingDirection: I18nManager.isRTL ? 'rtl' : 'ltr' },
  // A fixed line height does not shrink with the font, so iOS would reduce the text to 4 points.
  shrinkableText: { lineHeight: undefined },
});
