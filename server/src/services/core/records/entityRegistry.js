/**
 * Connects a record type to the list, pull and outbox routes. Business rules stay in the
 * service functions that `operations` names.
 * @typedef {object} Entity
 * @property {string} name The path segment and the outbox `entity`, such as "scoring-rules".
 * @property {string} schemaName The OpenAPI schema that lists the fields sent to clients.
 *   Outbox payloads must match `${schemaName}Create` or `${schemaName}Update`; a delete must
 *   match `${schemaName}Delete` where that schema exists.
 * @property {object} [model] Absent for a command, which has `result` instead.
 * @property {{ entityName: string, idField: string }} [result] The record that a command returns.
 * @property {string[]} [newIdFields] A command's fields that give a new record its id.
 * @property {string} [parentType] The `parentType` of its activities and conflict notes.
 * @property {{ one: string, other: string }} [nouns] How a bulk job's notification counts its records.
 * @property {(record: object) => string} [getTitle] The name by which users know a record.
 * @property {import('./references.js').Reference[]} [references] Its fields that hold record ids.
 * @property {{ model: object, references: import('./references.js').Reference[] }[]} [internalTables]
 *   Tables that support the entity and are not synced, such as a campaign's recipients.
 * @property {import('./dependents.js').DependentDeclaration} [dependent] Its records rely on
 *   settings, such as fields, stages, templates and members.
 * @property {object} [availableCondition] The values that a record has while dependents can use it.
 * @property {{ field: string, entity: string }[]} [payloadReferences] Ids in an outbox payload
 *   that are not stored fields. A command's first one is the record that it is about.
 * @property {string[]} [untrackedFields] Fields that cause no change event and stay out of the
 *   history, such as scores and counters.
 * @property {boolean} [isDerived] The server derives its records, so they cause no change events.
 * @property {(record: object) => boolean} [isDerivedRecord] The same for some of its records.
 * @property {string[]} [decimalFields] Decimal strings, which are compared by value.
 * @property {string[]} [setFields] Arrays without repeats, which a merge and concurrent edits combine.
 * @property {Record<string, string>} [keyByObjectSetField] Arrays of objects that concurrent edits
 *   combine, each with the property that identifies an element.
 * @property {string[]} [lifecycleFields] Fields, such as a status, that an edit of a merged
 *   duplicate never changes on the survivor.
 * @property {(context: object, record: object, changes: object) => object} [getImpliedValues] The
 *   values that `changes` set as well, such as a won deal's close date. They take part in conflicts.
 *   `operations.update` applies those that its changes do not state.
 * @property {string} [duplicateErrorCode] The error with which `operations.create`, before any
 *   write, names an existing record that an outbox item can join.
 * @property {string[]} [optionalTextFields] Text fields that store blank text as null.
 * @property {(context: object, record: object) => Promise<object>} [getConflictParent] Returns
 *   the parent that takes the conflict notes of an entity without a `parentType`.
 * @property {(context: object, id: string) => Promise<void>} [lockParent] Runs before the record is
 *   locked, for an entity whose update or deletion also locks the record's parent.
 * @property {object} permissions Permission names for `read`, `readAll`, `create`, `update` and
 *   `delete`. `updateByField` replaces `update` for the fields that it names.
 * @property {string} [ownerField] The member id that `readAll` and the working set refer to.
 * @property {object} [openCondition] Selects records that still need their owner's work. An empty
 *   condition selects all of them.
 * @property {(assignment: { owner: object | null }) => object} [buildAssignmentEvent] Returns the
 *   timeline event that a bulk reassignment adds to each record.
 * @property {(context: object) => object} [buildVisibilityCondition] Replaces the `readAll` rule.
 * @property {boolean} [isPrivate] That condition admits at most the member in the owner column
 *   of `enable_sync`, so no other member is told of a change.
 * @property {(context: object, ids: string[]) => Promise<{ id: string, ownerId: string }[]>} [listOwners]
 *   Lists the members to whom a record looks different than to the rest of their role, where the
 *   change feed has no `reader_ids`. It is required when derived fields depend on the reader.
 * @property {(systemContext: object, records: object[]) => Function | Promise<Function>} [createRecordReader]
 *   Returns `readRecord(context, record)`: one of `records` with its derived fields for an actor
 *   with the `read` permission, or null if it is hidden. A realtime batch then loads an entity with
 *   `buildVisibilityCondition` or `listOwners` once, and otherwise for each audience.
 * @property {boolean} [canBecomeHidden] An edit other than a reassignment can hide a record, so a
 *   pull lists the id of every changed record that is hidden as removed.
 * @property {(filters: object, context: object) => { where: object, sort?: object }} [buildListQuery]
 *   By default each filter matches the field of its name, and the newest record is first.
 * @property {(context: object, filters: object) => Promise<number | undefined>} [countRecords]
 * @property {(context: object, records: object[]) => Promise<object[]>} [addDerivedFields]
 * @property {boolean} [isSearchable] `GET /search` lists it, with the filter `q`.
 * @property {Record<string, (record: object, lookups: object) => unknown>} [exportColumns] The
 *   cell of each CSV header, in column order. `lookups` has `workspace`, and `getTitle(id)` and
 *   `findRecord(id)` for the ids in `references`, and `findSuppressionReason(person)`.
 * @property {{ filterName: string, entities: string[], buildParentIdsSql: (context: object, id: string) => string }} [timeline]
 *   A filter of `GET /activities` that includes the activities of a record's related records.
 *   The app finds those, and their source leads, among the cached records of `entities`.
 * @property {object} [erasedValues] For a person: what an erasure leaves in their personal fields.
 * @property {TrashDeclaration} [trash] Set when `operations.delete` calls moveToTrash.
 * @property {object} [operations] `create(context, values)`, `update(context, record, changes)`
 *   and `delete(context, record, payload)`. `record` is locked; create and update return it.
 *
 * @typedef {object} TrashDeclaration
 * @property {string} permission Lifts the restriction to an actor's own deletions.
 * @property {string[]} [uniqueFields] Fields whose values a newer record can have taken.
 * @property {(context: object, value: string) => Promise<object | null>} [findDuplicate] Returns
 *   the record that has such a value.
 * @property {string} [mergeCommand] The command that merges a restored record into that one.
 * @property {(context: object, record: object) => Promise<object>} [getDerivedValues] The values
 *   that a restore calculates again, such as a score.
 */

let entitiesByName = new Map();
let recordEntities = [];

export function registerEntities(entities) {
  entitiesByName = new Map(entities.map((entity) => [entity.name, entity]));
  recordEntities = entities.filter((entity) => entity.model);
}

/** @returns {Entity | undefined} */
export function findEntity(entityName) {
  return entitiesByName.get(entityName);
}

/** Returns the entity of the record that an operation returns, which for a command is another. */
export function getResultEntity(entity) {
  return entity.result ? findEntity(entity.result.entityName) : entity;
}

/** Lists the entities that have a table, which excludes commands. */
export function listRecordEntities() {
  return [...recordEntities];
}

/** Lists the fields of a create that `POST /{entity}` generates when the request has none. */
export function listNewIdFields(entity) {
  return entity.model ? ['id'] : (entity.newIdFields ?? []);
}

export function findEntityByParentType(parentType) {
  return recordEntities.find((entity) => entity.parentType === parentType);
}

/** @returns {Entity | undefined} Undefined for the model of an internal table. */
export function findEntityByModel(model) {
  return recordEntities.find((entity) => entity.model === model);
}
