import { StyleSheet } from 'react-native';
import { GradientPanel, Row, spacing, Typography } from '../../../design-system';
import { formatPeriodDates } from '../reportPeriods';
import { MetricFigure } from './MetricFigure';

const FIGURE_COLORS = { color: 'onGradient', labelColor: 'onGradientSecondary' };

export function ReportSummary({ report }) {
  const [headline, ...otherMetrics] = report.summary;

  return (
    <GradientPanel style={styles.panel}>
      <Typography variant="label" color="onGradientSecondary">
        {formatPeriodDates(report)}
      </Typography>
      <MetricFigure
        metric={headline}
        value={headline.value}
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        {...FIGURE_COLORS}
      />
      <Row wrap gap="md" justify="space-between">
        {otherMetrics.map((metric) => (
          <MetricFigure
            key={metric.key}
            metric={metric}
            value={metric.value}
            variant="amount"
            {...FIGURE_COLORS}
          />
        ))}
      </Row>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg },
});
