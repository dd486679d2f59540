import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, SelectField } from '../../../design-system';
import { findField, isUnaryOperator, listFieldOptions, listOperators } from '../catalog';
import { getOperatorLabel } from '../descriptions';
import { conditionResolver, getEmptyValue, getEntryFormValues, toCondition } from '../entryForms';
import { FieldValueInput } from './FieldValueInput';

/** A sheet's content. It closes with the edited condition. */
export function ConditionEditor({ condition, catalog, closeSheet }) {
  const { t } = useTranslation('workflows');
  const fields = catalog.conditionFields;
  const form = useForm({
    resolver: conditionResolver,
    context: { fields },
    defaultValues: getEntryFormValues(condition, fields),
  });
  const field = findField(fields, form.watch('field'));
  const requiresValue = !isUnaryOperator(form.watch('operator'));

  function resetComparison(fieldName) {
    const nextField = findField(fields, fieldName);
    const [operator] = listOperators(nextField);
    form.reset({ field: fieldName, operator, value: getEmptyValue(nextField) });
  }

  return (
    <>
      <SelectField
        form={form}
        name="field"
        label={t('inputs.field')}
        options={listFieldOptions(fields)}
        onValueChange={resetComparison}
      />
      {field && (
        <SelectField
          form={form}
          name="operator"
          label={t('inputs.operator')}
          options={listOperators(field).map((operator) => ({
            value: operator,
            label: getOperatorLabel(field, operator),
          }))}
        />
      )}
      {field && requiresValue && <FieldValueInput form={form} field={field} />}
      <Button
        label={t('actions.done')}
        onPress={form.handleSubmit((values) => closeSheet(toCondition(values)))}
      />
    </>
  );
}
