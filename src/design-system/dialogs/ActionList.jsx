import { StyleSheet, View } from 'react-native';
import { ListItem } from '../components/ListItem';
import { spacing } from '../tokens/layout';

/** @param {object[]} props.actions `{ label, icon, onPress, tone?, description?, disabled? }`; false entries are skipped. */
export function ActionList({ actions, closeSheet }) {
  function runAction(onPress) {
    closeSheet();
    onPress();
  }

  return (
    <View style={styles.list}>
      {actions
        .filter(Boolean)
        .map(({ label, key = label, tone = 'neutral', onPress, ...itemProps }) => (
          <ListItem
            key={key}
            title={label}
            titleColor={tone === 'danger' ? 'danger' : undefined}
            tone={tone}
            trailing={null}
            onPress={() => runAction(onPress)}
            {...itemProps}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
});
