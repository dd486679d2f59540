import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  layoutStyles,
  radii,
  Row,
  sizes,
  Typography,
  useTheme,
  useToneColors,
} from '../../../design-system';

function RuleBadge({ text, tone }) {
  const { containerColor } = useToneColors(tone);

  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: containerColor }]}>
      <Typography variant="amount" color={tone} maxFontSizeMultiplier={1}>
        {text}
      </Typography>
    </View>
  );
}

/** A rule's condition over its action. `badge` is an optional `{ text, tone }`. */
export function RuleSentence({ badge, condition, action }) {
  const { colors } = useTheme();

  return (
    <Row gap="md">
      {badge && <RuleBadge {...badge} />}
      <Column fill gap="xxs">
        <Typography variant="bodyStrong">{condition}</Typography>
        <Row gap="xs" align="flex-start">
          <CornerDownRight size={16} color={colors.textTertiary} />
          <Typography variant="label" color="textSecondary" style={layoutStyles.fill}>
            {action}
          </Typography>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
