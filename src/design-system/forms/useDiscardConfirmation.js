import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../dialogs/useDialogs';

/**
 * Asks before the user leaves a screen with unsaved input, by any gesture or button.
 * @param {() => boolean} [canLeave] Lets a navigation through, such as the one after a save.
 */
export function useDiscardConfirmation(hasUnsavedInput, canLeave) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();

  function confirmDiscard() {
    return confirmAction({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discardConfirm'),
      cancelLabel: t('form.keepEditing'),
    });
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (canLeave?.() || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
}
