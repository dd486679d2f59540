import { expect, test, vi } from 'vitest';
import { MAX_ROW_COUNT } from '../../../src/services/dataTransfer/importFiles/fileLimits.js';
import { readTable } from '../../../src/services/dataTransfer/importFiles/tables.js';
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
  const saveChunk = vi.fn();

  await expect(readTable(content, OPTIONS, saveChunk)).rejects.toMatchObject({
    code: 'TOO_MANY_ROWS',
  });
  expect(saveChunk).not.toHaveBeenCalled();
});
