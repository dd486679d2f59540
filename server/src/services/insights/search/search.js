import { hasPermission } from '../../core/access/permissions.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { listRecords } from '../../core/access/visibleRecords.js';

const SEARCHABLE_ENTITY_NAMES = ['leads', 'contacts', 'opportunities', 'tickets'];

// For text that more contacts match, only the newest of them contribute their deals and tickets.
const CONTACT_CANDIDATE_LIMIT = 500;

async function searchEntity(context, entity, searchText, limit) {
  if (searchText.trim() === '' || !hasPermission(context, entity.permissions.read)) {
    return [];
  }
  const searchContext = { ...context, contactCandidateLimit: CONTACT_CANDIDATE_LIMIT };
  const { data } = await listRecords(searchContext, entity, { q: searchText, limit });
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
