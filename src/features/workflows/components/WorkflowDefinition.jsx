import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../../design-system';
import { buildCatalog } from '../catalog';
import { ActionsCard } from './ActionsCard';
import { ConditionsCard } from './ConditionsCard';
import { TriggerCard } from './TriggerCard';

// The horizontal centre of a card's icon.
const CONNECTOR_OFFSET = 34;

/** Edits the form's trigger, conditions and actions, which read as one sentence. */
export function WorkflowDefinition({ form, references }) {
  const { colors } = useTheme();
  const trigger = useWatch({ control: form.control, name: 'trigger' });
  const catalog = buildCatalog(trigger, references);
  const connector = <View style={[styles.connector, { backgroundColor: colors.inputBorder }]} />;

  return (
    <View>
      <TriggerCard form={form} references={references} />
      {connector}
      <ConditionsCard form={form} catalog={catalog} />
      {connector}
      <ActionsCard form={form} catalog={catalog} />
    </View>
  );
}

const styles = StyleSheet.create({
  connector: { width: 2, height: spacing.lg, marginLeft: CONNECTOR_OFFSET, opacity: 0.5 },
});
