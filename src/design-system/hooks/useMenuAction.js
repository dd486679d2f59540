import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../dialogs/useDialogs';

/** Returns the header action that opens `actions` in a sheet, or false when every entry is false. */
export function useMenuAction(title, actions, { subtitle } = {}) {
  const { t } = useTranslation();
  const { showActions } = useDialogs();

  return (
    actions.some(Boolean) && {
      icon: Ellipsis,
      label: t('actions.moreActions'),
      onPress: () => showActions({ title, subtitle, actions }),
    }
  );
}
