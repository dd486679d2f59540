import { StyleSheet, View } from 'react-native';
import { Column, FilterChip, Row } from '../../../design-system';

/** `children` beside a FilterChip, which takes the other props. */
export function ChoiceLine({ children, ...chipProps }) {
  return (
    <Row gap="md">
      <Column fill>{children}</Column>
      <View style={styles.chip}>
        <FilterChip isSelected={chipProps.value !== null} {...chipProps} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '55%' },
});
