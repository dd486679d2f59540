import { sumOpportunities, summarizePipeline } from '../opportunityTotals';

const stages = [
  { id: 'demo', probability: 25 },
  { id: 'proposal', probability: 50 },
];

function buildOpportunity(values) {
  return { amount: '10.01', status: 'open', stageId: 'proposal', ...values };
}

test('rounds the weighted sum once', () => {
  const opportunities = [buildOpportunity(), buildOpportunity(), buildOpportunity()];

  expect(sumOpportunities(opportunities, stages)).toEqual({
    count: 3,
    amount: '30.03',
    weightedAmount: '15.02',
  });
});

test.each([
  ['won', '10.01'],
  ['lost', '0.00'],
])('weights a %s opportunity as %s', (status, expectedAmount) => {
  expect(sumOpportunities([buildOpportunity({ status })], stages).weightedAmount).toBe(
    expectedAmount,
  );
});

test('uses the stage’s probability and not the one cached on the opportunity', () => {
  const opportunity = buildOpportunity({ amount: '100.00', probability: 90 });

  expect(sumOpportunities([opportunity], stages).weightedAmount).toBe('50.00');
});

test('leaves closed opportunities out of their stage’s total', () => {
  const totals = summarizePipeline(
    [buildOpportunity(), buildOpportunity({ status: 'won' })],
    stages,
  );

  expect(totals).toMatchObject({ stages: [{ count: 0 }, { count: 1 }], won: { count: 1 } });
});
