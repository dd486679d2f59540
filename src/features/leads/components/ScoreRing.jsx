import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getContractSchema } from '../../../api/validation';
import { Typography, useTheme } from '../../../design-system';
import { MISSING_VALUE } from '../../../utils/numbers';

const MAX_SCORE = getContractSchema('Score').maximum;
const MIN_HIGH_SCORE = 70;
const MIN_MEDIUM_SCORE = 40;
const STROKE_WIDTH = 4;
const FONT_SIZE_RATIO = 0.34;

function getScoreColor(score) {
  if (score >= MIN_HIGH_SCORE) {
    return 'success';
  }
  return score >= MIN_MEDIUM_SCORE ? 'primary' : 'textTertiary';
}

/** `score` is null for a lead that the server has not scored yet. */
export const ScoreRing = memo(function ScoreRing({ score, size = 42 }) {
  const { colors } = useTheme();

  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('leads:score.missing') : t('leads:score.value', { score })}
      style={styles.container}
    >
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circleProps} stroke={colors.neutralContainer} />
        {score > 0 && (
          <Circle
            {...circleProps}
            stroke={colors[getScoreColor(score)]}
            strokeDasharray={[(circumference * score) / MAX_SCORE, circumference]}
          />
        )}
      </Svg>
      <Typography
        variant="amount"
        maxFontSizeMultiplier={1}
        style={[styles.label, { fontSize: Math.round(size * FONT_SIZE_RATIO) }]}
      >
        {score ?? MISSING_VALUE}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { transform: [{ rotate: '-90deg' }] },
  label: { position: 'absolute' },
});
