import { DateField, SelectField, TextField } from '../../../design-system';

/** The input for a rule's value. `ruleField` is a result of describeRuleField. */
export function RuleValueField({ ruleField: { type, valueOptions }, ...fieldProps }) {
  if (valueOptions) {
    return <SelectField {...fieldProps} options={valueOptions} />;
  }
  if (type === 'date') {
    return <DateField {...fieldProps} />;
  }
  return <TextField {...fieldProps} kind={type === 'number' ? 'signedNumber' : 'verbatim'} />;
}
