import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import * as ROUTES from '../../../core/routes';
import { Card, Pill, radii, Row, spacing, Typography, useTheme } from '../../../design-system';
import { formatMonth } from '../../../utils/dates';
import { formatRate } from '../../../utils/numbers';

/** Compares a month's `forecast` with its target. It renders nothing without a target. */
export function TargetCard({ forecast: { month, wonAmount, totalAmount }, targetAmount }) {
  const { t } = useTranslation('targets');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const formatAmount = useMoneyFormat();
  const canEdit = useCanOpenScreen()(ROUTES.TARGETS);

  if (!Number(targetAmount)) {
    return null;
  }

  const shortfall = Big(targetAmount).minus(totalAmount);
  // Rounded down, so that 100% means that the target is met.
  const wonPercent = Big(wonAmount).times(100).div(targetAmount).round(0, Big.roundDown).toNumber();
  const getWidth = (amount) => `${Math.min(100, (100 * amount) / targetAmount)}%`;

  return (
    <Card
      gap="xs"
      onPress={canEdit ? () => navigation.navigate(ROUTES.TARGETS, { month }) : undefined}
    >
      <Row justify="space-between">
        <Typography variant="label" color="textSecondary">
          {t('card.title', { month: formatMonth(month) })}
        </Typography>
        <Pill tone="success" label={t('card.won', { rate: formatRate(wonPercent / 100) })} />
      </Row>
      <Row wrap align="baseline">
        <Typography variant="title">{formatAmount(wonAmount)}</Typography>
        <Typography variant="label" color="textSecondary">
          {t('card.target', { amount: formatAmount(targetAmount) })}
        </Typography>
      </Row>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.neutralContainer }]}>
        <View
          style={[
            styles.bar,
            styles.forecastBar,
            { width: getWidth(totalAmount), backgroundColor: colors.primary },
          ]}
        />
        <View
          style={[styles.bar, { width: getWidth(wonAmount), backgroundColor: colors.success }]}
        />
      </View>
      <Typography variant="caption" color="textTertiary">
        {t(shortfall.gt(0) ? 'card.short' : 'card.covered', {
          forecast: formatAmount(totalAmount),
          shortfall: formatAmount(shortfall.toFixed(2)),
        })}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, marginVertical: spacing.xs, overflow: 'hidden', borderRadius: radii.pill },
  bar: { position: 'absolute', height: '100%' },
  forecastBar: { opacity: 0.45 },
});
