import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';
import { Column, layoutStyles, Row } from '../components/Stack';
import { Typography } from '../components/Typography';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../themes';
import { radii, sizes, spacing } from '../tokens/layout';

/** The outline of a form control. */
export function useControlStyle({ hasError, isFocused }) {
  const { colors } = useTheme();
  const accentColor = (hasError && colors.danger) || (isFocused && colors.primary);

  return [
    styles.control,
    { backgroundColor: colors.surface, borderColor: accentColor || colors.inputBorder },
    accentColor && { boxShadow: `0 0 0 1px ${accentColor}` },
  ];
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, children }) {
  const { colors } = useTheme();
  useAnnouncement(errorMessage);

  return (
    <Column style={styles.frame}>
      <Typography variant="label" color="textSecondary">
        {label}
      </Typography>
      {children}
      {Boolean(errorMessage) && (
        <Row role="alert" gap="xs" align="flex-start">
          <CircleAlert size={16} color={colors.danger} />
          <Typography variant="caption" color="danger" style={layoutStyles.fill}>
            {errorMessage}
          </Typography>
        </Row>
      )}
      {Boolean(hint) && !errorMessage && (
        <Typography variant="caption" color="textTertiary">
          {hint}
        </Typography>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  control: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
