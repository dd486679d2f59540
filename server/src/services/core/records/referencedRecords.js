import { findRecordsByIds } from './recordStore.js';
import { findReferencedEntity, listReferencedIds } from './references.js';

/** @returns {Map<object, Set<string>>} The ids that `records` hold, by referenced entity. */
function groupIdsByEntity(references, records) {
  const idsByEntity = new Map();
  for (const reference of references) {
    for (const record of records) {
      const entity = findReferencedEntity(reference, record);
      for (const id of listReferencedIds(reference, record[reference.field])) {
        idsByEntity.set(entity, (idsByEntity.get(entity) ?? new Set()).add(id));
      }
    }
  }
  return idsByEntity;
}

/**
 * Loads what `records` refer to, whatever the actor may read. A deleted record has no entry.
 * @param {import('./references.js').Reference[]} references
 * @param {Map} [loadedEntries] An earlier result, whose records are not read again.
 * @returns {Promise<Map<string, { record: object, title: string | null }>>} The entries by id.
 */
export async function loadReferencedRecords(
  context,
  references,
  records,
  loadedEntries = new Map(),
) {
  const entriesById = new Map();

  for (const [entity, ids] of groupIdsByEntity(references, records)) {
    const loadedRecords = [...ids].flatMap((id) => loadedEntries.get(id)?.record ?? []);
    const missingIds = [...ids].filter((id) => !loadedEntries.has(id));
    const fetchedRecords = await findRecordsByIds(context, entity.model, missingIds);

    for (const record of [...loadedRecords, ...fetchedRecords]) {
      entriesById.set(record.id, { record, title: entity.getTitle?.(record) ?? null });
    }
  }
  return entriesById;
}
