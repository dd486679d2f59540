import { compact, uniq } from 'es-toolkit';

/** Also the most that the `ids` parameter accepts. */
export const PAGE_SIZE = 100;

export async function* readCursorPages(callApi, path, { since, position } = {}) {
  let cursor = position ?? undefined;
  do {
    const query = { limit: PAGE_SIZE, sort_by: 'id', updated_since: since, cursor };
    const page = await callApi(path, { query });
    cursor = page.additional_data?.next_cursor;
    yield { rows: page.data, position: cursor };
  } while (cursor);
}

export async function readAllRows(callApi, path) {
  const allRows = [];
  for await (const { rows } of readCursorPages(callApi, path)) {
    allRows.push(...rows);
  }
  return allRows;
}

/** Returns a Map from id to row. Null ids are ignored. */
export async function readRowsById(callApi, path, ids) {
  const uniqueIds = uniq(compact(ids));
  if (uniqueIds.length === 0) {
    return new Map();
  }
  const { data: rows } = await callApi(path, { query: { ids: uniqueIds.join(',') } });
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns the id of the first row whose `field` equals `term`, or undefined. */
export async function findRowId(callApi, path, field, term) {
  const query = { term, fields: field, exact_match: true, limit: 1 };
  const { data } = await callApi(`${path}/search`, { query });
  return data.items[0]?.item.id;
}
