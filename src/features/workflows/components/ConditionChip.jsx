import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloseIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  layoutStyles,
  radii,
  sizes,
  spacing,
  Touchable,
  Typography,
  useTheme,
} from '../../../design-system';

/** Pressing the text edits the condition, and pressing the cross removes it. */
export function ConditionChip({ label, hasError, onEdit, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = hasError ? 'danger' : 'textSecondary';

  return (
    <View style={styles.chip}>
      <View style={[styles.outline, { borderColor: hasError ? colors.danger : colors.border }]} />
      <Touchable aria-label={label} onPress={onEdit} style={styles.label}>
        {hasError && <CircleAlert size={15} color={colors.danger} />}
        <Typography variant="label" color={color} numberOfLines={2} style={layoutStyles.shrink}>
          {label}
        </Typography>
      </Touchable>
      <IconButton
        icon={CloseIcon}
        iconSize={16}
        color={color}
        label={t('actions.remove', { name: label })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  // As in Chip, the touch area is taller than the outline.
  outline: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  label: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
