import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../themes';
import { radii } from '../tokens/layout';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** Text on it uses the colours "onGradient" and "onGradientSecondary". */
export function GradientPanel({ style, children }) {
  const { LinearGradient } = usePlatform().components;
  const { colors } = useTheme();

  return (
    <View style={[styles.panel, style]}>
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderRadius: radii.card },
});
