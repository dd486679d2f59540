import { expect, test } from 'vitest';
import { MAX_SMALL_FILE_BYTE_COUNT } from '../../../src/services/core/files/transfers.js';
import { runInParserThread } from '../../../src/services/mail/parsing/parserPool.js';

const LARGE_FILE_BYTE_COUNT = MAX_SMALL_FILE_BYTE_COUNT + 1;

function redactTextFile(byteCount) {
  const content = Buffer.alloc(byteCount, 'Racking,12\n');
  return runInParserThread('redactFile', { fileName: 'a.csv', contentType: 'text/csv', content });
}

test('processes a file that waits behind two large files', async () => {
  const byteCounts = [LARGE_FILE_BYTE_COUNT, LARGE_FILE_BYTE_COUNT, 10];

  const files = await Promise.all(byteCounts.map(redactTextFile));

  expect(files.map(({ content }) => content.length)).toEqual(byteCounts);
});
