import { Activity } from '../../../models/Activity.js';
import { updateRecords } from '../records/recordStore.js';
import { buildParentValues } from './activities.js';
import { PLANNED_KINDS } from './activityRules.js';

/**
 * Moves the owner's open tasks and meetings to a record's successor, and to that successor's owner.
 * @param {import('./activities.js').Parent} parent
 * @param {import('./activities.js').Parent} successor
 */
export async function moveOpenTasks(context, { type, record }, successor) {
  const condition = {
    parentType: type,
    parentId: record.id,
    kind: PLANNED_KINDS,
    done: false,
    assigneeId: record.ownerId,
  };
  const values = { ...buildParentValues(successor), assigneeId: successor.record.ownerId };
  await updateRecords(context, Activity, condition, values);
}
