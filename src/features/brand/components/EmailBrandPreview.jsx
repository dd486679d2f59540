import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import {
  Card,
  layoutStyles,
  radii,
  Row,
  spacing,
  Typography,
  useTheme,
} from '../../../design-system';

/** The header and the button of an email or a page. */
export function EmailBrandPreview({ brand }) {
  const { t } = useTranslation('brand');
  const { colors, isDark } = useTheme();
  const { name } = useProfile().workspace;
  const textColor = isDark ? brand.darkModeTextColor : brand.textColor;

  return (
    <Card accessible aria-label={t('preview.emailLabel')}>
      <Row>
        {Boolean(brand.logoUrl) && (
          <Image
            source={{ uri: brand.logoUrl }}
            resizeMode="contain"
            style={[styles.logo, { backgroundColor: colors.onGradient }]}
          />
        )}
        <Typography
          variant="heading"
          numberOfLines={1}
          style={[layoutStyles.fill, { color: textColor }]}
        >
          {name}
        </Typography>
      </Row>
      <Typography color="textSecondary">{t('preview.emailText')}</Typography>
      <View style={[styles.button, { backgroundColor: brand.color, borderColor: colors.border }]}>
        <Typography variant="labelStrong" style={{ color: brand.onColor }}>
          {t('preview.button')}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  logo: { width: 56, height: 36, borderRadius: radii.tile },
  button: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
