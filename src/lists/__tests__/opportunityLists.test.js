import { buildListMatcher, getListComparator } from '../listQuery';

const opportunity = { status: 'lost', ownerId: null, closeDate: '2027-05-01', lostReason: 'Price' };

test.each([
  [{ status: 'won,lost' }, true],
  [{ status: 'open,won' }, false],
  [{ ownerId: 'none' }, true],
  [{ ownerId: 'member-id' }, false],
  [{ closeFrom: '2027-05-01', closeTo: '2027-05-01' }, true],
  [{ closeTo: '2027-04-30' }, false],
  [{ lostReason: 'price' }, true],
])('evaluates %j as %s', (filters, expectedResult) => {
  expect(buildListMatcher('opportunities', filters)(opportunity)).toBe(expectedResult);
});

test('sorts amounts as numbers', () => {
  const opportunities = [{ amount: '900.00' }, { amount: '1000.00' }];

  expect(opportunities.sort(getListComparator('opportunities', { sort: 'amount' }))[0].amount).toBe(
    '1000.00',
  );
});
