import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAssignableMemberOptions } from '../../../core/members/hooks';
import {
  MultiSelectField,
  RecordFallbackScreen,
  SelectField,
  TextField,
} from '../../../design-system';
import { useEditedRecord } from '../../../sync/useRecord';
import { getNextOrder } from '../../../utils/ordering';
import { useCustomFields } from '../../customFields/hooks';
import { describeRoutingCondition, describeRuleField } from '../../leads/ruleConditions';
import { RuleFormScreen } from '../components/RuleFormScreen';
import { RuleValueField } from '../components/RuleValueField';
import { useRoutingRuleList } from '../hooks';
import {
  describeRoutingAction,
  getRoutingRuleFormValues,
  listRoutingFieldOptions,
  listRoutingModeOptions,
  routingRuleResolver,
  toRoutingRuleValues,
} from '../routingRules';

function ConditionValueField({ conditionField, customFields, ...fieldProps }) {
  if (conditionField === 'any') {
    return null;
  }
  if (conditionField === 'minScore') {
    return <TextField {...fieldProps} kind="digits" />;
  }
  return (
    <RuleValueField {...fieldProps} ruleField={describeRuleField(conditionField, customFields)} />
  );
}

function RoutingRuleEditor({ rule }) {
  const { t } = useTranslation('leadRules');
  const customFields = useCustomFields('leads');
  const ownerOptions = useAssignableMemberOptions('leads');
  const { records: rules } = useRoutingRuleList();
  const form = useForm({
    resolver: routingRuleResolver,
    context: { customFields },
    defaultValues: getRoutingRuleFormValues(rule, customFields),
  });

  const values = form.watch();
  const order = rule?.order ?? getNextOrder(rules);
  const getFieldProps = (name) => ({ form, name, label: t(`fields.${name}`) });

  function resetConditionValue() {
    form.setValue('conditionValue', '');
    form.clearErrors('conditionValue');
  }

  return (
    <RuleFormScreen
      kind="routing"
      rule={rule}
      form={form}
      toRecordValues={(formValues) => ({ ...toRoutingRuleValues(formValues), order })}
      sentence={{
        condition: describeRoutingCondition(values, customFields),
        action: describeRoutingAction(values, ownerOptions),
      }}
    >
      <SelectField
        {...getFieldProps('conditionField')}
        options={listRoutingFieldOptions(customFields)}
        onValueChange={resetConditionValue}
      />
      <ConditionValueField
        {...getFieldProps('conditionValue')}
        conditionField={values.conditionField}
        customFields={customFields}
      />
      <MultiSelectField {...getFieldProps('targetMemberIds')} options={ownerOptions} />
      <SelectField
        {...getFieldProps('mode')}
        options={listRoutingModeOptions()}
        hint={t(`routing.modeDescriptions.${values.mode}`)}
      />
    </RuleFormScreen>
  );
}

export function RoutingRuleFormScreen({ route }) {
  const ruleId = route.params?.id;
  const query = useEditedRecord('routing-rules', ruleId);

  if (ruleId && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <RoutingRuleEditor rule={query.record} />;
}
