import { StyleSheet } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { getInitials } from '../../utils/names';
import { useToneColors } from '../themes';
import { fontFamilies } from '../tokens/typography';

const AVATAR_TONES = ['primary', 'info', 'success', 'warning', 'danger'];
const FONT_SIZE_RATIO = 0.36;

function selectTone(name) {
  const codeSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length];
}

export function Avatar({ name, size = 44 }) {
  const { color, containerColor } = useToneColors(selectTone(name));

  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={color}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: containerColor }}
      // Paper divides the line height by the font scale, which would clip unscaled text.
      labelStyle={[
        styles.label,
        { fontSize: Math.round(size * FONT_SIZE_RATIO), lineHeight: size },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamilies.semiBold },
});
