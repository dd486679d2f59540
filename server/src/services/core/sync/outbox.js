import { omit } from 'es-toolkit';
import { logger } from '../../../config/logger.js';
import {
  ConflictError,
  isTransientDatabaseError,
  toApiError,
  ValidationError,
} from '../../../errors.js';
import { assertMatchesSchema, hasSchema } from '../records/contractSchemas.js';
import { findEntity, getResultEntity } from '../records/entityRegistry.js';
import { runInTransaction } from '../records/transactions.js';
import { findVisibleRecords, serializeRecord } from '../access/visibleRecords.js';
import { isRecordDeleted } from './changeFeed.js';
import { calculateEditTime } from './editTimes.js';
import { applyOperation } from './outboxOperations.js';
import { claimReceipt, markReceiptConflicted } from './outboxReceipts.js';
import { resolveAliases } from './recordAliases.js';

const SCHEMA_SUFFIX_BY_OP = {
  create: 'Create',
  update: 'Update',
  delete: 'Delete',
  restore: 'Restore',
};

/** Validates the item and returns its entity. */
function validateItem(item) {
  assertMatchesSchema('OutboxItem', item);

  const entity = findEntity(item.entity);
  const isSupported = item.op === 'restore' ? entity?.trash : entity?.operations?.[item.op];
  if (!isSupported) {
    throw new ValidationError(
      'UNSUPPORTED_OPERATION',
      'op',
      `Entity "${item.entity}" does not support op "${item.op}"`,
    );
  }

  const schemaName = entity.schemaName + SCHEMA_SUFFIX_BY_OP[item.op];
  assertMatchesSchema(hasSchema(schemaName) ? schemaName : 'RecordReference', item.payload);
  return entity;
}

export async function resolveItemIds(context, entity, item) {
  // A merge deletes its duplicate; a later deletion of that id must not reach the survivor.
  const isRepeatedDeletion =
    item.op === 'delete' && (await isRecordDeleted(context, entity, item.payload.id));
  return isRepeatedDeletion ? item : resolveAliases(context, entity, item);
}

async function applyItemOnce(context, entity, item) {
  const resultEntity = getResultEntity(entity);
  const previousReceipt = await claimReceipt(context, item.id);
  const resolvedItem = await resolveItemIds(context, entity, item);

  let outcome;
  if (previousReceipt) {
    const id = resolvedItem.payload[entity.result?.idField ?? 'id'];
    const [record] = await findVisibleRecords(context, resultEntity, { id });
    outcome = { status: previousReceipt.status, record };
  } else {
    outcome = await applyOperation(context, entity, resolvedItem);
    if (outcome.status === 'conflict') {
      await markReceiptConflicted(context, item.id);
    }
  }

  const record = outcome.record
    ? await serializeRecord(context, resultEntity, outcome.record)
    : null;
  return { id: item.id, status: outcome.status, record };
}

/**
 * Returns the `error` of a rejected item. Rethrows a transient database failure, so that the
 * request fails and the client sends the item again, in order.
 */
function describeRejection(error) {
  const apiError = toApiError(error);
  if (apiError) {
    const { status, code, message, details } = apiError;
    return { status, code, message, details };
  }
  if (isTransientDatabaseError(error)) {
    throw error;
  }

  // A defect repeats on every attempt, so failing the request would block the outbox permanently.
  logger.error({ err: error }, 'Outbox item failed');
  return { status: 500, code: 'INTERNAL_ERROR', message: 'Unexpected server error', details: [] };
}

async function processItem(context, item, requestTimes) {
  try {
    const entity = validateItem(item);
    const editedAt = calculateEditTime(item, requestTimes);
    return await runInTransaction({ ...context, editedAt }, (transactionContext) =>
      applyItemOnce(transactionContext, entity, item),
    );
  } catch (error) {
    return { id: item.id, status: 'rejected', error: describeRejection(error) };
  }
}

/** Returns the ids that the items' payloads refer to. */
function collectReferencedIds(items) {
  return new Set(items.flatMap(({ payload }) => Object.values(omit({ ...payload }, ['id']))));
}

/** Applies the items in order, each in its own transaction, and returns one result for each. */
export async function processOutbox(context, { workspaceId, sentAt, items }) {
  if (workspaceId !== context.workspaceId) {
    throw new ConflictError(
      'WORKSPACE_MISMATCH',
      `workspaceId must be the token's "${context.workspaceId}", received "${workspaceId}"`,
    );
  }

  const requestTimes = { sentAt, receivedAt: Date.now() };
  const referencedIds = collectReferencedIds(items);
  const results = [];
  for (const item of items) {
    const joinsDuplicate = referencedIds.has(item.payload?.id);
    results.push(await processItem(context, { joinsDuplicate, ...item }, requestTimes));
  }
  return results;
}
