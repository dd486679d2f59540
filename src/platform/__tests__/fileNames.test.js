import { sanitizeFileName } from '../fileNames';

test.each([
  ['Win rate – März 2027.pdf', 'Win rate – März 2027.pdf'],
  ['Q1/Q2: "plan"?.csv', 'Q1_Q2_ _plan__.csv'],
  ['../../tokens.db', '_.._tokens.db'],
  ['line\nbreak.txt', 'line_break.txt'],
  ['archive.tar.gz', 'archive.tar.gz'],
  ['.pdf', 'file.pdf'],
  ['..', 'file'],
  ['', 'file'],
])('sanitizes %j to %j', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

test('truncates a long name between code points and keeps its extension', () => {
  expect(sanitizeFileName(`${'📈'.repeat(200)}.xlsx`)).toBe(`${'📈'.repeat(60)}.xlsx`);
});
