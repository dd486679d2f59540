/** Returns null without data. A forwarded message can be opened and also bounce, hence the cap. */
export function calculateRate(count, totalCount) {
  return totalCount > 0 ? Math.min(1, count / totalCount) : null;
}

export function calculateWinRate({ wonCount, lostCount }) {
  return calculateRate(wonCount, wonCount + lostCount);
}
