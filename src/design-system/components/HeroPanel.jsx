import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../themes';
import { spacing } from '../tokens/layout';
import { Divider } from './Divider';
import { GradientPanel } from './GradientPanel';
import { layoutStyles, Row } from './Stack';
import { Touchable } from './Touchable';
import { TrendBars } from './TrendBars';
import { Typography } from './Typography';

const METRIC_PADDING = 6;

/** @typedef {{ label: string, value: string, caption?: string, trend?: number[], onPress?: () => void }} HeroMetric */

function LabeledMetric({ label, value, caption, trend, onPress, variant, trailing, style }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={`${label}: ${value}`}
      accessibilityHint={caption}
      onPress={onPress}
      style={[styles.metric, style]}
    >
      <Row justify="space-between">
        <Typography variant="label" color="onGradientSecondary" style={layoutStyles.shrink}>
          {label}
        </Typography>
        {onPress && trailing}
      </Row>
      <Typography variant={variant} color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Typography>
      {Boolean(caption) && (
        <Row justify="space-between" align="flex-end">
          <Typography variant="caption" color="onGradientSecondary" style={layoutStyles.shrink}>
            {caption}
          </Typography>
          {trend && <TrendBars values={trend} />}
        </Row>
      )}
    </Container>
  );
}

/**
 * A screen's headline metric, above a row of lesser ones that wraps when a value is too long.
 * @param {{ headline: HeroMetric, metrics: HeroMetric[] }} props
 */
export function HeroPanel({ headline, metrics }) {
  const { colors } = useTheme();

  return (
    <GradientPanel style={styles.panel}>
      <LabeledMetric
        {...headline}
        variant="display"
        trailing={<ChevronRight size={18} color={colors.onGradient} />}
      />
      <Divider color="gradientBorder" style={styles.divider} />
      <View style={styles.row}>
        {metrics.map((metric) => (
          <LabeledMetric
            key={metric.label}
            {...metric}
            variant="amountLarge"
            style={styles.rowMetric}
          />
        ))}
      </View>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
  metric: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  divider: { marginHorizontal: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.lg - METRIC_PADDING },
  rowMetric: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: METRIC_PADDING },
});
