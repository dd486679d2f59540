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
  ['will\ngreen called', true],
  ['Green, Will', true],
  [['Will', 'Green'], true],
  ['Call +1 555 0101 22', true],
  ['请联系王伟先生', true],
  ['jo.will@x.example', false],
  ['goodwill@x.example', false],
  ['will@x.example.org', false],
  ['Will Greenberg', false],
  ['Will called', false],
])('%j mentions the person: %s', (value, expectedResult) => {
  expect(redactor.isMentionedIn(value)).toBe(expectedResult);
});

test('removes a part of the name only where it is written as a name', () => {
  expect(redactor.redactValue('Will Green: Will will order the green one')).toBe(
    '[erased]: [erased] will order the green one',
  );
});

test('removes the person from a list of recipients', () => {
  const values = { cc: ['Will@x.example', 'tom@x.example'], guests: [{ email: 'will@x.example' }] };

  expect(redactor.redactValue(values)).toEqual({ cc: ['tom@x.example'], guests: [] });
});

test('keeps the last name of a relative whose record mentions the person', () => {
  const record = { lastName: 'Green', jobTitle: 'Assistant to Will Green' };

  expect(redactor.redactMentions(record)).toEqual({
    lastName: 'Green',
    jobTitle: 'Assistant to [erased]',
  });
});
