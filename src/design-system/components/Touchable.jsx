import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../themes';
import { guardPress } from './pressGuard';

/**
 * The base of everything that can be pressed. It shows the platform's press feedback.
 * @param {boolean} [props.isRepeatable] Counts each tap of a double tap, as a stepper must.
 */
export function Touchable({ role = 'button', isRepeatable, onPress, children, ...pressableProps }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role={role}
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={isRepeatable ? onPress : guardPress(onPress)}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
