export const OBJECT_BY_RECORD_TYPE = {
  lead: 'Lead',
  contact: 'Contact',
  opportunity: 'Opportunity',
};

/** Fills a lead's LastName or Company, which Salesforce both requires. */
export const MISSING_VALUE = '[not provided]';

export function formatSoqlList(values) {
  return `(${values.map((value) => `'${value.replace(/['\\]/g, '\\$&')}'`).join(', ')})`;
}

export async function* queryPages(callApi, soql) {
  let path = `/query?q=${encodeURIComponent(soql)}`;
  while (path) {
    const page = await callApi(path);
    yield page.records;
    path = page.nextRecordsUrl;
  }
}

export async function queryAllRows(callApi, soql) {
  const rows = [];
  for await (const pageRows of queryPages(callApi, soql)) {
    rows.push(...pageRows);
  }
  return rows;
}
