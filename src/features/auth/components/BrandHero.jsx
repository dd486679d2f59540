import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BrandMark,
  Column,
  GradientPanel,
  radii,
  spacing,
  Typography,
  useSideInset,
} from '../../../design-system';

const TOP_PADDING = 64;

// Below this window height, the full padding would push the registration link off the screen.
const MIN_REGULAR_HEIGHT = 740;

export function BrandHero() {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useSideInset() + spacing.xl;
  const topPadding = useWindowDimensions().height < MIN_REGULAR_HEIGHT ? spacing.xl : TOP_PADDING;

  return (
    <GradientPanel
      style={[styles.hero, { paddingHorizontal, paddingTop: insets.top + topPadding }]}
    >
      <Column gap="lg">
        <BrandMark />
        <Column gap="xxs">
          <Typography variant="display" color="onGradient">
            {t('productName')}
          </Typography>
          <Typography color="onGradientSecondary">{t('tagline')}</Typography>
        </Column>
      </Column>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingBottom: spacing.xxl,
    borderRadius: radii.sheet,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
