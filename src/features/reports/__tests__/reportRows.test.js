import { rankRows } from '../reportRows';

const CHART = { type: 'stacked', keys: ['wonAmount'] };
const ROWS = ['50.00', '200.00', '50.00'].map((wonAmount) => ({ values: { wonAmount } }));

test('ranks the largest row first, and gives equal rows one rank', () => {
  expect(rankRows({ key: 'owner', chart: CHART, rows: ROWS })).toMatchObject([
    { rank: 1, fraction: 1 },
    { rank: 2, fraction: 0.25 },
    { rank: 2, fraction: 0.25 },
  ]);
});

test('keeps months in their order', () => {
  const rows = rankRows({ key: 'month', chart: CHART, rows: ROWS });

  expect(rows.map((row) => row.fraction)).toEqual([0.25, 1, 0.25]);
});

test('gives no rank when all rows score zero', () => {
  const zeroRows = ['0.00', '0.00'].map((wonAmount) => ({ values: { wonAmount } }));

  const rows = rankRows({ key: 'owner', chart: CHART, rows: zeroRows });

  expect(rows.map((row) => row.rank)).toEqual([undefined, undefined]);
});
