import { StyleSheet, View } from 'react-native';
import { layoutStyles, Meter, Row, Typography } from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';

/** One row of a bar chart. `children` are its label. */
export function CountMeter({ label, count, totalCount, tone, children }) {
  return (
    <Row gap="md">
      {children}
      <View style={layoutStyles.fill}>
        <Meter label={label} tone={tone} fraction={count / totalCount} />
      </View>
      <Typography variant="labelStrong" align="right" style={styles.count}>
        {formatNumber(count)}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 24 },
});
