import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getContractSchema } from '../../../api/validation';
import { DateField, NumberField, SelectField, TextField } from '../../../design-system';
import { formatCustomFieldValue, getCustomFieldPath } from '../customFieldValues';
import { useCustomFields } from '../hooks';

const MAX_TEXT_LENGTH = getContractSchema('ShortText').maxLength;

function OptionalSelectField({ customField, values, ...fieldProps }) {
  const { t } = useTranslation('customFields');
  const currentValue = useWatch({ control: fieldProps.form.control, name: fieldProps.name });

  // A record keeps an option that was removed from the field, so its own value is always listed.
  const listedValues =
    currentValue == null ? values : [...new Set([...values, currentValue, null])];
  const options = listedValues.map((value) => ({
    value,
    label: formatCustomFieldValue(customField, value) || t('values.notSet'),
  }));

  return <SelectField {...fieldProps} options={options} />;
}

function CustomFieldInput({ form, customField }) {
  const fieldProps = { form, name: getCustomFieldPath(customField), label: customField.name };

  switch (customField.type) {
    case 'number':
      return <NumberField {...fieldProps} />;
    case 'date':
      return <DateField {...fieldProps} isOptional />;
    case 'choice':
      return (
        <OptionalSelectField
          {...fieldProps}
          customField={customField}
          values={customField.options}
        />
      );
    case 'boolean':
      return (
        <OptionalSelectField {...fieldProps} customField={customField} values={[true, false]} />
      );
    default:
      return <TextField {...fieldProps} maxLength={MAX_TEXT_LENGTH} />;
  }
}

/** Edits the form's `customFields` object, which its schema validates with `customFieldsRule`. */
export function CustomFieldInputs({ form, entity }) {
  return useCustomFields(entity).map((customField) => (
    <CustomFieldInput key={customField.id} form={form} customField={customField} />
  ));
}
