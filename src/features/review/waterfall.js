const SIGN_BY_MOVEMENT = { added: 1, resized: 1, won: -1, lost: -1, removed: -1 };

/** Lists `{ part, amount, base }` from left to right. A bar spans from `base` to `base + amount`. */
export function listWaterfallBars(review) {
  let level = Number(review.startAmount);
  const bars = [{ part: 'start', amount: level, base: 0 }];

  for (const [part, sign] of Object.entries(SIGN_BY_MOVEMENT)) {
    const amount = sign * review[`${part}Amount`] || 0;
    if (amount !== 0 || part !== 'removed') {
      bars.push({ part, amount, base: level, isMovement: true });
    }
    level += amount;
  }
  return [...bars, { part: 'end', amount: Number(review.endAmount), base: 0 }];
}
