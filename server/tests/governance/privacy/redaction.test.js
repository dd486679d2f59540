import { expect, test } from 'vitest';
import { createRedactor } from '../../../src/services/governance/privacy/redaction.js';

const redactor = createRedactor({
  emails: ['will@x.example'],
  identifiers: ['Will Green', '+1 555 0101 22', '王伟'],
  details: ['Will', 'Green'],
});

test.each([
  ['Ask WILL@x.example.', true],
  ['<will@x.example>', true],
  ['?to=will%40x.example', true],
  ['WILL\nGreen called', true],
  ['offer-will-green.docx', true],
  ['Green, Will', true],
  [['Will', 'Green'], true],
  ['Call +1 555 0101 22', true],
  ['请联系王伟先生', true],
  ['jo.will@x.example', false],
  ['goodwill@x.example', false],
  ['will@x.example.org', false],
  ['Will Greenberg', false],
  ['Will called', false],
  ["o'will@x.example", false],
  ['Will Green-Park', false],
  ['Will green tiles fit?', false],
  ['will_green', false],
  ['tom@will-green.com', false],
])('%j mentions the person: %s', (value, expectedResult) => {
  expect(redactor.isMentionedIn(value)).toBe(expectedResult);
});

test('removes a part of the name only where it is written as a name', () => {
  expect(redactor.redactOwnValue('Will Green: Will will order the green one')).toBe(
    '[erased]: [erased] will order the green one',
  );
});

test('removes the person from a list of recipients', () => {
  const values = { cc: ['Will@x.example', 'tom@x.example'], guests: [{ email: 'will@x.example' }] };

  expect(redactor.redactMentions(values)).toEqual({ cc: ['tom@x.example'], guests: [] });
});

test('keeps the last name of a relative whose record mentions the person', () => {
  const record = { lastName: 'Green', jobTitle: 'Assistant to Will Green' };

  expect(redactor.redactMentions(record)).toEqual({
    lastName: 'Green',
    jobTitle: 'Assistant to [erased]',
  });
});

test.each([
  ['priya raman called', '[erased] called'],
  ['Call Priya or Ms Raman', 'Call [erased] or Ms [erased]'],
  ['Anil Raman and Priya Shah', 'Anil Raman and Priya Shah'],
  ['at Raman Freight', 'at Raman Freight'],
  ['A.Raman@y.example', 'A.Raman@y.example'],
])('in a text that is also about others, %j becomes %j', (text, expectedText) => {
  const { redactSharedText } = createRedactor({
    emails: [],
    identifiers: ['Priya Raman'],
    details: ['Priya', 'Raman'],
    lastNames: ['Raman'],
  });

  expect(redactSharedText(text)).toBe(expectedText);
});
