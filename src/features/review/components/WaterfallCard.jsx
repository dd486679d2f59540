import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import {
  Card,
  layoutStyles,
  Row,
  spacing,
  Touchable,
  Typography,
  useTheme,
} from '../../../design-system';
import { formatDate, getCalendarDateInTimeZone } from '../../../utils/dates';
import { formatCompactNumber } from '../../../utils/money';
import { listWaterfallBars } from '../waterfall';

const PLOT_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;

const COLOR_BY_PART = {
  start: 'textTertiary',
  added: 'primary',
  resized: 'warning',
  won: 'success',
  lost: 'danger',
  removed: 'inputBorder',
  end: 'textTertiary',
};

function getSignText({ amount, isMovement }) {
  if (!isMovement || amount === 0) {
    return '';
  }
  return amount > 0 ? '+' : '−';
}

function WaterfallBar({ bar, label, scale, onPress }) {
  const { colors } = useTheme();
  const formatAmount = useMoneyFormat();
  const size = Math.abs(bar.amount);
  const barStyle = {
    height: Math.max(MIN_BAR_HEIGHT, size * scale),
    marginBottom: Math.min(bar.base, bar.base + bar.amount) * scale,
    backgroundColor: colors[size > 0 ? COLOR_BY_PART[bar.part] : 'border'],
  };

  return (
    <Touchable
      aria-label={`${label}: ${getSignText(bar)}${formatAmount(size)}`}
      onPress={onPress}
      style={[layoutStyles.fill, styles.column]}
    >
      <Typography variant="tabLabelStrong" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {getSignText(bar) + formatCompactNumber(size)}
      </Typography>
      <View style={[styles.bar, barStyle]} />
      <Typography
        variant="tabLabel"
        color="textTertiary"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Typography>
    </Touchable>
  );
}

export function WaterfallCard({ review, onOpenPart }) {
  const { t } = useTranslation('review');
  const { timeZone } = useProfile().workspace;
  const formatAmount = useMoneyFormat();
  const bars = listWaterfallBars(review);
  const scale = PLOT_HEIGHT / Math.max(1, ...bars.map(({ base, amount }) => base + amount));
  const formatDay = (instant) => formatDate(getCalendarDateInTimeZone(instant, timeZone));
  const dayLabelByPart = {
    start: formatDay(
      review.since > review.historyStartedAt ? review.since : review.historyStartedAt,
    ),
    end: review.until ? formatDay(Date.parse(review.until) - 1) : t('today'),
  };

  return (
    <Card>
      <Typography role="heading" variant="heading">
        {t('changes')}
      </Typography>
      <Row align="stretch" style={styles.plot}>
        {bars.map((bar) => (
          <WaterfallBar
            key={bar.part}
            bar={bar}
            label={dayLabelByPart[bar.part] ?? t(`parts.${bar.part}`)}
            scale={scale}
            onPress={() => onOpenPart(bar.part)}
          />
        ))}
      </Row>
      <Typography variant="caption" color="textTertiary">
        {t('summary', {
          startAmount: formatAmount(review.startAmount),
          endAmount: formatAmount(review.endAmount),
          date: formatDay(review.historyStartedAt),
        })}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { gap: 0, marginHorizontal: -spacing.sm },
  column: { minHeight: PLOT_HEIGHT, justifyContent: 'flex-end', gap: spacing.xs },
  bar: { marginHorizontal: spacing.xs, borderRadius: 5 },
});
