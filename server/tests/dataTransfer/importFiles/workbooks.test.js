import { mapValues } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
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

async function buildWorkbookWithCell(cellXml) {
  const workbook = await writeExcelFile([['Name'], [1]]).toBuffer();
  return replaceXml(workbook, SHEET_PATH, /<c r="A2".*?<\/c>/, cellXml);
}

test.each([
  ['<c t="inlineStr"><is><r><t>Ana </t></r><r><t>Silva</t></r></is></c>', ['Ana Silva']],
  ['<c t="inlineStr"><is><t>佐藤</t><rPh><t>サトウ</t></rPh></is></c>', ['佐藤']],
  ['<c t="inlineStr"><is><t>A &amp; B_x000D_\n&#128512;</t></is></c>', ['A & B\n😀']],
  ['<c t="inlineStr"><is><t><![CDATA[<Acme>]]></t></is></c>', ['<Acme>']],
  ['<x:c t="str"><x:f>B1</x:f><x:v>0123</x:v></x:c>', ['0123']],
  ['<c t="b"><v>0</v></c>', ['false']],
  ['<c t="d"><v>2027-03-15T00:00:00Z</v></c>', ['2027-03-15']],
  ['<c/><c><v>1</v></c><c r="D2"><v>2</v></c><c><v>0</v></c>', ['', 1, '', 2, 0]],
])('reads %j as %j', async (cellXml, expectedCells) => {
  const { rows } = await parseTable(await buildWorkbookWithCell(cellXml), { hasHeader: false });

  expect(rows[1].cells).toEqual(expectedCells);
});

test('reads a date in the 1904 system', async () => {
  const cell = { value: new Date('2023-03-14'), format: 'dd/mm/yyyy' };
  const workbook = await writeExcelFile([['Name'], [cell]]).toBuffer();
  const content = replaceXml(workbook, 'xl/workbook.xml', '<workbookPr', '$& date1904="1"');

  expect((await parseTable(content)).rows).toMatchObject([{ cells: ['2027-03-15'] }]);
});

test.each(['utf-16le', 'utf-16be'])('reads a workbook whose parts are in %s', async (encoding) => {
  const files = unzipSync(await writeExcelFile([['Name'], ['Zoë']]).toBuffer());
  const encodePart = (bytes) => iconv.encode(strFromU8(bytes), encoding, { addBOM: true });

  const { rows } = await parseTable(zipSync(mapValues(files, encodePart)));

  expect(rows).toMatchObject([{ cells: ['Zoë'] }]);
});

test.each([
  ['is cut off', /<row r="3".*/s, ''],
  ['names a missing shared string', /t="s"><v>/, '$&99'],
])('refuses a sheet that %s', async (_description, pattern, replacement) => {
  const workbook = await writeExcelFile(buildRows(1)).toBuffer();
  const content = replaceXml(workbook, SHEET_PATH, pattern, replacement);

  await expect(parseTable(content)).rejects.toMatchObject({ code: 'UNSUPPORTED_FILE' });
});
