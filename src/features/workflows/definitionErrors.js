import { findField, isUnaryOperator } from './catalog';

// Each function returns a key of the "definitionErrors" strings, or undefined for a valid input.

const REASON_FIELD_BY_STATUS = { disqualified: 'disqualifyReason', lost: 'lostReason' };

function findValueError({ type, options }, value) {
  const isRemovedOption =
    type === 'choice' && value !== null && !options.some((option) => option.value === value);
  return isRemovedOption ? 'removedOption' : undefined;
}

export function findConditionError(condition, catalog) {
  const field = findField(catalog.conditionFields, condition.field);
  if (!field) {
    return 'deletedField';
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

/** Checks `actions[index]`, which can depend on the actions before it. */
export function findActionError(actions, index, catalog) {
  const action = actions[index];

  switch (action.type) {
    case 'assign': {
      const member = catalog.members.find(({ id }) => id === action.memberId);
      const isAssignable = member?.active && catalog.assigneeRoles.includes(member.role);
      return isAssignable ? undefined : 'unassignableMember';
    }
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
  const validConditions = conditions.filter((condition) => !findConditionError(condition, catalog));
  const validActions = actions.filter((_, index) => !findActionError(actions, index, catalog));

  return {
    conditions: validConditions,
    actions: validActions,
    invalidCount: conditions.length + actions.length - validConditions.length - validActions.length,
  };
}
