import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { beforeEach, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  downloadRows,
  importFile,
  importRecords,
  readImportFixture,
  uploadFile,
} from '../../helpers/importFixtures.js';

const BASELINE_CSV_TEXT = readImportFixture('deals.csv').toString();
const [HEADER, ...DATA_ROWS] = Papa.parse(BASELINE_CSV_TEXT.trim()).data;
const EXPECTED_ROWS = [
  {
    Title: 'Warehouse fit-out',
    Amount: '42000.50',
    'Close date': '2027-03-15',
    Stage: 'Demo',
    Contact: 'José Muñoz',
    Company: 'Muñoz, Hijos y Cía',
  },
  {
    Title: 'Café counters',
    Amount: '1234.00',
    'Close date': '2027-04-02',
    Contact: 'Hélène Roy',
    'Contact phone': "'0155550102",
  },
  {
    Title: 'Starter kits',
    Amount: '980.25',
    'Close date': '2027-11-30',
    Contact: 'Tom O’Neil',
    Tags: 'Referral',
  },
];

function formatRows({ formatAmount = String, formatDate = String }) {
  return [
    HEADER,
    ...DATA_ROWS.map(([title, amount, date, ...cells]) => [
      title,
      formatAmount(amount),
      formatDate(date),
      ...cells,
    ]),
  ];
}

function formatForLocale(locale, delimiter) {
  const rows = formatRows({
    formatAmount: (amount) => Number(amount).toLocaleString(locale),
    formatDate: (date) => new Date(date).toLocaleDateString(locale, { timeZone: 'UTC' }),
  });
  return Papa.unparse(rows, { delimiter });
}

const WORKBOOK_ROWS = formatRows({
  formatAmount: Number,
  formatDate: (date) => ({ value: new Date(date), format: 'dd/mm/yyyy' }),
});

const CONTENT_BY_VARIANT = {
  'plain UTF-8': BASELINE_CSV_TEXT,
  'a byte order mark and CRLF': `\uFEFF${BASELINE_CSV_TEXT.replaceAll('\n', '\r\n')}`,
  'UTF-16 and tabs': iconv.encode(formatForLocale('en-GB', '\t'), 'utf-16'),
  'Windows-1252': iconv.encode(BASELINE_CSV_TEXT, 'windows-1252'),
  'German separators and dates': `sep=;\n${formatForLocale('de', ';')}`,
  'American separators and dates': formatForLocale('en-US', ','),
  'title, empty, divider and total rows': `Deals, spring\n\n${BASELINE_CSV_TEXT.replaceAll('\n', '\n,,\n')}-----\nTotal,44214.75`,
  'a repeated upper-case header': Papa.unparse(
    DATA_ROWS.flatMap((row) => [HEADER.map((name) => name.toUpperCase()), row]),
  ),
  'no-break spaces and full-width digits': BASELINE_CSV_TEXT.replaceAll(' ', '\u00A0').replace(
    '980',
    '９８０',
  ),
  'XLSX number and date cells': await writeExcelFile(WORKBOOK_ROWS).toBuffer(),
  'an XLSX cover sheet': await writeExcelFile([
    { sheet: 'About', data: [['Spring export']] },
    { sheet: 'Deals', data: WORKBOOK_ROWS },
  ]).toBuffer(),
};

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

test.each(Object.keys(CONTENT_BY_VARIANT))(
  'imports the same values from a file with %s',
  async (variant) => {
    const result = await importFile(admin, 'opportunities', CONTENT_BY_VARIANT[variant]);

    expect(result).toMatchObject({ rowCount: 3, createdCount: 3, warningCount: 0 });
    expect(await downloadRows(admin, '/exports/opportunities')).toEqual(
      expect.arrayContaining(EXPECTED_ROWS.map((row) => expect.objectContaining(row))),
    );
  },
);

test('reads UTF-8 whose only accented letter is in the last row', async () => {
  const content = `Name,Company\n${'Ann Anderson,\n'.repeat(30_000)}Ann,Zoë`;

  const draft = await readData(uploadFile(admin, 'leads', content));

  expect(draft.columns[1].samples).toEqual(['Zoë']);
});

test('keeps the first row of a file without a header', async () => {
  const draft = await readData(
    uploadFile(admin, 'leads', 'Priya,priya@example.com\nTom,tom@example.com'),
  );

  expect(draft).toMatchObject({ rowCount: 2, mapping: { 'Column 1': null, 'Column 2': 'email' } });
});

test.each(['Total', 'Copyright Partners'])(
  'does not take the company %j for a footer',
  async (company) => {
    const draft = await readData(
      uploadFile(admin, 'leads', `Company\nNorthwind\n${company}\nAcme`),
    );

    expect(draft.rowCount).toBe(3);
  },
);

describe('ambiguous columns', () => {
  const AMBIGUOUS_TEXT = 'Title;Company;Amount;Close date\nKits;Acme;1.234;01/02/2027';

  test('offers both readings in the preview', async () => {
    const { columns } = await readData(uploadFile(admin, 'opportunities', AMBIGUOUS_TEXT));

    expect(columns[2].ambiguousNumber).toEqual({
      text: '1.234',
      readings: { point: 1.234, comma: 1234 },
    });
    expect(columns[3].ambiguousDate.readings).toEqual({
      day_first: '2027-02-01',
      month_first: '2027-01-02',
    });
  });

  test.each([
    ['DATE_ORDER_REQUIRED', 'Close date', { decimalSeparators: { Amount: 'comma' } }],
    ['DECIMAL_SEPARATOR_REQUIRED', 'Amount', { dateOrders: { 'Close date': 'day_first' } }],
  ])('refuses to start with %s for "%s"', async (code, field, options) => {
    const draft = await readData(uploadFile(admin, 'opportunities', AMBIGUOUS_TEXT));

    const response = await admin.http.post(`/imports/${draft.id}/start`).send(options);

    expect(response.body.error).toMatchObject({ code, details: [{ field }] });
  });

  test('imports with the answers', async () => {
    const options = {
      dateOrders: { 'Close date': 'day_first' },
      decimalSeparators: { Amount: 'comma' },
    };

    const opportunities = await importRecords(admin, 'opportunities', AMBIGUOUS_TEXT, options);

    expect(opportunities).toMatchObject([{ amount: '1234.00', closeDate: '2027-02-01' }]);
  });

  test('asks when other cells of the column prove both orders', async () => {
    const content = 'Title,Close date\nA,13/02/2027\nB,02/13/2027\nC,01/02/2027';

    const { columns } = await readData(uploadFile(admin, 'opportunities', content));

    expect(columns[1].ambiguousDate.text).toBe('01/02/2027');
  });
});
