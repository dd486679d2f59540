import { Activity } from '../../../models/Activity.js';
import { Attachment } from '../../../models/Attachment.js';
import { findSuccessor } from '../access/successors.js';
import { buildSystemContext } from '../access/actors.js';
import { findEntityByParentType } from '../records/entityRegistry.js';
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

/**
 * Precedes a record's deletion: its activities and files move to its successor, if it has one, also
 * when the actor may not read that successor.
 * @param {import('./activities.js').Parent} parent
 */
export async function moveHistoryToSuccessor(context, { type: parentType, record }) {
  const parentId = record.id;
  const systemContext = buildSystemContext(context, 'maintenance');
  const successor = await findSuccessor(systemContext, { parentType, parentId }, { lock: true });
  if (!successor) {
    return;
  }

  await updateRecords(context, Activity, { parentType, parentId }, buildParentValues(successor));
  await updateRecords(
    context,
    Attachment,
    { parentId },
    { parentEntity: findEntityByParentType(successor.type).name, parentId: successor.record.id },
  );
}
