import { omit, snakeCase, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { beforeAll, describe, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { buildBusinessFiles } from '../../helpers/businessFiles.js';
import {
  FULL_BUSINESS_SIZE,
  generateBusiness,
  MULTI_BATCH_BUSINESS_SIZE,
} from '../../helpers/businessGenerator.js';
import { uploadFile, waitForImportState } from '../../helpers/importFixtures.js';

const SETUP_TIMEOUT_MS = 15 * 60_000;
const POLL_OPTIONS = { timeout: SETUP_TIMEOUT_MS, interval: 250 };

const ENTITIES = ['companies', 'contacts', 'leads', 'opportunities'];

async function importFiles(client, files) {
  const results = {};
  for (const entity of ENTITIES) {
    const draft = await readData(uploadFile(client, entity, files[entity]));
    await readData(client.http.post(`/imports/${draft.id}/start`));
    results[entity] = await waitForImportState(client, draft, 'completed', POLL_OPTIONS);
  }
  return results;
}

async function exportFiles(client) {
  const files = {};
  for (const entity of ENTITIES) {
    files[entity] = (await client.http.get(`/exports/${entity}`).expect(200)).text;
  }
  return files;
}

function parseRows(text) {
  return Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

/** Returns a sorted line for each of `records`, which compares faster than objects do. */
function listLines(records, listValues) {
  return records.map((record) => listValues(record).join('|')).sort();
}

function formatTime(instant) {
  return instant.replace('T', ' ').replace('.000Z', '');
}

async function importBusiness(size) {
  const business = generateBusiness(size);
  const admin = await createAdminClient({ timeZone: 'UTC' });
  await importFiles(admin, buildBusinessFiles(business));
  return { business, admin, exportedFiles: await exportFiles(admin) };
}

/** Imports the export of an imported business twice into a second workspace. */
async function importExportTwice({ business, exportedFiles: importedFiles }) {
  const admin = await createAdminClient({ timeZone: 'UTC' });
  await importFiles(admin, importedFiles);
  const repeatedResults = await importFiles(admin, importedFiles);
  const exportedFiles = await exportFiles(admin);
  return { business, admin, importedFiles, exportedFiles, repeatedResults };
}

const transfersByName = {};

beforeAll(async () => {
  transfersByName['full-size import'] = await importBusiness(FULL_BUSINESS_SIZE);
  transfersByName['round trip'] = await importExportTwice(
    await importBusiness(MULTI_BATCH_BUSINESS_SIZE),
  );
}, SETUP_TIMEOUT_MS);

describe.each(['full-size import', 'round trip'])('after a %s', (transferName) => {
  let business;
  let admin;
  let exportedFiles;

  beforeAll(() => {
    ({ business, admin, exportedFiles } = transfersByName[transferName]);
  });

  test('the companies keep their domains and dates', () => {
    const rows = parseRows(exportedFiles.companies);

    expect(listLines(rows, (row) => [row.Name, row.Domain, row.Created])).toEqual(
      listLines(business.companies, ({ name, domain, createdAt }) => [
        name,
        domain,
        formatTime(createdAt),
      ]),
    );
  });

  test.each(['contacts', 'leads'])('the %s keep their dates and opt-outs', (entity) => {
    const rows = parseRows(exportedFiles[entity]);

    expect(
      listLines(rows, (row) => [row.Email, row.Company, row.Created, row['Email subscription']]),
    ).toEqual(
      listLines(business[entity], ({ email, company, createdAt, hasOptedOut }) => [
        email,
        company.name,
        formatTime(createdAt),
        hasOptedOut ? 'Unsubscribed' : '',
      ]),
    );
  });

  test('the leads keep their sources and statuses', () => {
    const rows = parseRows(exportedFiles.leads);

    expect(
      listLines(rows, (row) => [row.Email, snakeCase(row.Source), snakeCase(row.Status)]),
    ).toEqual(listLines(business.leads, ({ email, source, status }) => [email, source, status]));
  });

  test('the deals keep their amounts, stages, dates and contacts', () => {
    const headers = ['Amount', 'Stage', 'Close date', 'Created', 'Contact phone'];
    const rows = parseRows(exportedFiles.opportunities);

    expect(listLines(rows, (row) => headers.map((header) => row[header]))).toEqual(
      listLines(business.deals, (deal) => [
        deal.amount,
        deal.stageName,
        deal.closeDate,
        formatTime(deal.createdAt),
        `'${deal.contact.phone}`,
      ]),
    );
  });

  test('the forecast has the sum of the won deals', async () => {
    const toCents = (amount) => Math.round(amount * 100);
    const wonDeals = business.deals.filter(({ status }) => status === 'won');

    const { months } = await admin.getData('/forecast', { from: '2024-01', to: '2025-12' });

    expect(sumBy(months, (month) => toCents(month.wonAmount))).toBe(
      sumBy(wonDeals, (deal) => toCents(deal.amount)),
    );
  });
});

test.each(ENTITIES)('an export of %s imports back unchanged', (entity) => {
  const { importedFiles, exportedFiles } = transfersByName['round trip'];
  const listCells = (row) => Object.values(omit(row, ['ID', 'Contact ID']));

  expect(listLines(parseRows(exportedFiles[entity]), listCells)).toEqual(
    listLines(parseRows(importedFiles[entity]), listCells),
  );
});

test.each(ENTITIES)('a repeated import of %s changes nothing', (entity) => {
  expect(transfersByName['round trip'].repeatedResults[entity]).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    rejectedCount: 0,
  });
});
