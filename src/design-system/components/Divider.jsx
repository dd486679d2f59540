import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { useTheme } from '../themes';

export function Divider({ color = 'border', style }) {
  const { colors } = useTheme();
  return <PaperDivider style={[styles.divider, { backgroundColor: colors[color] }, style]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
