import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Divider,
  GradientPanel,
  Row,
  spacing,
  Touchable,
  Typography,
  useTheme,
} from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';
import { UNRESOLVED_STATUSES } from '../ticketRules';

function PanelFigure({ label, count, variant, trailing, onPress, style }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={`${label}: ${formatNumber(count)}`}
      onPress={onPress}
      style={style}
    >
      <Row justify="space-between">
        <Typography variant="label" color="onGradientSecondary">
          {label}
        </Typography>
        {onPress && trailing}
      </Row>
      <Typography variant={variant} color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
        {formatNumber(count)}
      </Typography>
    </Container>
  );
}

/** `buildListOpener(filters)` returns a press handler, or undefined without access to the list. */
export function OpenTicketsPanel({ figures: { openCount, statusCounts }, buildListOpener }) {
  const { t } = useTranslation('tickets');
  const { colors } = useTheme();

  return (
    <GradientPanel>
      <PanelFigure
        label={t('dashboard.openTickets')}
        count={openCount}
        variant="display"
        trailing={<ChevronRight size={18} color={colors.onGradient} />}
        onPress={buildListOpener({ unresolved: true })}
        style={styles.total}
      />
      <Divider color="gradientBorder" style={styles.divider} />
      <Row align="stretch" style={styles.statuses}>
        {UNRESOLVED_STATUSES.map((status) => (
          <PanelFigure
            key={status}
            label={t(`statuses.${status}`)}
            count={statusCounts[status]}
            variant="amountLarge"
            onPress={buildListOpener({ status })}
            style={styles.status}
          />
        ))}
      </Row>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  total: { padding: spacing.lg, paddingBottom: spacing.md },
  divider: { marginHorizontal: spacing.lg },
  statuses: { gap: 0 },
  status: { flex: 1, padding: spacing.lg, paddingTop: spacing.md, paddingRight: 0 },
});
