import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { buildMemberContext, getActingMember } from '../../core/access/actors.js';
import { addTimelineEvents } from '../../core/timeline/activities.js';
import { addFieldEdits } from '../../core/records/fieldEdits.js';
import { updateRecordBatch } from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE, runInTransaction } from '../../core/records/transactions.js';
import { buildOpenRecordCondition } from './openRecords.js';

/** Returns the number of records assigned. */
async function assignBatch(context, entity, condition, owner) {
  const changes = { [entity.ownerField]: owner?.id ?? null };
  const fieldEditsJson = JSON.stringify(addFieldEdits(context, {}, changes));
  const values = {
    ...changes,
    fieldEdits: literal(`field_edits || ${sequelize.escape(fieldEditsJson)}`),
    updatedAt: context.editedAt,
  };
  const records = await updateRecordBatch(context, entity.model, condition, values);

  if (entity.buildAssignmentEvent) {
    const event = entity.buildAssignmentEvent({ owner });
    const events = records.map((record) => ({ record, event }));
    await addTimelineEvents(context, entity.parentType, events);
  }
  return records.length;
}

async function assignRecords(context, entity, condition, owner) {
  let assignedCount;
  do {
    assignedCount = await runInTransaction(context, (batchContext) =>
      assignBatch(batchContext, entity, condition, owner),
    );
    if (assignedCount > 0) {
      await context.yieldIfDue();
    }
  } while (assignedCount === BULK_BATCH_SIZE);
}

/** Moves the member's open records of `entity`. A null `targetMember` unassigns them. */
export async function reassignEntity(context, entity, member, targetMember) {
  const openCondition = buildOpenRecordCondition(entity, member);

  if (!targetMember || !entity.buildVisibilityCondition) {
    await assignRecords(context, entity, openCondition, targetMember);
    return;
  }

  const visibleCondition = entity.buildVisibilityCondition(
    buildMemberContext(context, targetMember),
  );
  await assignRecords(
    context,
    entity,
    { [Op.and]: [openCondition, visibleCondition] },
    targetMember,
  );

  // Tasks on records that the target may not read go to the admin who made the request.
  const requestingMember = getActingMember(context);
  if (requestingMember.id !== member.id) {
    await assignRecords(context, entity, openCondition, requestingMember);
  }
}
