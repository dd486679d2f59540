import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { buildMemberContext, getActingMember } from '../../core/access/actors.js';
import { addTimelineEvents } from '../../core/timeline/activities.js';
import { addFieldEdits } from '../../core/records/fieldEdits.js';
import { findRecords, updateRecordBatch } from '../../core/records/recordStore.js';
import { takeRowBatch } from '../../core/records/rowBatches.js';
import { BULK_BATCH_SIZE, runInTransaction } from '../../core/records/transactions.js';
import { buildOpenRecordCondition } from './openRecords.js';

/** Where visibility follows the owner, a trigger also rewrites each record's activities. */
async function selectBatchIds(context, { model, permissions }, condition) {
  const activityCountSql = `(
    SELECT count(*)::integer FROM activities
    WHERE workspace_id = "${model.name}".workspace_id AND parent_id = "${model.name}".id
  )`;
  const rows = await findRecords(context, model, condition, {
    attributes: ['id', [literal(permissions.readAll ? activityCountSql : '0'), 'activityCount']],
    limit: BULK_BATCH_SIZE,
  });
  return takeRowBatch(rows, (row) => 1 + row.activityCount).map((row) => row.id);
}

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
}

async function assignRecords(context, entity, condition, owner) {
  let ids = await selectBatchIds(context, entity, condition);
  while (ids.length > 0) {
    const batchCondition = { [Op.and]: [condition, { id: ids }] };
    await runInTransaction(context, (batchContext) =>
      assignBatch(batchContext, entity, batchCondition, owner),
    );
    await context.yieldIfDue();
    ids = await selectBatchIds(context, entity, condition);
  }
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
