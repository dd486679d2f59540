import { ForbiddenError, NotFoundError, ValidationError } from '../../../errors.js';
import { Activity } from '../../../models/Activity.js';
import { assertPermission, hasPermission } from '../access/permissions.js';
import { publishEvent } from '../events/domainEvents.js';
import { findEntityByParentType } from '../records/entityRegistry.js';
import {
  deleteRecords,
  insertDerivedRecords,
  insertRecord,
  saveRecordChanges,
} from '../records/recordStore.js';
import { findVisibleParent } from '../access/successors.js';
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

function assertBodyPresent({ kind, body = '' }) {
  if (kind !== 'call' && body.trim() === '') {
    throw new ValidationError('BODY_REQUIRED', 'body', `body must not be blank for kind "${kind}"`);
  }
}

/** Tasks are shared work. Other entries belong to their author, and events to nobody. */
function assertActivityEditable(context, activity) {
  if (activity.kind === 'task') {
    return;
  }
  const isAuthor = activity.byMemberId === context.actor.member?.id;
  const isSystemRecord = activity.event !== null || activity.kind === 'email';
  if (isSystemRecord || !(isAuthor || hasPermission(context, 'settings.manage'))) {
    throw new ForbiddenError('FORBIDDEN', `Activity "${activity.id}" is read-only for this member`);
  }
}

export async function createActivity(context, input) {
  const isTask = input.kind === 'task';
  const values = { assigneeId: isTask ? context.actor.member?.id : null, ...input };
  assertBodyPresent(values);
  const parent = await lockEditableParent(context, values);
  if (values.assigneeId) {
    await assertAssigneeCanReadParent(context, values);
  }

  const activity = await insertActivity(context, parent, values);

  if (isTask) {
    await notifyTaskAssignee(context, activity);
  }
  if (parent.type === 'lead' && activity.kind === 'call') {
    await publishEvent(context, 'lead_contacted', parent.record);
  }
  return activity;
}

/** An assignee can work on a task without the permission to edit its parent. */
export async function updateActivity(context, activity, changes) {
  const lockParent = isOwnTask(context, activity) ? lockVisibleParent : lockEditableParent;
  await lockParent(context, activity);
  assertActivityEditable(context, activity);
  assertBodyPresent({ ...activity, ...changes });
  if (changes.assigneeId) {
    await assertAssigneeCanReadParent(context, { ...activity, ...changes });
  }

  const savedActivity = await saveRecordChanges(context, Activity, activity, changes);

  if (activity.kind === 'task' && changes.assigneeId) {
    await notifyTaskAssignee(context, savedActivity);
  }
  return savedActivity;
}

export async function deleteActivity(context, activity) {
  await lockEditableParent(context, activity);
  assertActivityEditable(context, activity);

  await deleteRecords(context, Activity, { id: activity.id });
}
