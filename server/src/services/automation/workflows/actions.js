import { addHours } from 'date-fns/addHours';
import { ConflictError } from '../../../errors.js';
import { Template } from '../../../models/Template.js';
import { createActivity } from '../../core/timeline/activities.js';
import { sendTemplateEmail } from '../../mail/templates/templateEmails.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { normalizeTags } from '../../core/records/normalization.js';
import { getRecord } from '../../core/records/recordStore.js';
import { findAssignableMember } from '../../core/workspaces/memberLookup.js';
import { buildEmailOutcome } from './emailSteps.js';

const REASON_FIELD_BY_STATUS = { disqualified: 'disqualifyReason', lost: 'lostReason' };

async function assignRecord(context, { entity, record }, { memberId }) {
  await entity.operations.update(context, record, { [entity.ownerField]: memberId });
}

async function addTag(context, { entity, record }, { tag }) {
  const tags = normalizeTags([...record.tags, tag]);
  if (!matchesSchema('Tags', tags)) {
    throw new ConflictError(
      'LIMIT_REACHED',
      `A record can have at most ${record.tags.length} tags`,
    );
  }
  await entity.operations.update(context, record, { tags });
}

/** A record stores a reason only with its status, so the status change repeats the reason. */
function buildStatusChanges(status, precedingActions) {
  const reasonField = REASON_FIELD_BY_STATUS[status];
  if (!reasonField) {
    return { status };
  }
  const reasonAction = precedingActions.findLast((action) => action.field === reasonField);
  return { status, [reasonField]: reasonAction?.value };
}

function buildFieldChanges({ field, value }, precedingActions) {
  if (field === 'status') {
    return buildStatusChanges(value, precedingActions);
  }
  const [property, customFieldId] = field.split('.');
  return { [property]: customFieldId ? { [customFieldId]: value } : value };
}

async function setField(context, { entity, record }, action, precedingActions) {
  await entity.operations.update(context, record, buildFieldChanges(action, precedingActions));
}

/** The task of a record without an active owner stays unassigned. */
async function createTask(context, { entity, record }, { body, dueInHours = null }) {
  const ownerId = record[entity.ownerField];
  const owner = await findAssignableMember(context, ownerId, entity.permissions.update);

  await createActivity(context, {
    parentType: entity.parentType,
    parentId: record.id,
    kind: 'task',
    body,
    dueAt: dueInHours === null ? null : addHours(context.editedAt, dueInHours),
    assigneeId: owner?.id ?? null,
  });
}

async function sendEmail(context, { entity, record }, { templateId }) {
  const template = await getRecord(context, Template, templateId);
  if (!template.enabled) {
    return { skipReason: 'template_disabled' };
  }
  return sendTemplateEmail(context, { type: entity.parentType, record }, template);
}

const EXECUTE_FUNCTION_BY_ACTION_TYPE = {
  assign: assignRecord,
  add_tag: addTag,
  set_field: setField,
  create_task: createTask,
  send_email: sendEmail,
};

/**
 * Applies the action through the services of a member's edit, and returns the step's outcome.
 * @param {{ entity: object, record: object }} target `record` is locked.
 * @param {object[]} [precedingActions] The actions that the same run has already executed.
 */
export async function executeAction(context, target, action, precedingActions = []) {
  const applyAction = EXECUTE_FUNCTION_BY_ACTION_TYPE[action.type];
  const result = await applyAction(context, target, action, precedingActions);
  if (result?.message) {
    return buildEmailOutcome(result.message);
  }
  const skipReason = result?.skipReason;
  return skipReason ? { status: 'skipped', skipReason } : { status: 'succeeded' };
}
