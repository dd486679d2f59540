import { serializeRecord } from '../access/visibleRecords.js';
import { getResultEntity, listNewIdFields } from '../records/entityRegistry.js';
import { generateRecordId } from '../records/recordStore.js';
import { runInTransaction } from '../records/transactions.js';
import { resolveItemIds } from './outbox.js';
import { applyOperation } from './outboxOperations.js';

// The outbox operations, for a caller that is online: an edit's time is the request's, and it has no
// base values. The contract check has validated the values.

/** Returns the serialized record, or null when the operation leaves none. */
function applyDirectWrite(requestContext, entity, op, payload) {
  const resultEntity = getResultEntity(entity);

  return runInTransaction(requestContext, async (context) => {
    const item = await resolveItemIds(context, entity, { op, payload });
    const { record } = await applyOperation(context, entity, item);
    return record ? serializeRecord(context, resultEntity, record) : null;
  });
}

export function createRecord(context, entity, values) {
  const newIds = listNewIdFields(entity).map((field) => [field, generateRecordId()]);
  return applyDirectWrite(context, entity, 'create', { ...Object.fromEntries(newIds), ...values });
}

export function updateRecord(context, entity, id, changes) {
  return applyDirectWrite(context, entity, 'update', { ...changes, id });
}

/** @param {object} options The fields of the entity's Delete schema, such as `destinationStageId`. */
export function deleteRecord(context, entity, id, options) {
  return applyDirectWrite(context, entity, 'delete', { ...options, id });
}
