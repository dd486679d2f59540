import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../../design-system';

const MARK_SIZE = 28;

/** Takes the space of the avatar or icon of that `size`, so the row's text does not move. */
export function SelectionMark({ isSelected, size = 44 }) {
  const { colors } = useTheme();
  const markStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.inputBorder };

  return (
    <View style={[styles.mark, markStyle, { margin: (size - MARK_SIZE) / 2 }]}>
      {isSelected && <Check size={18} color={colors.onPrimary} />}
    </View>
  );
}

/**
 * Returns the `pressProps` of a row that a long press selects, and the `cardStyle` of its card.
 * @param {object} rowProps The result of `selection.getRowProps`; empty outside a list screen.
 */
export function useSelectableRow(record, { isSelecting, isSelected, onToggle }, openRecord) {
  const { colors } = useTheme();
  const toggleRow = onToggle && (() => onToggle(record));

  return {
    pressProps: {
      role: isSelecting ? 'checkbox' : 'button',
      'aria-checked': isSelecting ? isSelected : undefined,
      onPress: isSelecting ? toggleRow : openRecord,
      onLongPress: toggleRow,
    },
    cardStyle: isSelected && { borderColor: colors.primary },
  };
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
