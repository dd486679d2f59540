import { findField, isUnaryOperator } from './catalog';
import { areConditionsSatisfiable } from './satisfiability';

// Each function returns a key of the "definitionErrors" strings, or undefined for a valid input.

const REASON_FIELD_BY_STATUS = { disqualified: 'disqualifyReason', lost: 'lostReason' };

function findValueError({ type, options }, value) {
  const isRemovedOption =
    type === 'choice' && value !== null && !options.some((option) => option.value === value);
  return isRemovedOption ? 'removedOption' : undefined;
}

/** Checks `conditions[index]`. Of two conditions that exclude each other, the later one is at fault. */
export function findConditionError(conditions, index, catalog) {
  const condition = conditions[index];
  const field = findField(catalog.conditionFields, condition.field);
  if (!field) {
    return 'deletedField';
  }

  const areSatisfiable = (entries) =>
    areConditionsSatisfiable(catalog.trigger, entries, catalog.stages);
  const earlierConditions = conditions.slice(0, index);
  if (!areSatisfiable([condition])) {
    return 'neverMatches';
  }
  if (areSatisfiable(earlierConditions) && !areSatisfiable([...earlierConditions, condition])) {
    return 'contradiction';
  }
  return isUnaryOperator(condition.operator) ? undefined : findValueError(field, condition.value);
}

function findFieldChangeError(action, precedingActions, catalog) {
  const field = findField(catalog.settableFields, action.field);
  if (!field) {
    return 'deletedField';
  }

  const reasonField = field.name === 'status' && REASON_FIELD_BY_STATUS[action.value];
  if (reasonField && !precedingActions.findLast((other) => other.field === reasonField)?.value) {
    return 'missingReason';
  }
  return findValueError(field, action.value);
}

function findMemberError({ memberId }, roles, { members }) {
  const member = members.find(({ id }) => id === memberId);
  return member?.active && roles.includes(member.role) ? undefined : 'unassignableMember';
}

/** Checks `actions[index]`, which can depend on the actions before it. */
export function findActionError(actions, index, catalog) {
  const action = actions[index];

  switch (action.type) {
    case 'assign':
      return findMemberError(action, catalog.assigneeRoles, catalog);
    case 'notify':
      return action.memberId && findMemberError(action, catalog.readerRoles, catalog);
    case 'enroll':
      return catalog.sequences.some(({ id }) => id === action.sequenceId)
        ? undefined
        : 'deletedSequence';
    case 'send_email':
      return catalog.templates.some(({ id }) => id === action.templateId)
        ? undefined
        : 'deletedTemplate';
    case 'set_field':
      return findFieldChangeError(action, actions.slice(0, index), catalog);
    default:
      return undefined;
  }
}

/** Returns the conditions and actions that `catalog` allows, and how many it does not. */
export function filterValidEntries({ conditions, actions }, catalog) {
  const validConditions = conditions.filter(
    (_, index) => !findConditionError(conditions, index, catalog),
  );
  const validActions = actions.filter((_, index) => !findActionError(actions, index, catalog));

  return {
    conditions: validConditions,
    actions: validActions,
    invalidCount: conditions.length + actions.length - validConditions.length - validActions.length,
  };
}
