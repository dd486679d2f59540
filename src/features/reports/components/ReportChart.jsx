import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import { BarChart, Card, Chip, Pill, Row, Typography } from '../../../design-system';
import { buildBars, getMetricTone, listChartMetrics } from '../reportCharts';
import { getMetricLabel } from '../reportValues';

/** The metrics of a "grouped" chart do not add up, so it shows one of them at a time. */
export function ReportChart({ section, onOpenRow }) {
  const { t } = useTranslation('reports');
  const { currency } = useProfile().workspace;
  const formatAmount = useMoneyFormat();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const hasLinks = section.rows.some((row) => row.link);
  const openBar = (key) => onOpenRow(section.rows.find((row) => row.key === key));
  const isGrouped = section.chart.type === 'grouped';
  const metrics = listChartMetrics(section);
  const bars = buildBars(section, isGrouped ? [metrics[selectedIndex]] : metrics, {
    currency,
    formatAmount,
  });

  function renderLegendEntry(metric, index) {
    const appearance = { label: getMetricLabel(metric), tone: getMetricTone(metric) };
    const isSelected = index === selectedIndex;
    return isGrouped ? (
      <Chip
        key={metric.key}
        {...appearance}
        isSelected={isSelected}
        aria-selected={isSelected}
        onPress={() => setSelectedIndex(index)}
      />
    ) : (
      <Pill key={metric.key} {...appearance} />
    );
  }

  return (
    <Card>
      <Row wrap gap="xs">
        {metrics.map(renderLegendEntry)}
      </Row>
      <BarChart
        bars={bars}
        labelLineCount={['month', 'priority'].includes(section.key) ? 1 : 2}
        onPressBar={hasLinks ? openBar : undefined}
      />
      {bars.length < section.rows.length && (
        <Typography variant="caption" color="textTertiary">
          {t('chartLimit', { count: bars.length, context: section.key })}
        </Typography>
      )}
    </Card>
  );
}
