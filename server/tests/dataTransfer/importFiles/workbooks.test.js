import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  importFile,
  listImportedRecords,
  parseTable,
  uploadFile,
} from '../../helpers/importFixtures.js';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function buildRows(amount) {
  return [
    ['Title', 'Amount', 'Close date', 'Contact'],
    ['Warehouse fit-out', amount, '2027-03-15', 'José Muñoz'],
    ['Café counters', 1234, '2027-04-02', 'Hélène Roy'],
  ];
}

/** write-excel-file can write neither an error cell nor a hidden sheet. */
function replaceXml(workbook, path, pattern, replacement) {
  const files = unzipSync(workbook);
  const xml = strFromU8(files[path]).replace(pattern, replacement);
  return zipSync({ ...files, [path]: strToU8(xml) });
}

async function buildWorkbookWithError(errorValue) {
  return replaceXml(
    await writeExcelFile(buildRows(1)).toBuffer(),
    SHEET_PATH,
    /<c r="B2".*?<\/c>/,
    `<c r="B2" t="e"><f>E2/F2</f><v>${errorValue}</v></c>`,
  );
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

describe('a workbook with a hidden sheet', () => {
  async function uploadWorkbook(fields = {}) {
    const workbook = await writeExcelFile([
      { sheet: 'Old', data: [['Name', 'Email', 'Phone'], ['Hidden']] },
      { sheet: 'Spring', data: [['Name', 'Email'], ['Raman']] },
      { sheet: 'Autumn', data: [['Name'], ['Berg']] },
    ]).toBuffer();
    const content = replaceXml(workbook, 'xl/workbook.xml', 'name="Old"', '$& state="hidden"');
    return uploadFile(await createAdminClient(), 'leads', content).field(fields);
  }

  test('reads the best visible sheet, and lists the others', async () => {
    expect(await readData(uploadWorkbook())).toMatchObject({
      sheetName: 'Spring',
      sheetNames: ['Spring', 'Autumn'],
    });
  });

  test('reads the sheet that the upload names', async () => {
    const draft = await readData(uploadWorkbook({ sheetName: 'Autumn' }));

    expect(draft.preview).toEqual([['Berg']]);
  });

  test('refuses the name of a sheet that is not visible', async () => {
    const response = await uploadWorkbook({ sheetName: 'Old' });

    expect(response.body.error.details).toMatchObject([{ field: 'sheetName' }]);
  });
});

test.each([
  [{ value: new Date('2026-11-20T14:05:00Z'), format: 'dd/mm/yyyy hh:mm' }, '2026-11-20 14:05:00'],
  [{ value: 1.234, format: '[$EUR] #,##0.00' }, 'EUR 1.2340'],
  [{ value: 1.234, format: '$#,##0.00' }, 1.234],
  [{ value: 0.1 + 0.2 }, 0.3],
])('reads the cell %j as %j', async (cell, expectedCell) => {
  const content = await writeExcelFile([['Name'], [cell]]).toBuffer();

  expect((await parseTable(content)).rows).toMatchObject([{ cells: [expectedCell] }]);
});
