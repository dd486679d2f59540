import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField, ToggleField } from '../../../design-system';
import { findField, listFieldOptions } from '../catalog';
import { getEmptyValue } from '../entryForms';
import { FieldValueInput } from './FieldValueInput';

/** The inputs of a "set_field" action. */
export function FieldChangeInputs({ form, catalog: { settableFields } }) {
  const { t } = useTranslation('workflows');
  const { field: fieldName, clearsField } = useWatch({ control: form.control });
  const field = findField(settableFields, fieldName);

  function resetValue(nextFieldName) {
    const value = getEmptyValue(findField(settableFields, nextFieldName));
    form.reset({ type: 'set_field', field: nextFieldName, value, clearsField: false });
  }

  return (
    <>
      <SelectField
        form={form}
        name="field"
        label={t('inputs.field')}
        options={listFieldOptions(settableFields)}
        onValueChange={resetValue}
      />
      {field && !clearsField && <FieldValueInput form={form} field={field} />}
      {field?.isClearable && (
        <ToggleField
          form={form}
          name="clearsField"
          label={t('inputs.clearField')}
          hint={t('inputs.clearFieldHint')}
        />
      )}
    </>
  );
}
