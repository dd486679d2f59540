import { StyleSheet } from 'react-native';
import { Button, spacing } from '../../../design-system';

/** A text button under the end of a field. */
export function FieldLink(buttonProps) {
  return <Button variant="text" size="compact" style={styles.link} {...buttonProps} />;
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end', marginRight: -spacing.md, marginBottom: -spacing.sm },
});
