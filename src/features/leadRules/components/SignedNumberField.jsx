import { Platform } from 'react-native';
import { TextField } from '../../../design-system';

// The number pads of iOS have no minus key.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

export function SignedNumberField(props) {
  return <TextField keyboardType={KEYBOARD_TYPE} {...props} />;
}
