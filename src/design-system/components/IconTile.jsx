import { StyleSheet, View } from 'react-native';
import { useToneColors } from '../themes';
import { radii } from '../tokens/layout';

export function IconTile({ icon: Icon, tone = 'primary', size = 36 }) {
  const { color, containerColor } = useToneColors(tone);

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: containerColor }]}>
      <Icon size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
