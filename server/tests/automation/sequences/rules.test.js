import { describe, expect, test } from 'vitest';
import {
  calculateWaitEnd,
  isWindowOpen,
} from '../../../src/services/automation/sequences/sendWindow.js';
import { assignStepIds, findNextStep } from '../../../src/services/automation/sequences/steps.js';

describe('findNextStep', () => {
  /** An id that starts with "w" is a wait. */
  const parseSteps = (ids) =>
    ids.split(' ').map((id) => ({ id, type: id.startsWith('w') ? 'wait' : 'send_email' }));

  test.each([
    ['no edit', 'e1 w1', 'e1 w1 e2', 'e2'],
    ['a step inserted before the position', 'e1 w1', 'e0 w0 e1 w1 e2', 'e2'],
    ['a step inserted at the position', 'e1 w1', 'e1 w1 e3 w2 e2', 'e3'],
    ['the deletion of the current wait', 'e1 w1', 'e1 e2', 'e2'],
    ['the deletion of every executed step', 'e1 w1', 'e2 w2 e3', 'e2'],
    ['a sent email moved after the position', 'e1 w1', 'w1 e1 e2', 'e2'],
    ['an executed wait moved between two emails', 'e1 w1 e2', 'e1 e2 w1 e3', 'w1'],
    ['the deletion of every later step', 'e1 w1', 'e1', undefined],
  ])('continues correctly after %s', (_description, executedIds, stepIds, expectedId) => {
    const stepResults = parseSteps(executedIds).map(({ id }) => ({ stepId: id }));

    expect(findNextStep(parseSteps(stepIds), stepResults)?.id).toBe(expectedId);
  });
});

describe('assignStepIds', () => {
  const buildEmail = (subject, body) => ({ type: 'send_email', subject, body });
  const [first, second] = [buildEmail('A', 'a'), buildEmail('B', 'b')];
  const storedSteps = [
    { ...first, id: 'first' },
    { ...second, id: 'second' },
  ];
  const newId = expect.stringMatching(/^[0-9a-f-]{36}$/);

  test.each([
    ['an insertion', [buildEmail('C', 'c'), first, second], [newId, 'first', 'second']],
    ['a reordering', [second, first], ['second', 'first']],
    ['a rewrite', [buildEmail('C', 'c'), second], ['first', 'second']],
    [
      'an insertion and an edit',
      [buildEmail('C', 'c'), buildEmail('A', 'edited'), second],
      [newId, 'first', 'second'],
    ],
  ])('keeps the stored ids through %s', (_description, steps, expectedIds) => {
    expect(assignStepIds(steps, storedSteps).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('a send window of weekdays from 9 to 17 in New York', () => {
  const workspace = { timeZone: 'America/New_York', businessHours: { holidays: ['2027-01-18'] } };
  const sendWindow = {
    intervals: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '17:00' })),
  };

  test.each([
    ['2027-01-08T08:59:00-05:00', false],
    ['2027-01-08T09:00:00-05:00', true],
    ['2027-01-08T17:00:00-05:00', false],
    ['2027-01-09T12:00:00-05:00', false],
  ])('at %s is open: %s', (instant, expected) => {
    expect(isWindowOpen(workspace, sendWindow, new Date(instant))).toBe(expected);
  });

  test.each([
    ['skips a weekend', '2027-01-08T10:00:00-05:00', 2, '2027-01-12T10:00:00-05:00'],
    ['skips a holiday', '2027-01-15T10:00:00-05:00', 1, '2027-01-19T10:00:00-05:00'],
    ['ends within the window', '2027-01-11T20:00:00-05:00', 1, '2027-01-13T09:00:00-05:00'],
    ['keeps the local time', '2027-03-12T10:00:00-05:00', 1, '2027-03-15T10:00:00-04:00'],
  ])('gives a wait that %s', (_description, startAt, days, expectedEnd) => {
    expect(calculateWaitEnd(workspace, sendWindow, new Date(startAt), days)).toEqual(
      new Date(expectedEnd),
    );
  });
});

test('a wait counts calendar days without a send window', () => {
  const waitEnd = calculateWaitEnd({ timeZone: 'UTC' }, null, new Date('2027-01-08T10:00Z'), 1.5);

  expect(waitEnd).toEqual(new Date('2027-01-09T22:00Z'));
});
