import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card, ChoiceRow, FieldFrame, spacing } from '../../../design-system';
import { listRoleOptions } from '../roles';

export function RoleField({ form, name, label }) {
  const { field } = useController({ control: form.control, name });

  return (
    <FieldFrame label={label}>
      <Card role="radiogroup" aria-label={label} gap="xxs" style={styles.card}>
        {listRoleOptions().map((option) => (
          <ChoiceRow
            key={option.value}
            option={option}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
});
