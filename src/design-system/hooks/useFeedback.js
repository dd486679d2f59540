import { useMemo } from 'react';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../../i18n/errorMessages';
import { usePlatform } from '../../platform/PlatformContext';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 5000;

let latestTone;
let latestId = 0;

function showToast(message, tone, action) {
  latestTone = tone;
  latestId += 1;
  const visibilityTime = action || tone !== 'success' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'message', visibilityTime, props: { id: latestId, message, tone, action } });
}

/** Toasts with a matching haptic. An `action` is `{ label, onPress }`, such as Undo. */
export function useFeedback() {
  const { haptics } = usePlatform();

  return useMemo(
    () => ({
      showSuccess(message, action) {
        haptics.triggerSuccess();
        showToast(message, 'success', action);
      },
      /** Removes a success toast at once, for an action that turned out to have failed. */
      retractSuccess() {
        haptics.triggerWarning();
        if (latestTone === 'success') {
          // Toast.hide() alone would keep the text on screen while it slides away.
          Toast.show({ type: 'message', autoHide: false, props: {} });
          Toast.hide();
        }
      },
      showWarning(message, action) {
        haptics.triggerWarning();
        showToast(message, 'warning', action);
      },
      showError(error) {
        haptics.triggerWarning();
        showToast(getErrorMessage(error), 'danger');
      },
    }),
    [haptics],
  );
}
