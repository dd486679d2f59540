import { DateField, SelectField, TextField } from '../../../design-system';
import { SignedNumberField } from './SignedNumberField';

/** The input for a rule's value. `ruleField` is a result of describeRuleField. */
export function RuleValueField({ ruleField: { type, valueOptions }, ...fieldProps }) {
  if (valueOptions) {
    return <SelectField {...fieldProps} options={valueOptions} />;
  }
  if (type === 'date') {
    return <DateField {...fieldProps} />;
  }
  if (type === 'number') {
    return <SignedNumberField {...fieldProps} />;
  }
  return <TextField {...fieldProps} kind="verbatim" />;
}
