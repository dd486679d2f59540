import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { buildMemberContext } from '../../core/access/actors.js';
import { addTimelineEvents } from '../../core/timeline/activities.js';
import { stampFieldEdits } from '../../core/records/fieldEdits.js';
import { findRecords, updateRecords } from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE, runInTransaction } from '../../core/records/transactions.js';
import { buildOpenRecordCondition } from './openRecords.js';

async function addAssignmentEvents(context, entity, recordIds, owner) {
  const events = recordIds.map((id) => ({
    record: { id, ownerId: owner?.id },
    event: entity.buildAssignmentEvent({ owner }),
  }));
  await addTimelineEvents(context, entity.parentType, events);
}

/** Returns the number of records assigned. */
async function assignBatch(context, entity, condition, owner) {
  const records = await findRecords(context, entity.model, condition, {
    attributes: ['id'],
    limit: BULK_BATCH_SIZE,
    lock: true,
  });
  const recordIds = records.map((record) => record.id);

  const changes = { [entity.ownerField]: owner?.id ?? null };
  const fieldEditsJson = JSON.stringify(stampFieldEdits(context, {}, changes));
  const values = {
    ...changes,
    fieldEdits: literal(`field_edits || ${sequelize.escape(fieldEditsJson)}`),
    updatedAt: context.editedAt,
  };
  await updateRecords(context, entity.model, { id: recordIds }, values);

  if (entity.buildAssignmentEvent) {
    await addAssignmentEvents(context, entity, recordIds, owner);
  }
  return recordIds.length;
}

async function assignRecords(context, entity, condition, owner) {
  let assignedCount;
  do {
    assignedCount = await runInTransaction(context, (batchContext) =>
      assignBatch(batchContext, entity, condition, owner),
    );
  } while (assignedCount === BULK_BATCH_SIZE);
}

/** Moves the member's open records of `entity`. A null `targetMember` unassigns them. */
export async function reassignEntity(context, entity, member, targetMember) {
  const openCondition = buildOpenRecordCondition(entity, member);

  if (targetMember) {
    const targetContext = buildMemberContext(context, targetMember);
    const conditions = [openCondition, entity.buildVisibilityCondition?.(targetContext) ?? {}];
    await assignRecords(context, entity, { [Op.and]: conditions }, targetMember);
  }
  // With a target, only tasks on records that the target may not read remain.
  await assignRecords(context, entity, openCondition, null);
}
