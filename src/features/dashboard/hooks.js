import { useWindowDimensions } from 'react-native';
import { useProfile } from '../../api/sessionHooks';
import { sizes, spacing, textStyles } from '../../design-system';
import { useCurrentTime } from '../../utils/useCurrentTime';
import { formatGreeting } from './greeting';

// The header's padding and its two buttons.
const RESERVED_HEADER_WIDTH = spacing.xl + 2 * sizes.touchTarget;
const AVERAGE_CHARACTER_WIDTH = textStyles.title.fontSize * 0.52;

export function useGreeting() {
  const { user } = useProfile();
  const { width, fontScale } = useWindowDimensions();

  return formatGreeting({
    displayName: user.displayName,
    hour: new Date(useCurrentTime()).getHours(),
    maxLength: (width - RESERVED_HEADER_WIDTH) / (AVERAGE_CHARACTER_WIDTH * fontScale),
  });
}
