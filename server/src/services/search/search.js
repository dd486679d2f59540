import { hasPermission } from '../access/permissions.js';
import { findEntity } from '../records/entityRegistry.js';
import { listRecords } from '../records/visibleRecords.js';

const SEARCHABLE_ENTITY_NAMES = ['leads', 'contacts', 'opportunities', 'tickets'];

async function searchEntity(context, entity, searchText, limit) {
  if (searchText.trim() === '' || !hasPermission(context, entity.permissions.read)) {
    return [];
  }
  const { data } = await listRecords(context, entity, { q: searchText, limit });
  return data;
}

/** Returns up to `limit` visible records for each entity name. */
export async function searchRecords(context, { q: searchText = '', limit }) {
  const entries = await Promise.all(
    SEARCHABLE_ENTITY_NAMES.map(async (entityName) => [
      entityName,
      await searchEntity(context, findEntity(entityName), searchText, limit),
    ]),
  );
  return Object.fromEntries(entries);
}
