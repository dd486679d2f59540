import { buildStageHistory } from '../stageHistory';

const DAY_MS = 86_400_000;
const currentTime = new Date(2027, 0, 20).getTime();
const stageChanges = [
  { toStageName: 'Demo', at: new Date(2027, 0, 1).toISOString() },
  { toStageName: 'Proposal', at: new Date(2027, 0, 4).toISOString() },
];

test('measures each stage until the next change, and the current stage until now', () => {
  expect(buildStageHistory(stageChanges, { status: 'open' }, currentTime)).toMatchObject([
    { toStageName: 'Proposal', durationMs: 16 * DAY_MS, isCurrent: true },
    { toStageName: 'Demo', durationMs: 3 * DAY_MS, isCurrent: false },
  ]);
});

test('ends the last stage of a closed opportunity on its close date', () => {
  const [lastEntry] = buildStageHistory(
    stageChanges,
    { status: 'won', closeDate: '2027-01-09' },
    currentTime,
  );

  expect(Math.floor(lastEntry.durationMs / DAY_MS)).toBe(5);
});
