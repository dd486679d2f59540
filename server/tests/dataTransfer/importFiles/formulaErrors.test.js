import { Readable } from 'node:stream';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { generateXmlChunks } from '../../../src/services/dataTransfer/importFiles/xmlChunks.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { importFile, listImportedRecords } from '../../helpers/importFixtures.js';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function buildRows(amount) {
  return [
    ['Title', 'Amount', 'Close date', 'Contact'],
    ['Warehouse fit-out', amount, '2027-03-15', 'José Muñoz'],
    ['Café counters', 1234, '2027-04-02', 'Hélène Roy'],
  ];
}

/** write-excel-file cannot write an error cell, so this replaces the XML of cell B2. */
async function buildWorkbookWithError(errorValue) {
  const files = unzipSync(await writeExcelFile(buildRows(1)).toBuffer());
  const sheetXml = strFromU8(files[SHEET_PATH]).replace(
    /<c r="B2".*?<\/c>/,
    `<c r="B2" t="e"><f>E2/F2</f><v>${errorValue}</v></c>`,
  );
  return zipSync({ ...files, [SHEET_PATH]: strToU8(sheetXml) });
}

const BUILDER_BY_FORMAT = {
  CSV: (errorValue) => Papa.unparse(buildRows(errorValue)),
  XLSX: buildWorkbookWithError,
};

test.each([
  ['CSV', '#DIV/0!'],
  ['XLSX', '#DIV/0!'],
  ['XLSX', '#REF!'],
])('rejects only the %s row whose amount is %s', async (format, errorValue) => {
  const admin = await createAdminClient();
  const content = await BUILDER_BY_FORMAT[format](errorValue);

  const result = await importFile(admin, 'opportunities', content);

  expect(await listImportedRecords(admin, result)).toMatchObject([{ title: 'Café counters' }]);
  expect(await admin.getData(`/imports/${result.id}/rows`, { outcome: 'rejected' })).toMatchObject([
    { rowNumber: 2, issues: [{ column: 'Amount', value: errorValue }] },
  ]);
});

test('keeps a tag whole when the stream splits it', async () => {
  const xmlStream = ['<row><c r="B2" t', '="e"><v>#N/A</v>'].map((text) => Buffer.from(text));

  const xmlChunks = await Readable.from(generateXmlChunks(xmlStream)).toArray();

  expect(xmlChunks).toContainEqual(expect.stringContaining('<c r="B2" t="e">'));
});
