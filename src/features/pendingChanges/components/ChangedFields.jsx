import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, radii, Row, spacing, Typography, useTheme } from '../../../design-system';

/** Values are shown in full and can be selected, because this may be their only copy. */
export function ChangedFields({ fields }) {
  const { t } = useTranslation('pendingChanges');
  const { colors } = useTheme();

  return (
    <Column gap="sm" style={[styles.panel, { backgroundColor: colors.background }]}>
      {fields.map(({ key, label, text, previousText }) => (
        <Row key={key} align="flex-start">
          <Typography variant="label" color="textTertiary" style={styles.label}>
            {label}
          </Typography>
          <Column fill>
            <Typography variant="labelStrong" selectable>
              {text}
            </Typography>
            {Boolean(previousText) && (
              <Typography variant="caption" color="textTertiary" numberOfLines={2}>
                {t('values.previous', { value: previousText })}
              </Typography>
            )}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.control },
  label: { width: '32%' },
});
