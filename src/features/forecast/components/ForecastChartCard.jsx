import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import {
  BarChart,
  Card,
  Column,
  IconButton,
  layoutStyles,
  Pill,
  Row,
  spacing,
  Typography,
  useAnnouncement,
} from '../../../design-system';
import { formatMonth } from '../../../utils/dates';
import { formatCompactMoney } from '../../../utils/money';
import { formatForecastMonth } from '../forecastMetrics';

/** The metrics of `months[selectedIndex]` above a bar for each month. */
export function ForecastChartCard({ months, selectedIndex, onSelectMonth, onOpenMonth }) {
  const { t } = useTranslation('forecast');
  const { currency } = useProfile().workspace;
  const formatAmount = useMoneyFormat();
  const selected = months[selectedIndex];

  const bars = months.map(({ month, totalAmount, wonAmount, weightedAmount }) => ({
    key: month,
    label: formatMonth(month, 'short'),
    valueLabel: formatCompactMoney(totalAmount, currency),
    description: t('barDescription', {
      month: formatForecastMonth(month),
      amount: formatAmount(totalAmount),
    }),
    segments: [
      { tone: 'primary', value: Number(weightedAmount) },
      { tone: 'success', value: Number(wonAmount) },
    ],
  }));
  useAnnouncement(bars[selectedIndex].description);

  function getStepProps(indexOffset) {
    const metrics = months[selectedIndex + indexOffset];
    return { iconSize: 20, disabled: !metrics, onPress: () => onSelectMonth(metrics.month) };
  }

  return (
    <Card style={styles.card}>
      <Column>
        <Row gap="xxs" style={styles.monthRow}>
          <Typography
            role="heading"
            variant="bodyStrong"
            color="textSecondary"
            style={layoutStyles.fill}
          >
            {formatForecastMonth(selected.month)}
          </Typography>
          <IconButton
            icon={ChevronLeft}
            label={t('previousMonth')}
            isRepeatable
            {...getStepProps(-1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('nextMonth')}
            isRepeatable
            {...getStepProps(1)}
          />
        </Row>
        <Column gap="xs">
          <Typography variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatAmount(selected.totalAmount)}
          </Typography>
          <Row wrap gap="xs">
            <Pill tone="success" label={t('won', { amount: formatAmount(selected.wonAmount) })} />
            <Pill
              tone="primary"
              label={t('weighted', { amount: formatAmount(selected.weightedAmount) })}
            />
          </Row>
        </Column>
      </Column>
      <BarChart bars={bars} selectedKey={selected.month} onPressBar={onOpenMonth} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  monthRow: { marginRight: -spacing.md, marginBottom: -spacing.xs },
});
