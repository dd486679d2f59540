import { calculateFlags, indexLastActivityTimes } from '../opportunityFlags';

const CURRENT_TIME = Date.parse('2027-02-01T00:00:00Z');
const RECENT_INSTANT = '2027-01-25T00:00:00Z';
const OLD_INSTANT = '2027-01-01T00:00:00Z';
const OPPORTUNITY = { id: 'deal', closeDate: '2027-03-01', stageEnteredAt: OLD_INSTANT };

test.each([
  [{ kind: 'call' }, false],
  [{ kind: 'task', done: true }, false],
  [{ kind: 'task', done: false }, true],
  [{ kind: 'note', event: { type: 'conflict' } }, true],
])('after the recent activity %j, isQuiet is %s', (values, expectedResult) => {
  const times = indexLastActivityTimes([
    { parentId: 'deal', at: RECENT_INSTANT, updatedAt: RECENT_INSTANT, ...values },
  ]);

  expect(calculateFlags(OPPORTUNITY, times.get('deal'), CURRENT_TIME).isQuiet).toBe(expectedResult);
});

test.each([
  [RECENT_INSTANT, true],
  [OLD_INSTANT, false],
])('after a postponement at %s, isSlipped is %s', (slippedAt, expectedResult) => {
  const opportunity = { ...OPPORTUNITY, slippedFromDate: '2027-02-10', slippedAt };

  expect(calculateFlags(opportunity, undefined, CURRENT_TIME).isSlipped).toBe(expectedResult);
});
