import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import { Column, radii, Row, spacing, Typography, useTheme } from '../../../design-system';

/** The header of a quote's PDF. */
export function BrandPreview({ brand: { color, onColor, logoUrl } }) {
  const { t } = useTranslation('brand');
  const { colors } = useTheme();
  const { name } = useProfile().workspace;

  return (
    <Row
      accessible
      aria-label={t('preview.label')}
      gap="md"
      style={[styles.header, { backgroundColor: color }]}
    >
      <Column fill gap="xxs">
        <Typography variant="label" numberOfLines={1} style={{ color: onColor }}>
          {name}
        </Typography>
        <Typography variant="title" style={{ color: onColor }}>
          {t('preview.title')}
        </Typography>
      </Column>
      {Boolean(logoUrl) && (
        <Image
          source={{ uri: logoUrl }}
          resizeMode="contain"
          style={[styles.logo, { backgroundColor: colors.onGradient }]}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 112, padding: spacing.lg, borderRadius: radii.card },
  logo: { width: 88, height: 56, borderRadius: radii.tile },
});
