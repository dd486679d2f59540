import { ValidationError } from '../../../errors.js';
import { Member } from '../../../models/Member.js';
import { RoutingRule } from '../../../models/RoutingRule.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import {
  assertBelowRecordLimit,
  countRecords,
  deleteRecords,
  getNextOrder,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';

const MAX_ROUTING_RULE_COUNT = 200;
const NEW_RULE_DEFAULTS = { conditionField: 'any', conditionValue: '', mode: 'round_robin' };

function assertConditionValid({ conditionField, conditionValue }) {
  if (conditionField !== 'any' && conditionValue.trim() === '') {
    throw new ValidationError(
      'VALUE_REQUIRED',
      'conditionValue',
      `conditionValue is required for conditionField "${conditionField}"`,
    );
  }
  if (conditionField === 'minScore' && !matchesSchema('Score', Number(conditionValue))) {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'conditionValue',
      `conditionValue must be an integer from 0 to 100, received "${conditionValue}"`,
    );
  }
}

async function assertTargetsExist(context, { targetMemberIds }) {
  const memberCount = await countRecords(context, Member, { id: targetMemberIds });
  if (memberCount !== targetMemberIds.length) {
    throw new ValidationError(
      'MEMBER_NOT_ASSIGNABLE',
      'targetMemberIds',
      'targetMemberIds must be members of this workspace',
    );
  }
}

export async function createRoutingRule(context, input) {
  const values = {
    ...NEW_RULE_DEFAULTS,
    order: await getNextOrder(context, RoutingRule),
    ...input,
  };
  assertConditionValid(values);
  await assertTargetsExist(context, values);
  await assertBelowRecordLimit(context, RoutingRule, MAX_ROUTING_RULE_COUNT);

  return insertRecord(context, RoutingRule, values);
}

export async function updateRoutingRule(context, rule, changes) {
  const nextRule = { ...rule, ...changes };
  assertConditionValid(nextRule);
  await assertTargetsExist(context, nextRule);

  return saveRecordChanges(context, RoutingRule, rule, changes);
}

export async function deleteRoutingRule(context, rule) {
  await deleteRecords(context, RoutingRule, { id: rule.id });
}
