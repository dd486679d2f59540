import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../themes';

/** The base of everything that can be pressed. It shows the platform's press feedback. */
export function Touchable({ role = 'button', children, ...pressableProps }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role={role}
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
