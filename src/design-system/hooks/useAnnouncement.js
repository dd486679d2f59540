import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers speak each new `message`. iOS ignores `aria-live` and the alert role. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
