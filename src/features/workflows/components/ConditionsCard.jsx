import Funnel from 'lucide-react-native/icons/funnel';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getContractSchema } from '../../../api/validation';
import {
  Card,
  Chip,
  ErrorNotice,
  IconTile,
  layoutStyles,
  Row,
  spacing,
  Typography,
  useDialogs,
} from '../../../design-system';
import { findConditionError } from '../definitionErrors';
import { describeCondition } from '../descriptions';
import { ConditionChip } from './ConditionChip';
import { ConditionEditor } from './ConditionEditor';

const MAX_CONDITION_COUNT = getContractSchema('WorkflowFields.conditions').maxItems;

export function ConditionsCard({ form, catalog }) {
  const { t } = useTranslation('workflows');
  const { showSheet } = useDialogs();
  const { field, fieldState } = useController({ control: form.control, name: 'conditions' });
  const conditions = field.value;
  const errorKeys = conditions.map((_, index) => findConditionError(conditions, index, catalog));
  const conflictKey = errorKeys.find((key) => key === 'neverMatches' || key === 'contradiction');

  /** An `index` past the end adds a condition. */
  async function editCondition(index) {
    const condition = await showSheet(ConditionEditor, {
      title: t('conditions.editorTitle'),
      condition: conditions[index] ?? {},
      catalog,
    });
    if (condition) {
      field.onChange([...conditions.slice(0, index), condition, ...conditions.slice(index + 1)]);
    }
  }

  return (
    <Card gap="xs" style={styles.card}>
      <Row gap="md">
        <IconTile icon={Funnel} tone="info" />
        <Typography role="heading" variant="bodyStrong" style={layoutStyles.fill}>
          {t('conditions.title', { count: conditions.length })}
        </Typography>
      </Row>
      <View style={styles.chips}>
        {conditions.map((condition, index) => (
          <ConditionChip
            key={index}
            label={describeCondition(condition, catalog)}
            hasError={Boolean(errorKeys[index])}
            onEdit={() => editCondition(index)}
            onRemove={() => field.onChange(conditions.filter((other) => other !== condition))}
          />
        ))}
        {conditions.length < MAX_CONDITION_COUNT && (
          <Chip
            isSelected
            icon={Plus}
            label={t('conditions.add')}
            onPress={() => editCondition(conditions.length)}
          />
        )}
      </View>
      <ErrorNotice
        message={conflictKey ? t(`definitionErrors.${conflictKey}`) : fieldState.error?.message}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
