import { addHours } from 'date-fns/addHours';
import { ConflictError } from '../../../errors.js';
import { Contact } from '../../../models/Contact.js';
import { Template } from '../../../models/Template.js';
import { notifyResponsibleMembers } from '../../core/notifications/notifications.js';
import { createActivity } from '../../core/timeline/activities.js';
import { withholdFormMail } from '../../mail/outgoing/formMail.js';
import { sendTemplateEmail } from '../../mail/templates/templateEmails.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { normalizeTags, truncateName } from '../../core/records/normalization.js';
import { getRecord } from '../../core/records/recordStore.js';
import { findAssignableMember } from '../../core/workspaces/memberLookup.js';
import { enrollPerson } from '../sequences/enrollments.js';
import { findConsentSkipReason } from './emailConsent.js';
import { buildEmailOutcome, WORKFLOW_EMAIL_PRECONDITION } from './emailSteps.js';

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
  const skipReason = findConsentSkipReason(context, record);
  if (skipReason) {
    return { skipReason };
  }
  return sendTemplateEmail(context, { type: entity.parentType, record }, template, {
    name: WORKFLOW_EMAIL_PRECONDITION.name,
    workflowId: context.actor.causeId,
    templateId,
    formMailState: context.formMailState,
  });
}

/** The owner is notified in place of a member who cannot read the record. */
async function sendNotification(context, { entity, record }, { memberId, body }) {
  const recipients = {
    memberIds: [memberId, record[entity.ownerField]],
    permission: `${entity.name}.assign`,
  };
  await notifyResponsibleMembers(context, recipients, {
    kind: 'workflow_alert',
    title: truncateName([entity.getTitle(record), body].filter(Boolean).join(': ')),
    parentType: entity.parentType,
    parentId: record.id,
  });
}

/** Enrolls a lead, or the contact of an opportunity or a ticket. */
async function enrollInSequence(context, { entity, record }, { sequenceId }) {
  if (context.isAutomatedMail || record.isAutomated) {
    return { skipReason: 'automated_mail' };
  }
  if (await withholdFormMail(context)) {
    return { skipReason: 'form_mail_limit' };
  }

  const contact =
    record.contactId && (await getRecord(context, Contact, record.contactId, { lock: true }));
  const parent = contact
    ? { type: 'contact', record: contact }
    : { type: entity.parentType, record };
  const { refusal } = await enrollPerson(context, parent, { sequenceId });
  return { skipReason: refusal };
}

const EXECUTE_FUNCTION_BY_ACTION_TYPE = {
  assign: assignRecord,
  add_tag: addTag,
  set_field: setField,
  create_task: createTask,
  send_email: sendEmail,
  notify: sendNotification,
  enroll: enrollInSequence,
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
