import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import {
  Avatar,
  Button,
  layoutStyles,
  ListGroup,
  Meter,
  Row,
  spacing,
  Touchable,
  Typography,
  useTheme,
  useWindowSize,
} from '../../../design-system';
import { getRowLabel, hasMemberRows, rankRows } from '../reportRows';
import { describeMetricValues } from '../reportValues';
import { MetricValue } from './MetricValue';

const PAGE_SIZE = 12;
const MAX_LINE_CELL_COUNT = 4;
const MAX_NARROW_LINE_CELL_COUNT = 3;

/** A phone is too narrow for a report's columns, so a row's cells form a grid under its name. */
function useCellWidth(cellCount) {
  const maxCellCount = useWindowSize().isNarrow ? MAX_NARROW_LINE_CELL_COUNT : MAX_LINE_CELL_COUNT;
  const lineCount = Math.ceil(cellCount / maxCellCount);
  return `${Math.floor(100 / Math.ceil(cellCount / lineCount))}%`;
}

function TableRow({ columns, label, row: { values, rank, fraction }, hasAvatar, onPress }) {
  const { colors } = useTheme();
  const formatAmount = useMoneyFormat();
  const Container = onPress ? Touchable : View;
  const isTotal = fraction === undefined;
  const cellStyle = { width: useCellWidth(columns.length), paddingRight: spacing.xs };

  return (
    <Container
      accessible
      aria-label={`${label}, ${describeMetricValues(columns, values, formatAmount)}`}
      onPress={onPress}
      style={[styles.row, isTotal && { backgroundColor: colors.background }]}
    >
      <Row>
        {rank && (
          <Typography aria-hidden variant="labelStrong" color="textTertiary">
            {rank}
          </Typography>
        )}
        {hasAvatar && <Avatar name={label} size={32} />}
        <Typography variant="bodyStrong" numberOfLines={2} style={layoutStyles.fill}>
          {label}
        </Typography>
        {onPress && <ChevronRight size={18} color={colors.textTertiary} />}
      </Row>
      {!isTotal && (
        <View aria-hidden>
          <Meter fraction={fraction} />
        </View>
      )}
      <View style={styles.cells}>
        {columns.map((metric) => (
          <View key={metric.key} style={cellStyle}>
            <MetricValue metric={metric} value={values[metric.key]} />
          </View>
        ))}
      </View>
    </Container>
  );
}

export function ReportTable({ section, onOpenRow }) {
  const { t } = useTranslation('reports');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { columns, rows, totals } = section;

  return (
    <ListGroup>
      {rankRows(section)
        .slice(0, visibleCount)
        .map((row) => (
          <TableRow
            key={row.key}
            columns={columns}
            label={getRowLabel(section, row)}
            row={row}
            hasAvatar={hasMemberRows(section) && row.key !== 'none'}
            onPress={row.link && (() => onOpenRow(row))}
          />
        ))}
      {rows.length > visibleCount && (
        <Button
          variant="text"
          label={t('showMore', { count: rows.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {rows.length > 1 && (
        <TableRow columns={columns} label={t('total')} row={{ values: totals }} />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
});
