import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  Divider,
  GradientPanel,
  layoutStyles,
  Row,
  spacing,
  Touchable,
  Typography,
  useTheme,
} from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';
import { listRateFigures } from '../campaignPresentation';
import { FigureRow } from './FigureRow';

export function MarketingHero({ dashboard, onPress }) {
  const { t } = useTranslation('campaigns');
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;

  return (
    <GradientPanel>
      <Container onPress={onPress} style={styles.content}>
        <Column gap="xxs">
          <Row>
            <Typography variant="label" color="onGradientSecondary" style={layoutStyles.fill}>
              {t('dashboard.sent', { count: dashboard.periodDays })}
            </Typography>
            {onPress && <ChevronRight size={18} color={colors.onGradient} />}
          </Row>
          <Typography variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(dashboard.stats.sent)}
          </Typography>
        </Column>
        <Divider color="gradientBorder" />
        <FigureRow
          figures={listRateFigures(dashboard)}
          variant="amountLarge"
          color="onGradient"
          labelColor="onGradientSecondary"
        />
      </Container>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
