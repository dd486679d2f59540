import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** Moves the item at `index` one step, by calling `onMove(fromIndex, toIndex)`. */
export function ReorderButtons({ name, index, itemCount, onMove }) {
  const { t } = useTranslation();

  return (
    <>
      <IconButton
        icon={ArrowUp}
        iconSize={18}
        label={t('actions.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        iconSize={18}
        label={t('actions.moveDown', { name })}
        disabled={index === itemCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </>
  );
}
