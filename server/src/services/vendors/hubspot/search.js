import { buildAssociationsPath, buildObjectsPath } from './paths.js';

const PAGE_SIZE = 200;
const COMMON_PROPERTIES = ['hubspot_owner_id', 'hs_merged_object_ids'];

export function toVendorRecord(recordType, row) {
  return {
    recordType,
    externalId: row.id,
    mergedExternalIds: row.properties.hs_merged_object_ids?.split(';').filter(Boolean),
    externalOwnerId: row.properties.hubspot_owner_id,
    createdAt: new Date(row.createdAt),
    modifiedAt: new Date(row.updatedAt),
  };
}

/**
 * Each page is a new search that starts after the last id. That avoids the cap of 10,000 results
 * for one search, also when more records than that share one modification time.
 */
export async function* searchPages(callApi, objectType, properties, { since, position }) {
  const modifiedProperty = objectType === 'contacts' ? 'lastmodifieddate' : 'hs_lastmodifieddate';
  const sinceFilters = since
    ? [{ propertyName: modifiedProperty, operator: 'GTE', value: String(Date.parse(since)) }]
    : [];
  let lastId = position ?? '0';

  while (lastId) {
    const idFilter = { propertyName: 'hs_object_id', operator: 'GT', value: lastId };
    const { results, paging } = await callApi(`${buildObjectsPath(objectType)}/search`, {
      method: 'POST',
      json: {
        filterGroups: [{ filters: [idFilter, ...sinceFilters] }],
        sorts: [{ propertyName: 'hs_object_id', direction: 'ASCENDING' }],
        properties: [...properties, ...COMMON_PROPERTIES],
        limit: PAGE_SIZE,
      },
    });
    if (results.length === 0) {
      return;
    }
    yield { rows: results, position: results.at(-1).id };
    lastId = paging?.next ? results.at(-1).id : null;
  }
}

/** Returns a Map from the id of each row to that of its first associated `toType` object. */
export async function readAssociatedIds(callApi, fromType, toType, rows) {
  const { results } = await callApi(`${buildAssociationsPath(fromType, toType)}/batch/read`, {
    method: 'POST',
    json: { inputs: rows.map(({ id }) => ({ id })) },
  });
  return new Map(results.map(({ from, to }) => [from.id, to[0]?.toObjectId.toString()]));
}
