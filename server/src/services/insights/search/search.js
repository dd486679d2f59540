import { hasPermission } from '../../core/access/permissions.js';
import { listRecordEntities } from '../../core/records/entityRegistry.js';
import { listRecords } from '../../core/access/visibleRecords.js';

// When more contacts match, only the newest contribute their opportunities and tickets.
const CONTACT_CANDIDATE_LIMIT = 500;

async function searchEntity(context, entity, searchText, limit) {
  if (searchText.trim() === '' || !hasPermission(context, entity.permissions.read)) {
    return [];
  }
  const searchContext = { ...context, contactCandidateLimit: CONTACT_CANDIDATE_LIMIT };
  const { data } = await listRecords(searchContext, entity, { q: searchText, limit });
  return data;
}

/** Returns up to `limit` visible records for the name of each searchable entity. */
export async function searchRecords(context, { q: searchText = '', limit }) {
  const entities = listRecordEntities().filter((entity) => entity.isSearchable);
  const entries = await Promise.all(
    entities.map(async (entity) => [
      entity.name,
      await searchEntity(context, entity, searchText, limit),
    ]),
  );
  return Object.fromEntries(entries);
}
