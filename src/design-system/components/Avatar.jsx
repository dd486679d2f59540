import { StyleSheet } from 'react-native';
import { getInitials } from '../../utils/names';
import { useToneColors } from '../themes';
import { radii } from '../tokens/layout';
import { Typography } from './Typography';

const AVATAR_TONES = ['primary', 'info', 'success', 'warning', 'danger'];
const FONT_SIZE_RATIO = 0.36;

function selectTone(name) {
  const codePointSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[codePointSum % AVATAR_TONES.length];
}

/** `shape` is "circle" for a person and "square" for a company. */
export function Avatar({ name, shape = 'circle', size = 44 }) {
  const tone = selectTone(name);
  const avatarStyle = {
    width: size,
    height: size,
    lineHeight: size,
    fontSize: Math.round(size * FONT_SIZE_RATIO),
    backgroundColor: useToneColors(tone).containerColor,
  };

  return (
    <Typography
      aria-hidden
      variant="bodyStrong"
      color={tone}
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.avatar, styles[shape], avatarStyle]}
    >
      {getInitials(name)}
    </Typography>
  );
}

const styles = StyleSheet.create({
  avatar: { flexShrink: 0, overflow: 'hidden', textAlign: 'center' },
  circle: { borderRadius: radii.pill },
  square: { borderRadius: radii.control },
});
