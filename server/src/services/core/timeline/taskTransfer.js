import { groupBy } from 'es-toolkit';
import { Activity } from '../../../models/Activity.js';
import { findEntity } from '../records/entityRegistry.js';
import { updateRecords } from '../records/recordStore.js';
import { PLANNED_KINDS } from './activityRules.js';

/**
 * Gives a reassigned record's new owner the former owner's open tasks and meetings on it.
 * @param {import('../events/changeEvents.js').ChangeEvent[]} events
 */
export async function transferOpenTasks(context, events) {
  const { parentType, ownerField } = findEntity(events[0].entity);
  const reassignments = events.filter(
    ({ op, before, after }) => op === 'update' && before[ownerField] !== after[ownerField],
  );
  const reassignmentsByOwners = groupBy(
    reassignments,
    ({ before, after }) => `${before[ownerField]} ${after[ownerField]}`,
  );

  for (const ownerEvents of Object.values(reassignmentsByOwners)) {
    const [{ before, after }] = ownerEvents;
    const condition = {
      parentType,
      parentId: ownerEvents.map((event) => event.after.id),
      kind: PLANNED_KINDS,
      done: false,
      assigneeId: before[ownerField],
    };
    await updateRecords(context, Activity, condition, { assigneeId: after[ownerField] });
  }
}
