import { StyleSheet } from 'react-native';
import { Row } from './Stack';

/** Chips that wrap onto further lines. */
export function ChipGroup(rowProps) {
  return <Row wrap style={styles.group} {...rowProps} />;
}

const styles = StyleSheet.create({
  // A chip's touch area already separates the lines.
  group: { rowGap: 0 },
});
