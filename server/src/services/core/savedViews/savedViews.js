import { ConflictError } from '../../../errors.js';
import { SavedView } from '../../../models/SavedView.js';
import { getActingMember } from '../access/actors.js';
import { normalizeValues } from '../records/normalization.js';
import {
  countRecords,
  deleteRecords,
  insertRecord,
  saveRecordChanges,
} from '../records/recordStore.js';

const MAX_SAVED_VIEW_COUNT = 50;

export async function createSavedView(context, input) {
  const memberId = getActingMember(context).id;
  if ((await countRecords(context, SavedView, { memberId })) >= MAX_SAVED_VIEW_COUNT) {
    throw new ConflictError(
      'LIMIT_REACHED',
      `A member can have at most ${MAX_SAVED_VIEW_COUNT} SavedView records`,
    );
  }
  return insertRecord(context, SavedView, { ...normalizeValues(input), memberId });
}

export function updateSavedView(context, savedView, changes) {
  return saveRecordChanges(context, SavedView, savedView, normalizeValues(changes));
}

export async function deleteSavedView(context, savedView) {
  await deleteRecords(context, SavedView, { id: savedView.id });
}
