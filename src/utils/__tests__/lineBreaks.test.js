import { insertBreakOpportunities } from '../lineBreaks';

test.each([
  ['ada@example.com'],
  ['Northfield Laboratories Ltd. and Partners'],
  ['priya.raman|@northfieldlabs.example'],
  ['maximiliane|.alexandra|.hohenberg|@mail|.internationalfreight|.example'],
  ['https://crm.example.com|/public|/forms|/a1b2|?workspace=acme'],
])('breaks "%s" only at its bars', (markedText) => {
  const text = insertBreakOpportunities(markedText.replaceAll('|', ''));

  expect(text.replaceAll('\u200b', '|')).toBe(markedText);
});
