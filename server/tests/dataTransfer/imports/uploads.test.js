import { beforeEach, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { Import } from '../../../src/models/Import.js';
import {
  MAX_ROW_COUNT,
  MAX_ROW_LENGTH,
} from '../../../src/services/dataTransfer/importFiles/fileLimits.js';
import { deleteExpiredDrafts } from '../../../src/services/dataTransfer/imports/imports.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { createCustomFieldFixture } from '../../helpers/customFieldFixtures.js';
import { importFile, uploadFile } from '../../helpers/importFixtures.js';

const ONE_ROW_TEXT = 'Name\nPriya Raman';
const DIRECTORY_ENTRY_SIGNATURE = 'PK\x01\x02';
const UNPACKED_SIZE_OFFSET = 24;

/** Builds a workbook whose last ZIP directory entry declares `byteCount` as its unpacked size. */
async function buildWorkbookWithDeclaredSize(byteCount) {
  const workbook = await writeExcelFile([['Name'], ['Priya Raman']]).toBuffer();
  workbook.writeUInt32LE(
    byteCount,
    workbook.lastIndexOf(DIRECTORY_ENTRY_SIGNATURE) + UNPACKED_SIZE_OFFSET,
  );
  return workbook;
}

function buildSparseWorkbook(rowNumber, columnNumber) {
  const lastRow = [...Array(columnNumber - 1).fill(null), 'Raman'];
  return writeExcelFile([['Name'], ...Array(rowNumber - 2).fill([]), lastRow]).toBuffer();
}

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

test('returns a preview and a suggested mapping that includes custom fields', async () => {
  const seats = await createCustomFieldFixture(admin, { name: 'Seats' });

  const draft = await readData(
    uploadFile(admin, 'leads', 'Surname,SEATS,Mood,Mood\nRaman,5,calm', 'Messe Köln.csv'),
  );

  expect(draft).toMatchObject({
    state: 'draft',
    fileName: 'Messe Köln.csv',
    mapping: {
      Surname: 'lastName',
      SEATS: `customFields.${seats.id}`,
      Mood: null,
      'Mood (2)': null,
    },
    preview: [['Raman', '5', 'calm', '']],
  });
});

test.each([
  ['over the size limit', 'FILE_TOO_LARGE', () => Buffer.alloc(50 * 1024 * 1024 + 1, 'a')],
  ['over the row limit', 'TOO_MANY_ROWS', () => `Name\n${'Raman\n'.repeat(MAX_ROW_COUNT + 1)}`],
  ['with millions of empty rows', 'TOO_MANY_ROWS', () => `Name\nRaman${'\n'.repeat(5_000_000)}`],
  ['over the column limit', 'TOO_MANY_COLUMNS', () => `${'a,'.repeat(1001)}\n${'b,'.repeat(1001)}`],
  ['with a cell in column XFD', 'TOO_MANY_COLUMNS', () => buildSparseWorkbook(20_000, 16_384)],
  ['that unpacks to 2 GB', 'FILE_TOO_LARGE', () => buildWorkbookWithDeclaredSize(2e9)],
  [
    'that unpacks to more than it declares',
    'UNSUPPORTED_FILE',
    () => buildWorkbookWithDeclaredSize(1),
  ],
  ['over the row length limit', 'ROW_TOO_LONG', () => `Name\n${'a'.repeat(2 * MAX_ROW_LENGTH)}`],
  [
    'with an unclosed quote above many rows',
    'UNCLOSED_QUOTE',
    () => `Name\n"${'Raman\n'.repeat(MAX_ROW_COUNT)}`,
  ],
  ['that is empty', 'EMPTY_FILE', () => ''],
  ['with only a header', 'EMPTY_FILE', () => 'Name,Email\n'],
  ['with an unclosed quote', 'UNCLOSED_QUOTE', () => 'Name,Company\n"Priya,Acme\nTom,Harbor\n'],
  [
    'in the old XLS format',
    'UNSUPPORTED_FILE',
    () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
  ],
])('refuses a file %s with %s', async (_description, expectedCode, buildContent) => {
  const response = await uploadFile(admin, 'leads', await buildContent());

  expect(response.body.error.code).toBe(expectedCode);
});

test('refuses an upload without a file', async () => {
  const response = await admin.http.post('/imports').field('entity', 'leads');

  expect(response.body.error.code).toBe('FILE_REQUIRED');
});

test('refuses an entity that cannot be imported', async () => {
  const response = await uploadFile(admin, 'members', ONE_ROW_TEXT);

  expect(response.body.error.details).toMatchObject([{ field: 'entity' }]);
});

test('starts with the suggested mapping when the request has no body', async () => {
  const draft = await readData(uploadFile(admin, 'leads', ONE_ROW_TEXT));

  const importRecord = await readData(admin.http.post(`/imports/${draft.id}/start`));

  expect(importRecord).toMatchObject({ state: 'running', mapping: { Name: 'fullName' } });
});

test.each([
  [{ Name: 'score' }, 'INVALID_MAPPING'],
  [{ Surname: 'lastName' }, 'INVALID_MAPPING'],
  [{ Name: 'tags' }, 'REQUIRED_FIELD_NOT_MAPPED'],
])('refuses the mapping %j with %s', async (mapping, expectedCode) => {
  const draft = await readData(uploadFile(admin, 'leads', ONE_ROW_TEXT));

  const response = await admin.http.post(`/imports/${draft.id}/start`).send({ mapping });

  expect(response.body.error.code).toBe(expectedCode);
});

test.each([
  ['manager', 'contacts', 200],
  ['marketer', 'leads', 200],
  ['marketer', 'contacts', 403],
  ['rep', 'leads', 403],
])('answers a %s who uploads %s with %i', async (role, entity, expectedStatus) => {
  const response = await uploadFile(await addMemberClient(admin, role), entity, ONE_ROW_TEXT);

  expect(response.status).toBe(expectedStatus);
});

test('does not let a marketer choose owners', async () => {
  const marketer = await addMemberClient(admin, 'marketer');

  const draft = await readData(uploadFile(marketer, 'leads', 'Name,Owner\nRaman,Ada Admin'));

  expect(draft.mapping).toEqual({ Name: 'fullName', Owner: null });
});

test('lists started imports, and only their own for a marketer', async () => {
  const marketer = await addMemberClient(admin, 'marketer');
  await readData(uploadFile(admin, 'leads', ONE_ROW_TEXT));
  const { id } = await importFile(admin, 'leads', ONE_ROW_TEXT);

  expect(await admin.getData('/imports')).toMatchObject([{ id, createdCount: 1 }]);
  expect(await marketer.getData('/imports')).toEqual([]);
});

test('deletes an expired draft', async () => {
  const { id } = await readData(uploadFile(admin, 'leads', ONE_ROW_TEXT));
  await Import.update({ createdAt: new Date(0) }, { where: { id } });

  await deleteExpiredDrafts();

  expect((await admin.http.get(`/imports/${id}`)).status).toBe(404);
});
