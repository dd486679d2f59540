import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { MAX_ROW_COUNT } from '../../../src/services/dataTransfer/importFiles/fileLimits.js';
import { parseImportFile } from '../../../src/services/dataTransfer/importFiles/parseImportFile.js';
import { SLICE_BYTE_COUNT } from '../../../src/services/dataTransfer/importFiles/textDecoding.js';
import { parseTable } from '../../helpers/importFixtures.js';

const OPTIONS = { headerAliases: new Set(['name', 'company']) };

test.each([
  'Ana Silva,Northwind\nBo Lind,Harbor Tools',
  'Ana Silva,,555 0101\nBo Lind,bo@example.com,555 0102',
  'Ana,Email,555 0101\nBo,Web,555 0102',
  'Silva\nLind',
])('keeps the first row of %j', async (content) => {
  expect(await parseTable(content)).toMatchObject({ hasHeader: false, rowCount: 2 });
});

test.each([
  'Kunde,Betrieb\nAna Silva,Northwind',
  'Who are you?,How do we reach you?\nAna,555 0101',
  'Name,Mood\nSilva,calm',
])('takes the first row of %j as the header', async (content) => {
  expect(await parseTable(content)).toMatchObject({ hasHeader: true, rowCount: 1 });
});

test.each([
  [true, 'Silva\nLind', 1],
  [false, 'Name\nLind', 2],
])('follows hasHeader: %s for %j', async (hasHeader, content, rowCount) => {
  expect(await parseTable(content, { hasHeader })).toMatchObject({ hasHeader, rowCount });
});

test.each([98, 99, 100])('skips a footer that follows %i rows', async (rowCount) => {
  const content = `Name,Company\n${'Priya,Acme\n'.repeat(rowCount)}\nTotal,${rowCount}\nConfidential`;

  expect((await parseTable(content)).rows).toHaveLength(rowCount);
});

test('refuses one row past the limit before it saves any', async () => {
  const content = Buffer.from(`Name\n${'Raman\n'.repeat(MAX_ROW_COUNT + 1)}`);
  const saveTable = vi.fn();

  await expect(parseImportFile({}, content, OPTIONS, saveTable)).rejects.toMatchObject({
    code: 'TOO_MANY_ROWS',
  });
  expect(saveTable).not.toHaveBeenCalled();
});

test('ends a chunk of long rows early', async () => {
  const content = Buffer.from(`Name,Company\n${`Raman,${'a '.repeat(150_000)}\n`.repeat(3)}`);

  const { value: chunks } = await parseImportFile({}, content, OPTIONS, (_table, readChunkPages) =>
    readChunkPages().next(),
  );

  expect(chunks.map(({ rowsJson }) => JSON.parse(rowsJson).length)).toEqual([2, 1]);
});

const QUOTED_ROW = '"Zoë ""Z""","A\r\nB"\r\n';

test.each(range(Buffer.byteLength(QUOTED_ROW) + 1))(
  'reads a row when a slice ends after %i of its bytes',
  async (byteCount) => {
    const firstRows = `${'Name,Company\nRaman,'.padEnd(SLICE_BYTE_COUNT - byteCount - 1, 'a')}\n`;

    const { rows } = await parseTable(`${firstRows}${QUOTED_ROW}Berg,Fjord`);

    expect(rows.slice(1)).toEqual([
      { rowNumber: 3, cells: ['Zoë "Z"', 'A\nB'] },
      { rowNumber: 4, cells: ['Berg', 'Fjord'] },
    ]);
  },
);

test('takes the date order from the last of many distinct dates', async () => {
  const ambiguousRows = range(1800, 2000).map((year) => `Raman,01/02/${year}\n`);

  const { columns } = await parseTable(`Name,Born\n${ambiguousRows.join('')}Berg,13/02/2000`);

  expect(columns[1]).toMatchObject({ suggestedType: 'date', dateOrder: 'day_first' });
});
