import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  layoutStyles,
  radii,
  Row,
  SectionTitle,
  sizes,
  spacing,
  Touchable,
  Typography,
  useTheme,
} from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';
import { LEAD_STATUS_TONES, listLeadStatusOptions } from '../leadPresentation';

function StatusCount({ label, count, color, onPress }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={`${label}: ${formatNumber(count)}`}
      onPress={onPress}
      style={styles.statusCount}
    >
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Typography variant="amount" style={styles.count}>
        {formatNumber(count)}
      </Typography>
      <Typography
        variant="label"
        color="textSecondary"
        numberOfLines={1}
        style={layoutStyles.shrink}
      >
        {label}
      </Typography>
    </Container>
  );
}

/** Without `onOpenLeads(filters)`, the counts are read-only. */
export function LeadStatusCard({ leadCounts, onOpenLeads }) {
  const { t } = useTranslation('leads');
  const { colors } = useTheme();

  const entries = listLeadStatusOptions().map(({ value: status, label }) => ({
    status,
    label,
    count: leadCounts[status],
    color: colors[LEAD_STATUS_TONES[status]],
  }));
  const totalCount = entries.reduce((sum, entry) => sum + entry.count, 0);
  const openAllAction = totalCount > 0 &&
    onOpenLeads && {
      label: t('dashboard.allLeads', { count: totalCount }),
      onPress: () => onOpenLeads({}),
    };

  return (
    <Card style={styles.card}>
      <SectionTitle title={t('dashboard.leadsByStatus')} action={openAllAction} />
      <Row
        aria-hidden
        gap="xxs"
        style={[styles.bar, totalCount === 0 && { backgroundColor: colors.neutralContainer }]}
      >
        {entries
          .filter(({ count }) => count > 0)
          .map(({ status, count, color }) => (
            <View key={status} style={[styles.segment, { flex: count, backgroundColor: color }]} />
          ))}
      </Row>
      <View style={styles.legend}>
        {entries.map(({ status, ...entry }) => (
          <StatusCount
            key={status}
            {...entry}
            onPress={onOpenLeads && (() => onOpenLeads({ status }))}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  bar: { height: 10, overflow: 'hidden', borderRadius: radii.pill },
  segment: { minWidth: spacing.xs, height: '100%' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -spacing.sm,
  },
  statusCount: {
    // A long count or large text takes a whole line, rather than losing its label.
    minWidth: '50%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.sm,
    borderRadius: radii.control,
  },
  count: { minWidth: 22 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
