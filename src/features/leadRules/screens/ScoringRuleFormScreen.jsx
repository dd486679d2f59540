import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipGroup,
  Column,
  RecordFallbackScreen,
  SelectField,
  TextField,
} from '../../../design-system';
import { useEditedRecord } from '../../../sync/useRecord';
import { useCustomFields } from '../../customFields/hooks';
import {
  describeRuleField,
  describeScoringCondition,
  formatPoints,
  getPointsTone,
} from '../../leads/ruleConditions';
import { RuleFormScreen } from '../components/RuleFormScreen';
import { RuleValueField } from '../components/RuleValueField';
import {
  describeScoringAction,
  getScoringRuleFormValues,
  listOperatorOptions,
  listScoringFieldOptions,
  scoringRuleResolver,
  toScoringRuleValues,
} from '../scoringRules';

const POINT_PRESETS = [-20, -10, 10, 20, 30];

function ScoringRuleEditor({ rule }) {
  const { t } = useTranslation('leadRules');
  const customFields = useCustomFields('leads');
  const form = useForm({
    resolver: scoringRuleResolver,
    context: { customFields },
    defaultValues: getScoringRuleFormValues(rule, customFields),
  });

  const values = form.watch();
  const points = Number(values.points) || 0;
  const getFieldProps = (name) => ({ form, name, label: t(`fields.${name}`) });

  function resetCondition(field) {
    const operators = listOperatorOptions(field, customFields).map((option) => option.value);
    form.setValue('operator', operators.includes(values.operator) ? values.operator : operators[0]);
    form.setValue('value', '');
    form.clearErrors('value');
  }

  function selectPreset(preset) {
    form.setValue('points', String(preset), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <RuleFormScreen
      kind="scoring"
      rule={rule}
      form={form}
      toRecordValues={toScoringRuleValues}
      sentence={{
        condition: describeScoringCondition(values, customFields),
        action: describeScoringAction(points),
      }}
    >
      <SelectField
        {...getFieldProps('field')}
        options={listScoringFieldOptions(customFields)}
        onValueChange={resetCondition}
      />
      <SelectField
        {...getFieldProps('operator')}
        options={listOperatorOptions(values.field, customFields)}
      />
      {values.operator !== 'present' && (
        <RuleValueField
          {...getFieldProps('value')}
          ruleField={describeRuleField(values.field, customFields)}
        />
      )}
      <Column gap="xs">
        <TextField
          {...getFieldProps('points')}
          kind="signedNumber"
          hint={t('scoring.pointsHint')}
        />
        <ChipGroup>
          {POINT_PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={formatPoints(preset)}
              tone={getPointsTone(preset)}
              isSelected={preset === points}
              onPress={() => selectPreset(preset)}
            />
          ))}
        </ChipGroup>
      </Column>
    </RuleFormScreen>
  );
}

export function ScoringRuleFormScreen({ route }) {
  const ruleId = route.params?.id;
  const query = useEditedRecord('scoring-rules', ruleId);

  if (ruleId && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <ScoringRuleEditor rule={query.record} />;
}
