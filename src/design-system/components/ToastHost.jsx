import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { AppLockedContext } from '../dialogs/AppLockedContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useSideInset } from '../hooks/useSideInset';
import { darkTheme, lightTheme, ThemeContext, useTheme } from '../themes';
import { radii, sizes, spacing } from '../tokens/layout';
import { Button } from './Button';
import { Row } from './Stack';
import { Typography } from './Typography';

// Clears a footer above the tab bar, and a footer with a notice.
const BOTTOM_OFFSET = 148;

const NO_ANIMATION = { type: 'timing', duration: 0 };

function ToastMessage({ message, tone, action, isVisible }) {
  const isAppLocked = useContext(AppLockedContext);
  useAnnouncement(isVisible && message);

  // The opposite theme sets the toast apart from the screen under it.
  const inverseTheme = useTheme().isDark ? lightTheme : darkTheme;
  const Icon = tone === 'success' ? CircleCheck : CircleAlert;
  const toastStyle = {
    backgroundColor: inverseTheme.colors.neutralContainer,
    marginHorizontal: useSideInset() + spacing.lg,
  };

  function runAction() {
    Toast.hide();
    action.onPress();
  }

  if (isAppLocked) {
    return null;
  }
  return (
    <ThemeContext value={inverseTheme}>
      <Row role="alert" style={[styles.toast, toastStyle]}>
        <Icon size={18} color={inverseTheme.colors[tone]} />
        <Typography variant="labelStrong" style={styles.message}>
          {message}
        </Typography>
        {action && (
          <Button
            variant="text"
            size="compact"
            label={action.label}
            onPress={runAction}
            style={styles.action}
          />
        )}
      </Row>
    </ThemeContext>
  );
}

const TOAST_CONFIG = {
  // The key makes screen readers announce a repeated message too.
  message: ({ props, isVisible }) =>
    props.message && <ToastMessage key={props.id} {...props} isVisible={isVisible} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      // The library avoids the keyboard only on iOS, and then covers the footer.
      avoidKeyboard={false}
      bottomOffset={Math.max(keyboardHeight, insets.bottom) + BOTTOM_OFFSET}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { marginRight: -spacing.md },
});
