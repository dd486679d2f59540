import { StyleSheet, View } from 'react-native';
import { useToneColors } from '../themes';
import { radii } from '../tokens/layout';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary', size = 36 }) {
  const { color, containerColor } = useToneColors(tone);

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: containerColor }]}>
      <Icon icon={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
