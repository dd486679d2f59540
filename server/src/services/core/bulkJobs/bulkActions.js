import { pick } from 'es-toolkit';
import { NIL as NIL_UUID } from 'uuid';
import { ValidationError } from '../../../errors.js';
import { assertPermission } from '../access/permissions.js';
import { assertMatchesSchema } from '../records/contractSchemas.js';
import { normalizeTags, toComparableText } from '../records/normalization.js';
import { pickChangedValues } from '../records/recordStore.js';
import { applyOperation, assertUpdatePermissions } from '../sync/outboxOperations.js';

/**
 * What a bulk job can do to each record. A manifest lists these as `bulkActions`, and an OpenAPI
 * file lists the `type` under BulkActionType.
 * @typedef {object} BulkAction
 * @property {string} type
 * @property {string[]} [entityNames] By default it applies to every ListEntity.
 * @property {(context: object, entity: object, values: object) => unknown} validateRequest Throws
 *   before the job starts, for a missing permission or invalid `values`.
 * @property {(context: object, entity: object, record: object, values: object) => Promise<unknown>} applyAction
 *   `record` is locked and visible to the member. An API error skips the record, with its code.
 */

let actionsByType = new Map();

export function registerBulkActions(actions) {
  actionsByType = new Map(actions.map((action) => [action.type, action]));
}

/** @returns {BulkAction} */
export function getBulkAction(entity, type) {
  const action = actionsByType.get(type);
  if (action.entityNames && !action.entityNames.includes(entity.name)) {
    throw new ValidationError(
      'UNSUPPORTED_OPERATION',
      'action.type',
      `Entity "${entity.name}" does not support action.type "${type}"`,
    );
  }
  return action;
}

/** Applies `values` as an outbox update would, so the entity's own rules and events apply. */
export async function applyRecordUpdate(context, entity, record, values) {
  const changes = pickChangedValues(record, values);
  if (Object.keys(changes).length === 0) {
    return;
  }

  const payload = { ...changes, id: record.id };
  assertMatchesSchema(`${entity.schemaName}Update`, payload);
  const baseValues = pick(record, Object.keys(changes));
  await applyOperation(context, entity, { op: 'update', payload, baseValues });
}

export function validateUpdate(context, entity, values) {
  assertUpdatePermissions(context, entity, Object.keys(values));
  assertMatchesSchema(`${entity.schemaName}Update`, { ...values, id: NIL_UUID });
}

function validateTagChange(context, entity, { tags = null }) {
  validateUpdate(context, entity, { tags });
}

function addTags(context, entity, record, { tags }) {
  return applyRecordUpdate(context, entity, record, {
    tags: normalizeTags([...record.tags, ...tags]),
  });
}

function removeTags(context, entity, record, { tags }) {
  const removedTags = tags.map(toComparableText);
  return applyRecordUpdate(context, entity, record, {
    tags: record.tags.filter((tag) => !removedTags.includes(toComparableText(tag))),
  });
}

function validateDeletion(context, entity) {
  assertPermission(context, entity.permissions.delete);
}

function deleteRecord(context, entity, { id }) {
  return applyOperation(context, entity, { op: 'delete', payload: { id } });
}

/** @type {BulkAction[]} */
export const RECORD_BULK_ACTIONS = [
  { type: 'update', validateRequest: validateUpdate, applyAction: applyRecordUpdate },
  { type: 'add_tags', validateRequest: validateTagChange, applyAction: addTags },
  { type: 'remove_tags', validateRequest: validateTagChange, applyAction: removeTags },
  { type: 'delete', validateRequest: validateDeletion, applyAction: deleteRecord },
];
