import { trigger } from 'react-native-haptic-feedback';

import { haptics } from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['triggerSelection', 'selection'],
  ['triggerSuccess', 'notificationSuccess'],
  ['triggerWarning', 'notificationWarning'],
])('%s plays the %s effect', (methodName, expectedEffect) => {
  haptics[methodName]();

  expect(trigger).toHaveBeenLastCalledWith(expectedEffect);
});
