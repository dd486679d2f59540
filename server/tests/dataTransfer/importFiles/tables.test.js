import { range } from 'es-toolkit';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test, vi } from 'vitest';
import { MAX_ROW_COUNT } from '../../../src/services/dataTransfer/importFiles/fileLimits.js';
import { readTable } from '../../../src/services/dataTransfer/importFiles/tables.js';

const OPTIONS = { headerAliases: new Set(['name', 'company']) };

async function readRows(content) {
  const rows = [];
  await readTable(Buffer.from(content), OPTIONS, async (chunkRows) => rows.push(...chunkRows));
  return rows;
}

// The row has an odd length in both encodings, so the blocks end at each of its offsets in turn.
test.each(['utf-8', 'utf-16'])('reads %s rows that cross a block boundary', async (encoding) => {
  const cells = ['Zoë', '"Å",\nB'];
  const expectedRows = range(33_000).map((index) => ({ rowNumber: index + 2, cells }));
  const text = Papa.unparse([['Name', 'Company'], ...expectedRows.map((row) => row.cells)]);

  const rows = await readRows(iconv.encode(text, encoding));

  expect(rows).toEqual(expectedRows);
});

test.each([98, 99, 100])('skips a footer that follows %i rows', async (rowCount) => {
  const content = `Name,Company\n${'Priya,Acme\n'.repeat(rowCount)}\nTotal,${rowCount}\nConfidential`;

  expect(await readRows(content)).toHaveLength(rowCount);
});

test('refuses one row past the limit before it saves any', async () => {
  const content = Buffer.from(`Name\n${'Raman\n'.repeat(MAX_ROW_COUNT + 1)}`);
  const saveChunk = vi.fn();

  await expect(readTable(content, OPTIONS, saveChunk)).rejects.toMatchObject({
    code: 'TOO_MANY_ROWS',
  });
  expect(saveChunk).not.toHaveBeenCalled();
});
