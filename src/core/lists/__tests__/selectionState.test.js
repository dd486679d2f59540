import {
  addRecords,
  buildDraftSelection,
  EMPTY_SELECTION,
  isRecordSelected,
  toggleRecord,
} from '../selection/selectionState';

const MATCH = { id: 'match', isMatch: true };
const OTHER = { id: 'other', isMatch: false };
const DRAFT = { id: 'draft', recordCount: 900, includesRecord: (record) => record.isMatch };

test('adds the matches of a search to the earlier selection, each once', () => {
  const state = addRecords(toggleRecord(EMPTY_SELECTION, OTHER), [MATCH, OTHER]);

  expect(state.pickedIds).toEqual(['other', 'match']);
});

test('keeps only the picked records that a draft lacks', () => {
  expect(buildDraftSelection(DRAFT, [MATCH, OTHER]).pickedIds).toEqual(['other']);
});

test('excludes a deselected record of a draft', () => {
  const state = toggleRecord(buildDraftSelection(DRAFT, []), MATCH);

  expect(state).toMatchObject({ pickedIds: [], excludedIds: ['match'] });
  expect(isRecordSelected(state, MATCH)).toBe(false);
});

test('picks a record outside a draft', () => {
  const state = toggleRecord(buildDraftSelection(DRAFT, []), OTHER);

  expect(state).toMatchObject({ pickedIds: ['other'], excludedIds: [] });
});
