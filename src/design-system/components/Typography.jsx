import { Text } from 'react-native-paper';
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
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color] }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
