import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../dialogs/ChoiceRow';
import { spacing } from '../tokens/layout';
import { ListGroup } from './ListGroup';

/** A card of a few options that all stay in view, under their `label`. */
export function RadioGroup({ label, options, value, onChange }) {
  return (
    <ListGroup title={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  options: { padding: spacing.xs },
});
