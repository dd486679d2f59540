import {
  addDraft,
  addRecords,
  EMPTY_SELECTION,
  isRecordSelected,
  toggleRecord,
} from '../selection/selectionState';

const MATCH = { id: 'match', isMatch: true };
const OTHER = { id: 'other', isMatch: false };
const DRAFT = { id: 'draft', recordCount: 900, includesRecord: (record) => record.isMatch };
const OTHER_DRAFT = { ...DRAFT, id: 'other-draft', includesRecord: (record) => !record.isMatch };

function selectAll(state, draft) {
  return addDraft(state, draft, (ids) => [MATCH, OTHER].filter(({ id }) => ids.includes(id)));
}

test('adds the matches of a search to the earlier selection, each once', () => {
  const state = addRecords(toggleRecord(EMPTY_SELECTION, OTHER), [MATCH, OTHER]);

  expect(state.pickedIds).toEqual(['other', 'match']);
});

test('keeps only the picked records that a draft lacks', () => {
  const state = addRecords(EMPTY_SELECTION, [MATCH, OTHER]);

  expect(selectAll(state, DRAFT).pickedIds).toEqual(['other']);
});

test('excludes a deselected record of a draft', () => {
  const state = toggleRecord(selectAll(EMPTY_SELECTION, DRAFT), MATCH);

  expect(state).toMatchObject({ pickedIds: [], excludedIds: ['match'] });
  expect(isRecordSelected(state, MATCH)).toBe(false);
});

test('picks a record outside a draft', () => {
  const state = toggleRecord(selectAll(EMPTY_SELECTION, DRAFT), OTHER);

  expect(state).toMatchObject({ pickedIds: ['other'], excludedIds: [] });
});

test('keeps the records of a draft selected beside those of the next', () => {
  const state = selectAll(selectAll(EMPTY_SELECTION, DRAFT), OTHER_DRAFT);

  expect([MATCH, OTHER].map((record) => isRecordSelected(state, record))).toEqual([true, true]);
});

test('keeps a record deselected unless the next draft matches it', () => {
  const state = toggleRecord(selectAll(EMPTY_SELECTION, DRAFT), MATCH);

  expect(selectAll(state, OTHER_DRAFT).excludedIds).toEqual(['match']);
  expect(selectAll(state, DRAFT).excludedIds).toEqual([]);
});
