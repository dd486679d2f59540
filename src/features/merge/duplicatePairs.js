import { t } from 'i18next';
import { listEffects } from '../../sync/outboxItems';

/** @typedef {{ reasons: ('name' | 'phone')[], survivor: object, duplicate: object }} DuplicatePair */

function isOpenPair({ survivor, duplicate }) {
  return (
    Boolean(survivor && duplicate) &&
    !survivor.nonDuplicateIds?.includes(duplicate.id) &&
    !duplicate.nonDuplicateIds?.includes(survivor.id)
  );
}

/**
 * Returns `pairs` with an `id` and the phone's version of their records. It leaves out a pair that
 * is dismissed, or that has a deleted record.
 * @param {DuplicatePair[]} pairs
 */
export function listOpenPairs(pairs, { cachedRecords, outboxItems, isCacheComplete }) {
  const recordsById = new Map(cachedRecords.map((record) => [record.id, record]));
  const pendingEffects = outboxItems.filter((item) => !item.error).flatMap(listEffects);

  function findCurrentRecord(serverRecord) {
    if (isCacheComplete || recordsById.has(serverRecord.id)) {
      return recordsById.get(serverRecord.id);
    }
    const effect = pendingEffects.findLast(({ payload }) => payload.id === serverRecord.id);
    return effect?.op === 'delete' ? undefined : { ...serverRecord, ...effect?.payload };
  }

  return pairs
    .map(({ reasons, survivor, duplicate }) => ({
      id: `${survivor.id} ${duplicate.id}`,
      reasons,
      survivor: findCurrentRecord(survivor),
      duplicate: findCurrentRecord(duplicate),
    }))
    .filter(isOpenPair);
}

/** @param {DuplicatePair} pair */
export function describeReasons({ reasons }) {
  return t(`merge:suggestions.reasons.${reasons.length > 1 ? 'all' : reasons[0]}`);
}

/** Returns the route parameters of the merge screen for a suggested pair. */
export function buildSuggestionParams(entity, { survivor, duplicate }) {
  return { entity, survivorId: survivor.id, duplicateId: duplicate.id, isSuggested: true };
}
