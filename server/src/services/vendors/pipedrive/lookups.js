import { compact, uniq } from 'es-toolkit';

/** Also the most that the `ids` parameter accepts. */
const PAGE_SIZE = 100;

/** Notes have times such as "2027-01-08 09:30:00", which are in UTC. */
function parseInstant(text) {
  return new Date(text.replace(/ (.+)/, 'T$1Z'));
}

export function toVendorRecord(recordType, row) {
  return {
    recordType,
    externalId: String(row.id),
    externalOwnerId: (row.owner_id ?? row.user_id)?.toString(),
    createdAt: parseInstant(row.add_time),
    modifiedAt: parseInstant(row.update_time ?? row.add_time),
  };
}

export async function* readCursorPages(callApi, path, { since, position } = {}) {
  let cursor = position ?? undefined;
  do {
    const query = { limit: PAGE_SIZE, sort_by: 'id', updated_since: since, cursor };
    const page = await callApi(path, { query });
    cursor = page.additional_data?.next_cursor;
    yield { rows: page.data, position: cursor };
  } while (cursor);
}

/** Sources disagree on where v1 reports further pages, so a short page ends the list. */
export async function* readOffsetPages(callApi, path, { since, position }, filters) {
  const query = { ...filters, limit: PAGE_SIZE, sort: 'add_time ASC, id ASC' };
  for (let start = position ?? 0; ; start += PAGE_SIZE) {
    const page = await callApi(path, { query: { ...query, start, updated_since: since } });
    const rows = page.data ?? [];
    yield { rows, position: start + rows.length };
    if (rows.length < PAGE_SIZE) {
      return;
    }
  }
}

export async function readAllRows(callApi, path) {
  const allRows = [];
  for await (const { rows } of readCursorPages(callApi, path)) {
    allRows.push(...rows);
  }
  return allRows;
}

/** Returns a Map from id to row. Null ids are ignored. */
export async function readRowsById(callApi, path, ids, query) {
  const uniqueIds = uniq(compact(ids));
  if (uniqueIds.length === 0) {
    return new Map();
  }
  const { data: rows } = await callApi(path, { query: { ...query, ids: uniqueIds.join(',') } });
  return new Map(rows.map((row) => [row.id, row]));
}

export function readOrganizations(callApi, rows, idField) {
  const ids = rows.map((row) => row[idField]);
  return readRowsById(callApi, '/api/v2/organizations', ids);
}

/** Returns the id of the first row whose `field` equals `term`, or undefined. */
export async function findRowId(callApi, path, field, term) {
  const query = { term, fields: field, exact_match: true, limit: 1 };
  const { data } = await callApi(`${path}/search`, { query });
  return data.items[0]?.item.id;
}
