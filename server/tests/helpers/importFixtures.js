import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { vi } from 'vitest';
import { readTable } from '../../src/services/dataTransfer/importFiles/tables.js';
import { readData } from './apiClient.js';

const JOB_TIMEOUT_MS = 45_000;

export function readImportFixture(fileName) {
  return readFileSync(new URL(`../fixtures/imports/${fileName}`, import.meta.url));
}

/** Reads a file without a server, and returns the table with its `rows`. */
export async function parseTable(content, options) {
  const rows = [];
  const table = await readTable(
    Buffer.from(content),
    { headerAliases: new Set(['name', 'company', 'email']), ...options },
    (row) => rows.push(row),
  );
  return { ...table, rows };
}

/** @param {string | Buffer} content */
export function uploadFile(client, entity, content, fileName = 'people.csv') {
  return client.http
    .post('/imports')
    .field('entity', entity)
    .attach('file', Buffer.from(content), fileName);
}

export function waitForImportState(client, { id }, expectedState, pollOptions) {
  return vi.waitUntil(
    async () => {
      const importRecord = await client.getData(`/imports/${id}`);
      return importRecord.state === expectedState && importRecord;
    },
    { timeout: JOB_TIMEOUT_MS, ...pollOptions },
  );
}

/** Uploads and starts an import, and returns it when it has completed. */
export async function importFile(client, entity, content, options = {}) {
  const draft = await readData(uploadFile(client, entity, content));
  await readData(client.http.post(`/imports/${draft.id}/start`).send(options));
  return waitForImportState(client, draft, 'completed');
}

export async function undoImport(client, importRecord) {
  await readData(client.http.post(`/imports/${importRecord.id}/undo`));
  return waitForImportState(client, importRecord, 'undone');
}

/** Returns the records that an import created, in file order. */
export async function listImportedRecords(client, { id, entity }) {
  const rows = await client.getData(`/imports/${id}/rows`, { outcome: 'created', limit: 500 });
  const records = await client.getData(`/${entity}`, { limit: 500 });
  return rows.map((row) => records.find((record) => record.id === row.recordId));
}

/** Returns the codes of each row's issues. */
export async function listIssueCodes(client, { id }) {
  const rows = await client.getData(`/imports/${id}/rows`);
  return rows.map((row) => row.issues.map((issue) => issue.code));
}

export async function importRecords(client, entity, content, options) {
  return listImportedRecords(client, await importFile(client, entity, content, options));
}

/** Returns the rows of a CSV download as objects keyed by header. */
export async function downloadRows(client, path, query = {}) {
  const response = await client.http.get(path).query(query).expect(200);
  return Papa.parse(response.text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}
