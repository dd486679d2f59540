import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../../i18n/errorMessages';
import { usePlatform } from '../../platform/PlatformContext';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 5000;

function showToast(message, tone, action) {
  const visibilityTime = action || tone !== 'success' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'message', visibilityTime, props: { message, tone, action } });
  AccessibilityInfo.announceForAccessibility(message);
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
