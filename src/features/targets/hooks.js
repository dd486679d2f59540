import Big from 'big.js';
import { useCachedMatches } from '../../sync/useRecordList';

/** Sums the month's targets that the member may read, or those of `memberId`. Null without any. */
export function useTargetAmount(month, memberId) {
  const targets = useCachedMatches('targets', { month, memberId });
  const total = targets.reduce((sum, { amount }) => sum.plus(amount), Big(0));
  return total.gt(0) ? total.toFixed(2) : null;
}
