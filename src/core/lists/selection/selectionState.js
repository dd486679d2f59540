/**
 * @typedef {object} SelectionState
 * @property {string[]} pickedIds Records that were picked by hand, outside `draft`.
 * @property {string[]} excludedIds Records of `draft` that were deselected.
 * @property {{ id: string, recordCount: number, includesRecord: Function }} [draft] The matches
 *   of "Select all", which the server holds as a draft bulk job.
 */

/** @type {SelectionState} */
export const EMPTY_SELECTION = { pickedIds: [], excludedIds: [] };

function toggleId(ids, id) {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

function isInDraft({ draft, pickedIds }, record) {
  return Boolean(draft?.includesRecord(record)) && !pickedIds.includes(record.id);
}

export function isRecordSelected(state, record) {
  return isInDraft(state, record)
    ? !state.excludedIds.includes(record.id)
    : state.pickedIds.includes(record.id);
}

export function toggleRecord(state, record) {
  return isInDraft(state, record) || state.excludedIds.includes(record.id)
    ? { ...state, excludedIds: toggleId(state.excludedIds, record.id) }
    : { ...state, pickedIds: toggleId(state.pickedIds, record.id) };
}

export function addRecords(state, records) {
  return records
    .filter((record) => !isRecordSelected(state, record))
    .reduce((nextState, record) => toggleRecord(nextState, record), state);
}

/**
 * Adds the matches of `draft`, which on the server also holds the records of `state.draft`.
 * @param {(ids: string[]) => object[]} findRecords
 */
export function addDraft(state, draft, findRecords) {
  const includesRecord = (record) =>
    draft.includesRecord(record) || Boolean(state.draft?.includesRecord(record));
  const removeMatches = (ids) => {
    const matches = findRecords(ids).filter(draft.includesRecord);
    return ids.filter((id) => !matches.some((match) => match.id === id));
  };

  return {
    draft: { ...draft, includesRecord },
    pickedIds: removeMatches(state.pickedIds),
    excludedIds: removeMatches(state.excludedIds),
  };
}
