import { useNavigation } from '@react-navigation/native';
import { endOfMonth } from 'date-fns/endOfMonth';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import {
  Divider,
  GradientPanel,
  layoutStyles,
  Row,
  spacing,
  Touchable,
  Typography,
  useTheme,
} from '../../../design-system';
import { formatMonth, toCalendarDate, toDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { useCanOpenScreen } from '../../featureRegistry';

function buildForecastFilters(month) {
  return {
    status: 'open,won',
    closeFrom: `${month}-01`,
    closeTo: toCalendarDate(endOfMonth(toDate(month))),
  };
}

/** Opens the deals that `filters` select, for a member who may read deals. */
function HeroFigure({ label, amount, variant, filters, trailingIcon: TrailingIcon, style }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { workspace } = useProfile();
  const isLink = useCanOpenScreen()('Opportunities');
  const Container = isLink ? Touchable : View;
  const amountText = formatMoney(amount, workspace.currency);

  return (
    <Container
      accessible
      aria-label={`${label}: ${amountText}`}
      onPress={isLink ? () => navigation.navigate('Opportunities', { filters }) : undefined}
      style={[styles.figure, style]}
    >
      <Row>
        <Typography variant="label" color="onGradientSecondary" style={layoutStyles.fill}>
          {label}
        </Typography>
        {isLink && TrailingIcon && <TrailingIcon size={18} color={colors.onGradient} />}
      </Row>
      <Typography variant={variant} color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
        {amountText}
      </Typography>
    </Container>
  );
}

export function PipelineHero({ openPipeline, forecast }) {
  const { t } = useTranslation('leads');

  return (
    <GradientPanel style={styles.panel}>
      <HeroFigure
        label={t('dashboard.openPipeline', { count: openPipeline.count })}
        amount={openPipeline.amount}
        variant="display"
        filters={{ status: 'open' }}
        trailingIcon={ChevronRight}
      />
      <Divider color="gradientBorder" style={styles.divider} />
      <Row gap="xxs" align="stretch">
        {forecast.map(({ month, totalAmount }) => (
          <HeroFigure
            key={month}
            label={t('dashboard.forecast', { month: formatMonth(month) })}
            amount={totalAmount}
            variant="amountLarge"
            filters={buildForecastFilters(month)}
            style={styles.forecast}
          />
        ))}
      </Row>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
  figure: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  forecast: { flex: 1, justifyContent: 'space-between', paddingRight: spacing.xs },
  divider: { marginHorizontal: spacing.lg },
});
