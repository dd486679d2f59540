import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { DateField, NumberField, SelectField, TextField } from '../../../design-system';
import { listValueOptions } from '../catalog';

/**
 * Edits the form's `value`.
 * @param {{ form: object, field: import('../catalog').FieldDefinition }} props
 */
export function FieldValueInput({ form, field }) {
  const { t } = useTranslation('workflows');
  const { currency } = useProfile().workspace;
  const inputProps = { form, name: 'value', label: t('inputs.value') };

  switch (field.type) {
    case 'choice':
      return <SelectField {...inputProps} hint={field.hint} options={listValueOptions(field)} />;
    case 'amount':
      return <TextField {...inputProps} kind="amount" suffix={currency} />;
    case 'number':
      // The key discards the text that was typed for another field.
      return <NumberField key={field.name} {...inputProps} />;
    case 'date':
      return <DateField {...inputProps} />;
    default:
      return <TextField {...inputProps} />;
  }
}
