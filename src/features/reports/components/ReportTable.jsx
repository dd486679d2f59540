import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import {
  Avatar,
  layoutStyles,
  Meter,
  Row,
  SearchableListGroup,
  spacing,
  Touchable,
  Typography,
  useTheme,
  useWindowSize,
} from '../../../design-system';
import { createRecordSearch } from '../../../utils/search';
import { getRowLabel, hasMemberRows, rankRows } from '../reportRows';
import { describeMetricValues } from '../reportValues';
import { MetricValue } from './MetricValue';

const MAX_LINE_CELL_COUNT = 4;
const MAX_NARROW_LINE_CELL_COUNT = 3;

const buildRowMatcher = createRecordSearch(['label']);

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
  const { columns, rows, totals } = section;
  const rankedRows = rankRows(section).map((row) => ({ ...row, label: getRowLabel(section, row) }));

  return (
    <SearchableListGroup
      items={rankedRows}
      buildMatcher={buildRowMatcher}
      renderItem={(row) => (
        <TableRow
          key={row.key}
          columns={columns}
          label={row.label}
          row={row}
          hasAvatar={hasMemberRows(section) && row.key !== 'none'}
          onPress={row.link && (() => onOpenRow(row))}
        />
      )}
    >
      {rows.length > 1 && (
        <TableRow columns={columns} label={t('total')} row={{ values: totals }} />
      )}
    </SearchableListGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
});
