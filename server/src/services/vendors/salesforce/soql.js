export const OBJECT_BY_RECORD_TYPE = {
  lead: 'Lead',
  contact: 'Contact',
  opportunity: 'Opportunity',
};

/** Fills a LastName or a lead's Company, which Salesforce requires. */
export const MISSING_VALUE = '[not provided]';

export const COMMON_FIELDS = 'Id, CreatedDate, LastModifiedDate, OwnerId';

export function toVendorRecord(recordType, row) {
  return {
    recordType,
    externalId: row.Id,
    externalOwnerId: row.OwnerId,
    createdAt: new Date(row.CreatedDate),
    modifiedAt: new Date(row.LastModifiedDate),
  };
}

export function formatSoqlList(values) {
  return `(${values.map((value) => `'${value.replace(/['\\]/g, '\\$&')}'`).join(', ')})`;
}

async function* queryPages(callApi, soql) {
  let path = `/query?q=${encodeURIComponent(soql)}`;
  while (path) {
    const page = await callApi(path);
    yield page.records;
    path = page.nextRecordsUrl;
  }
}

/** Yields the pages of rows after a collection's cursor. */
export function queryChangedRows(callApi, selection, { since, position }, condition) {
  const conditions = [
    condition,
    since && `SystemModstamp >= ${since}`,
    position && `Id > '${position}'`,
  ].filter(Boolean);
  const whereClause = conditions.length > 0 ? ` WHERE ${conditions.join(' AND ')}` : '';
  return queryPages(callApi, `SELECT ${selection}${whereClause} ORDER BY Id`);
}

export async function queryAllRows(callApi, soql) {
  const rows = [];
  for await (const pageRows of queryPages(callApi, soql)) {
    rows.push(...pageRows);
  }
  return rows;
}
