import { chunk, compact } from 'es-toolkit';
import {
  COMMON_FIELDS,
  formatSoqlList,
  queryAllRows,
  queryChangedRows,
  toVendorRecord,
} from './soql.js';

const DOCUMENTS_PER_PAGE = 100;

// An id starts with its object's key prefix. A note goes to the first of these that it names.
const RECORD_TYPE_BY_KEY_PREFIX = new Map([
  ['006', 'opportunity'],
  ['003', 'contact'],
  ['00Q', 'lead'],
  ['001', 'company'],
]);

function listParents(externalIds) {
  return [...RECORD_TYPE_BY_KEY_PREFIX].flatMap(([keyPrefix, recordType]) =>
    externalIds
      .filter((externalId) => externalId.startsWith(keyPrefix))
      .map((externalId) => ({ recordType, externalId })),
  );
}

export async function* readClassicNotePages(callApi, cursor) {
  const selection = `${COMMON_FIELDS}, ParentId, Title, Body, IsPrivate FROM Note`;
  for await (const rows of queryChangedRows(callApi, selection, cursor)) {
    const records = rows
      .filter((row) => !row.IsPrivate)
      .map((row) => ({
        ...toVendorRecord('note', row),
        text: compact([row.Title, row.Body]).join('\n\n'),
        parents: listParents([row.ParentId]),
      }));
    yield { records, position: rows.at(-1)?.Id };
  }
}

async function readDocuments(callApi, rows) {
  const links = await queryAllRows(
    callApi,
    'SELECT ContentDocumentId, LinkedEntityId FROM ContentDocumentLink ' +
      `WHERE ContentDocumentId IN ${formatSoqlList(rows.map((row) => row.Id))}`,
  );

  const records = [];
  for (const row of rows) {
    const ownLinks = links.filter((link) => link.ContentDocumentId === row.Id);
    const parents = listParents(ownLinks.map((link) => link.LinkedEntityId));
    if (parents.length > 0) {
      const path = `/sobjects/ContentVersion/${row.LatestPublishedVersionId}/VersionData`;
      const html = await callApi(path);
      records.push({ ...toVendorRecord('note', row), text: row.Title, html, parents });
    }
  }
  return records;
}

/** Lightning stores a note as a file, whose content takes a request of its own. */
export async function* readLightningNotePages(callApi, cursor) {
  const selection = `${COMMON_FIELDS}, Title, LatestPublishedVersionId FROM ContentDocument`;
  for await (const rows of queryChangedRows(callApi, selection, cursor, "FileType = 'SNOTE'")) {
    for (const pageRows of chunk(rows, DOCUMENTS_PER_PAGE)) {
      yield { records: await readDocuments(callApi, pageRows), position: pageRows.at(-1).Id };
    }
  }
}
