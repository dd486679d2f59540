import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  layoutStyles,
  Meter,
  Row,
  SectionTitle,
  sizes,
  spacing,
  Touchable,
  Typography,
  useTheme,
} from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';

const FUNNEL_STATS = ['sent', 'delivered', 'opened', 'clicked', 'converted'];

function FunnelStep({ stat, stats, onPress }) {
  const { t } = useTranslation('campaigns');
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const label = t(`stats.${stat}`);
  const countText = formatNumber(stats[stat]);

  return (
    <Container
      accessible
      aria-label={`${label}: ${countText}`}
      onPress={onPress}
      style={styles.step}
    >
      <Row gap="xs">
        <Typography variant="label" color="textSecondary" style={layoutStyles.fill}>
          {label}
        </Typography>
        <Typography variant="amount">{countText}</Typography>
        {onPress && <ChevronRight size={16} color={colors.textTertiary} />}
      </Row>
      <Meter
        label={label}
        fraction={stats[stat] / stats.sent}
        tone={stat === 'converted' ? 'success' : 'primary'}
      />
    </Container>
  );
}

/** With `onOpenStat(stat)`, each step is a button. */
export function FunnelCard({ stats, onOpenStat }) {
  const { t } = useTranslation('campaigns');

  return (
    <Card gap="xxs" style={styles.card}>
      <SectionTitle title={t('results.funnel')} />
      {FUNNEL_STATS.map((stat) => (
        <FunnelStep
          key={stat}
          stat={stat}
          stats={stats}
          onPress={onOpenStat && (() => onOpenStat(stat))}
        />
      ))}
      <Typography variant="caption" color="textTertiary" style={styles.hint}>
        {t('results.estimateHint')}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  hint: { marginTop: spacing.sm },
  step: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
