import { notifyMember } from '../notifications/notifications.js';
import { findEntity } from '../records/entityRegistry.js';

/** `context.actor` must be the system, because members are not notified of their own actions. */
export function notifyJobAuthor(context, job) {
  const kind = job.appliedCount === job.recordCount ? 'bulk_job_completed' : 'bulk_job_incomplete';
  return notifyMember(context, job.memberId, { kind, title: job.name });
}

/** Sends one notification for all of the records that an ended job assigned. */
export async function notifyNewOwner(context, { action, entity, memberId, appliedCount }) {
  const ownerId = action.values?.ownerId ?? action.values?.assigneeId;
  if (action.type !== 'update' || ownerId === memberId || appliedCount === 0) {
    return;
  }

  const noun = findEntity(entity).nouns[appliedCount === 1 ? 'one' : 'other'];
  await notifyMember(context, ownerId, {
    kind: `${entity}_assigned`,
    title: `${appliedCount.toLocaleString('en-US')} ${noun}`,
  });
}
