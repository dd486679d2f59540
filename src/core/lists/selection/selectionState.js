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

/** Replaces any earlier draft, and keeps the `pickedRecords` that the new one lacks. */
export function buildDraftSelection(draft, pickedRecords) {
  const otherRecords = pickedRecords.filter((record) => !draft.includesRecord(record));
  return { draft, pickedIds: otherRecords.map(({ id }) => id), excludedIds: [] };
}
