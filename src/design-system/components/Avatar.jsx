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

export function Avatar({ name, size = 44 }) {
  const tone = selectTone(name);
  const circleStyle = {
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
      style={[styles.circle, circleStyle]}
    >
      {getInitials(name)}
    </Typography>
  );
}

const styles = StyleSheet.create({
  circle: {
    flexShrink: 0,
    overflow: 'hidden',
    textAlign: 'center',
    borderRadius: radii.pill,
  },
});
