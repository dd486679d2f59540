import { ForbiddenError, NotFoundError, ValidationError } from '../../../errors.js';
import { Activity } from '../../../models/Activity.js';
import { assertPermission, hasPermission } from '../access/permissions.js';
import { publishEvent } from '../events/domainEvents.js';
import { findEntityByParentType } from '../records/entityRegistry.js';
import { assertNotErased } from '../records/erasedRecords.js';
import {
  deleteRecords,
  findRecordByKey,
  generateRecordId,
  getRecord,
  insertDerivedRecords,
  insertRecord,
  saveRecordChanges,
} from '../records/recordStore.js';
import { findVisibleParent } from '../access/successors.js';
import { replaceActivityFiles } from './activityFiles.js';
import {
  addMeetingEnd,
  assertActivityValid,
  hasReachedPerson,
  PLANNED_KINDS,
} from './activityRules.js';
import { notifyMentionedMembers } from './mentions.js';
import { assertAssigneeCanReadParent, isOwnTask, notifyTaskAssignee } from './tasks.js';

/**
 * @typedef {{ type: string, record: object }} Parent A record and its `parentType`. The record
 *   must be locked or new, so that its owner cannot change before the commit.
 */

/** @returns {Promise<Parent>} The record, or its successor when the actor reads only that. */
export async function lockVisibleParent(context, { parentType, parentId }) {
  const entity = findEntityByParentType(parentType);
  if (!entity?.permissions.update) {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'parentType',
      `parentType must name an editable entity, received "${parentType}"`,
    );
  }

  const parent = await findVisibleParent(context, { parentType, parentId }, { lock: true });
  if (!parent) {
    throw new NotFoundError(`${entity.schemaName} "${parentId}" does not exist or is not visible`);
  }
  return parent;
}

/** @returns {Promise<Parent>} */
export async function lockEditableParent(context, parentReference) {
  const parent = await lockVisibleParent(context, parentReference);
  assertPermission(context, findEntityByParentType(parent.type).permissions.update);
  return parent;
}

/** Call it before locking the activity: a reassignment, merge or deletion locks in that order. */
export async function lockActivityParent(context, activityId) {
  const activity = await findRecordByKey(context, Activity, { id: activityId });
  if (activity) {
    await findVisibleParent(context, activity, { lock: true });
  }
}

/** @param {Parent} parent */
export function buildParentValues({ type, record }) {
  return { parentType: type, parentId: record.id, parentOwnerId: record.ownerId ?? null };
}

function buildActivityValues(context, parent, values) {
  return {
    at: context.editedAt,
    byMemberId: context.actor.member?.id ?? null,
    ...values,
    ...buildParentValues(parent),
  };
}

/** @param {Parent} parent */
export function insertActivity(context, parent, values) {
  return insertRecord(context, Activity, buildActivityValues(context, parent, values));
}

/**
 * Adds a note that the system wrote. `event.type` selects its title and icon in the app, and the
 * other properties of `event` are the title's values.
 * @param {Parent} parent
 */
export function addTimelineEvent(context, parent, { event, body = '' }) {
  return insertActivity(context, parent, { kind: 'note', event, body });
}

/**
 * The bulk form of addTimelineEvent. Each record must be locked or new.
 * @param {{ record: object, event: object, body?: string }[]} events
 */
export function addTimelineEvents(context, parentType, events) {
  const activities = events.map(({ record, event, body = '' }) =>
    buildActivityValues(context, { type: parentType, record }, { kind: 'note', event, body }),
  );
  return insertDerivedRecords(context, Activity, activities);
}

/** Tasks and meetings are shared work. Other entries belong to their author, and events to nobody. */
function assertActivityEditable(context, activity) {
  if (PLANNED_KINDS.includes(activity.kind)) {
    return;
  }
  const isAuthor = activity.byMemberId === context.actor.member?.id;
  const isSystemRecord = activity.event !== null || activity.kind === 'email';
  if (isSystemRecord || !(isAuthor || hasPermission(context, 'settings.manage'))) {
    throw new ForbiddenError('FORBIDDEN', `Activity "${activity.id}" is read-only for this member`);
  }
}

async function addFileValues(context, activity, values) {
  if (!values.attachmentIds) {
    return values;
  }
  const attachments = await replaceActivityFiles(context, activity, values.attachmentIds);
  return { ...values, attachments };
}

export async function createActivity(context, { id = generateRecordId(), ...input }) {
  const assigneeId = PLANNED_KINDS.includes(input.kind) ? context.actor.member?.id : null;
  const values = addMeetingEnd({ id, assigneeId, ...input });
  assertActivityValid(values);
  const parent = await lockEditableParent(context, values);
  assertNotErased(context, findEntityByParentType(parent.type), parent.record);
  if (values.assigneeId) {
    await assertAssigneeCanReadParent(context, values);
  }

  const storedValues = await addFileValues(context, { id, attachments: [] }, values);
  const activity = await insertActivity(context, parent, storedValues);

  await notifyMentionedMembers(context, activity);
  if (activity.kind === 'task') {
    await notifyTaskAssignee(context, activity);
  }
  if (parent.type === 'lead' && hasReachedPerson(activity)) {
    await publishEvent(context, 'lead_contacted', parent.record);
  }
  return activity;
}

/** An assignee can work on a task without the permission to edit its parent. */
export async function updateActivity(context, activity, input) {
  const lockParent = isOwnTask(context, activity) ? lockVisibleParent : lockEditableParent;
  const parent = await lockParent(context, activity);
  const changes = addMeetingEnd(input, activity);
  assertActivityEditable(context, activity);
  assertActivityValid({ ...activity, ...changes });
  if (changes.assigneeId) {
    await assertAssigneeCanReadParent(context, { ...activity, ...changes });
  }

  const storedChanges = await addFileValues(context, activity, changes);
  const savedActivity = await saveRecordChanges(context, Activity, activity, storedChanges);

  await notifyMentionedMembers(context, savedActivity, activity.mentionedMemberIds);
  if (activity.kind === 'task' && changes.assigneeId) {
    await notifyTaskAssignee(context, savedActivity);
  }
  if (parent.type === 'lead' && !hasReachedPerson(activity) && hasReachedPerson(savedActivity)) {
    await publishEvent(context, 'lead_contacted', parent.record);
  }
  if (activity.kind !== 'meeting') {
    return savedActivity;
  }

  await publishEvent(context, 'meeting_updated', {
    parent,
    before: activity,
    after: savedActivity,
  });
  // A listener can change the meeting's invitation.
  return getRecord(context, Activity, activity.id);
}

export async function deleteActivity(context, activity) {
  await lockEditableParent(context, activity);
  assertActivityEditable(context, activity);

  await deleteRecords(context, Activity, { id: activity.id });
}
