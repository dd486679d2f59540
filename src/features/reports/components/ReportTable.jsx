import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  layoutStyles,
  ListGroup,
  Row,
  spacing,
  Touchable,
  Typography,
  useTheme,
} from '../../../design-system';
import { getRowLabel } from '../reportRows';
import { MetricFigure } from './MetricFigure';

const PAGE_SIZE = 12;

/** The metric that stands beside a row's name. The others follow on a second line. */
const MAIN_METRIC_KEY_BY_SECTION = {
  assignee: 'averageResolutionSeconds',
  campaign: 'openRate',
  lostReason: 'lostAmount',
  month: 'wonAmount',
  owner: 'wonAmount',
  priority: 'averageResolutionSeconds',
  source: 'leadCount',
};

function TableRow({ section, label, values, onPress }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const mainMetric = section.columns.find(
    ({ key }) => key === MAIN_METRIC_KEY_BY_SECTION[section.key],
  );
  const otherMetrics = section.columns.filter((metric) => metric !== mainMetric);

  return (
    <Container
      onPress={onPress}
      style={[styles.row, !onPress && { backgroundColor: colors.background }]}
    >
      <Row gap="md" align="flex-start">
        <Row fill gap="xxs">
          <Typography variant="bodyStrong" numberOfLines={2} style={layoutStyles.shrink}>
            {label}
          </Typography>
          {onPress && <ChevronRight size={18} color={colors.textTertiary} />}
        </Row>
        <MetricFigure
          metric={mainMetric}
          value={values[mainMetric.key]}
          variant="amount"
          align="right"
        />
      </Row>
      <Row wrap style={styles.figures}>
        {otherMetrics.map((metric) => (
          <MetricFigure key={metric.key} metric={metric} value={values[metric.key]} />
        ))}
      </Row>
    </Container>
  );
}

export function ReportTable({ section, onOpenRow }) {
  const { t } = useTranslation('reports');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { rows, totals } = section;

  return (
    <ListGroup>
      {rows.slice(0, visibleCount).map((row) => (
        <TableRow
          key={row.key}
          section={section}
          label={getRowLabel(section, row)}
          values={row.values}
          onPress={() => onOpenRow(row)}
        />
      ))}
      {rows.length > visibleCount && (
        <Button
          variant="text"
          label={t('showMore', { count: rows.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {rows.length > 1 && <TableRow section={section} label={t('total')} values={totals} />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  figures: { columnGap: spacing.lg },
});
