import { StyleSheet } from 'react-native';
import { spacing } from '../tokens/layout';
import { Button } from './Button';
import { layoutStyles, Row } from './Stack';
import { Typography } from './Typography';

/** @param {{ title: string, action?: { label: string, onPress: Function } }} props */
export function SectionTitle({ title, action }) {
  return (
    <Row style={action && styles.rowWithAction}>
      <Typography role="heading" variant="heading" style={layoutStyles.fill}>
        {title}
      </Typography>
      {action && <Button variant="text" size="compact" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The button keeps its touch size without making the title take more room.
  rowWithAction: { marginVertical: -10, marginRight: -spacing.md },
});
