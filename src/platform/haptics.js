import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  triggerSelection: () => trigger('selection'),
  triggerSuccess: () => trigger('notificationSuccess'),
  triggerWarning: () => trigger('notificationWarning'),
};
