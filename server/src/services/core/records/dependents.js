import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { findEntity, listRecordEntities } from './entityRegistry.js';
import { findRecords } from './recordStore.js';
import { getColumnName } from './references.js';

/**
 * A dependent relies on the records in its "keep" references and on the custom fields that it
 * names. The app lists it before one of those is deleted, deactivated or renamed.
 * @typedef {object} DependentDeclaration
 * @property {Record<string, unknown[]>} [condition] The values with which a record still relies on
 *   them, such as the states of an unsent campaign.
 * @property {string[]} [fields] Its other references that it relies on.
 * @property {CustomFieldClause[]} [customFieldClauses]
 * @property {string[]} [linkFields] Fields whose text can hold the URL of a landing page.
 * @property {Record<string, (context: object, dependent: object, lostRecord: object) => Promise<unknown>>} [lossHandlers]
 *   By entity name. Called for each locked dependent of a record that is deleted, or that stops
 *   meeting its entity's `availableCondition`.
 * @property {(context: object, dependent: object) => Promise<unknown>} [handleOptionLoss] Called for
 *   each locked dependent that names an option that is removed from its custom field.
 *
 * Locates the objects that name a custom field, and can name its options.
 * @typedef {object} CustomFieldClause
 * @property {string} [path] Such as "segment.conditions". By default, the record itself.
 * @property {string} [fieldKey] The key of "customFields.<id>". By default "field".
 * @property {string} [optionKey] The key of the option or options. By default "value".
 */

/** Lists the fields of a dependent that can hold the id of a record that it relies on. */
export function listDependencyFields({ references = [], dependent, ownerField }) {
  const referenceFields = references
    .filter(({ field, onDelete }) => onDelete === 'keep' && field !== ownerField)
    .map(({ field }) => field);
  const clauseFields = (dependent.customFieldClauses ?? []).map(
    ({ path, fieldKey = 'field' }) => path?.split('.')[0] ?? fieldKey,
  );
  return [...new Set([...referenceFields, ...(dependent.fields ?? []), ...clauseFields])];
}

/** Returns the locked records of `entity` that rely on the record with `id`. */
export function lockDependents(context, entity, id) {
  const { model, dependent } = entity;
  const idConditions = listDependencyFields(entity).map((field) =>
    literal(`strpos(lower("${getColumnName(model, field)}"::text), ${sequelize.escape(id)}) > 0`),
  );
  const where = { ...dependent.condition, [Op.or]: idConditions };
  return findRecords(context, model, where, { order: ['id'], lock: true });
}

function isLoss({ availableCondition = {} }, { op, before, after }) {
  const isAvailable = (record) =>
    Object.entries(availableCondition).every(([field, value]) => record[field] === value);

  return op === 'delete' || (op === 'update' && isAvailable(before) && !isAvailable(after));
}

/** The change listener that calls the dependents' `lossHandlers`. */
export async function applyLossHandlers(context, events) {
  const changedEntity = findEntity(events[0].entity);

  for (const entity of listRecordEntities()) {
    const handleLoss = entity.dependent?.lossHandlers?.[changedEntity.name];
    if (!handleLoss) {
      continue;
    }
    for (const { before: lostRecord } of events.filter((event) => isLoss(changedEntity, event))) {
      for (const dependent of await lockDependents(context, entity, lostRecord.id)) {
        await handleLoss(context, dependent, lostRecord);
      }
    }
  }
}
