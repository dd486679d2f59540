import { ValidationError } from '../../../errors.js';
import { ScoringRule } from '../../../models/ScoringRule.js';
import { getCustomFieldPath } from '../../core/records/customFieldValues.js';
import {
  assertBelowRecordLimit,
  countRecords,
  deleteRecords,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { requestRescore } from './rescoring.js';

const MAX_SCORING_RULE_COUNT = 200;

function assertValuePresent({ operator, value }) {
  if (operator !== 'present' && !value?.trim()) {
    throw new ValidationError(
      'VALUE_REQUIRED',
      'value',
      `value is required for operator "${operator}"`,
    );
  }
}

export async function createScoringRule(context, values) {
  assertValuePresent(values);
  await assertBelowRecordLimit(context, ScoringRule, MAX_SCORING_RULE_COUNT);

  await requestRescore(context);
  return insertRecord(context, ScoringRule, values);
}

export async function updateScoringRule(context, rule, changes) {
  assertValuePresent({ ...rule, ...changes });

  await requestRescore(context);
  return saveRecordChanges(context, ScoringRule, rule, changes);
}

export async function deleteScoringRule(context, rule) {
  await requestRescore(context);
  await deleteRecords(context, ScoringRule, { id: rule.id });
}

export async function rescoreIfFieldIsScored(context, customField) {
  if ((await countRecords(context, ScoringRule, { field: getCustomFieldPath(customField) })) > 0) {
    await requestRescore(context);
  }
}
