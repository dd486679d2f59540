import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';
import { Column } from '../components/Stack';
import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { useTheme } from '../themes';
import { radii, spacing } from '../tokens/layout';

const ICONS_BY_ROLE = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

/**
 * @typedef {{ value: unknown, label: string, description?: string, detail?: string }} Option
 * @param {{ option: Option, role?: 'radio' | 'checkbox' }} props
 */
export function ChoiceRow({ option, role = 'radio', isSelected, onPress }) {
  const { colors } = useTheme();
  const Icon = ICONS_BY_ROLE[role][isSelected ? 'selected' : 'unselected'];

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      <Icon size={20} color={isSelected ? colors.primary : colors.inputBorder} />
      <Column fill>
        <Typography variant="bodyStrong" color={isSelected ? 'primary' : 'textPrimary'}>
          {option.label}
        </Typography>
        {Boolean(option.description) && (
          <Typography variant="caption" color="textSecondary">
            {option.description}
          </Typography>
        )}
      </Column>
      {Boolean(option.detail) && (
        <Typography variant="label" color="textSecondary">
          {option.detail}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
