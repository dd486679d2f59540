import { Platform } from 'react-native';

/** Names this phone in the list of signed-in devices. */
export function getDeviceName() {
  if (Platform.OS === 'ios') {
    const { systemName, osVersion } = Platform.constants;
    return `${Platform.isPad ? 'iPad' : 'iPhone'} (${systemName} ${osVersion})`;
  }
  const { Model: model, Release: osVersion } = Platform.constants;
  return `${model} (Android ${osVersion})`;
}
