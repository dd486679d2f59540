import { memoize } from 'es-toolkit';
import { DataTypes, literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { matchesSchema } from './contractSchemas.js';
import { findEntity, listRecordEntities } from './entityRegistry.js';

/**
 * A field that holds the id of another record, or an array of such ids.
 * @typedef {object} Reference
 * @property {string} field
 * @property {string} [key] For a JSON field: the property that holds the id, in the object or in
 *   each element of the array.
 * @property {string} [entity] The name of the referenced entity.
 * @property {string} [typeField] Replaces `entity` in a polymorphic reference: the field that holds
 *   the referenced entity's `typeProperty`.
 * @property {'parentType' | 'name'} [typeProperty] By default "parentType", which only an entity
 *   with a timeline has.
 * @property {'cascade' | 'setNull' | 'restrict' | 'keep'} onDelete What a deletion of the
 *   referenced record does: it deletes this row, clears the field, is refused, or leaves the id.
 * @property {string} [uniqueWith] A field that is unique together with `field`. A merge does not
 *   move a row when the survivor has one with the same value.
 * @property {boolean} [movesFirst] A merge moves these rows in its first batch, because jobs act
 *   on them while later batches are pending.
 * @property {boolean} [inheritsHistory] This record is the referenced record's successor: whoever
 *   reads it also reads the referenced record's activities.
 */

const listEntityReferences = memoize((entity) =>
  [entity, ...(entity.internalTables ?? [])].flatMap(({ model, references = [] }) =>
    references.map((reference) => ({ ...reference, model })),
  ),
);

/** @returns {(Reference & { model: object })[]} Those of entities and of their internal tables. */
export function listReferences() {
  return listRecordEntities().flatMap((entity) => listEntityReferences(entity));
}

/** Returns the value of a polymorphic reference's `typeField` that stands for `entity`. */
export function getTypeValue({ typeProperty = 'parentType' }, entity) {
  return entity[typeProperty];
}

/** Returns the entity whose id `row` holds in `reference.field`. */
export function findReferencedEntity(reference, row) {
  const { entity: entityName, typeField } = reference;
  return typeField
    ? listRecordEntities().find((entity) => getTypeValue(reference, entity) === row[typeField])
    : findEntity(entityName);
}

/** @returns {(Reference & { model: object })[]} The references that can hold an id of `entity`. */
export function listReferencesTo(entity) {
  return listReferences().filter((reference) =>
    reference.typeField
      ? Boolean(getTypeValue(reference, entity))
      : reference.entity === entity.name,
  );
}

/** True when a deletion of the referenced record deletes the row or clears its field. */
export function hasDeleteRule({ onDelete }) {
  return onDelete === 'cascade' || onDelete === 'setNull';
}

/** Lists the references that refuse the deletion of a record of `entity`. */
export function listRestrictingReferences(entity) {
  return listReferencesTo(entity).filter(({ onDelete }) => onDelete === 'restrict');
}

/** Lists each entity that has references with `inheritsHistory`, and the entity that they name. */
export function listSuccessions() {
  return listRecordEntities().flatMap((successorEntity) => {
    const references = successorEntity.references?.filter(({ inheritsHistory }) => inheritsHistory);
    return references?.length > 0
      ? { successorEntity, predecessorEntity: findEntity(references[0].entity), references }
      : [];
  });
}

export function getColumnName(model, field) {
  return model.getAttributes()[field].field;
}

/** Matches the rows of `reference.model` that refer to one of the `ids` of `entity`. */
export function buildReferenceCondition(reference, entity, ids) {
  const { model, field, key, typeField } = reference;
  if (key) {
    // A JSON path applies a key to each element of an array.
    return literal(
      `jsonb_path_query_array("${getColumnName(model, field)}", ${sequelize.escape(`$.${key}`)})
       ?| ARRAY[${ids.map((id) => sequelize.escape(id))}]::text[]`,
    );
  }
  if (model.getAttributes()[field].type instanceof DataTypes.ARRAY) {
    return { [field]: { [Op.overlap]: ids } };
  }
  return typeField
    ? { [typeField]: getTypeValue(reference, entity), [field]: ids }
    : { [field]: ids };
}

/** Lists the ids in `value`, which is a value of `reference.field`. */
export function listReferencedIds({ key }, value) {
  return [value]
    .flat()
    .map((element) => (key ? element?.[key] : element))
    .filter((id) => matchesSchema('Id', id));
}

/** Returns `value`, which is a value of `reference.field`, with `replaceId` applied to its ids. */
export function replaceReferencedIds(reference, value, replaceId) {
  if (Array.isArray(value)) {
    return value.map((element) => replaceReferencedIds(reference, element, replaceId));
  }

  const [id] = listReferencedIds(reference, value);
  if (!id) {
    return value;
  }
  return reference.key ? { ...value, [reference.key]: replaceId(id) } : replaceId(id);
}
