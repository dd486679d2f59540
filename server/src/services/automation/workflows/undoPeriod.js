import { HistoryEntry } from '../../../models/HistoryEntry.js';
import { findRecords } from '../../core/records/recordStore.js';

// The app offers Undo for 5 s, and that edit then needs time to arrive.
const UNDO_PERIOD_MS = 10_000;

/** The triggers whose edit the app offers to undo, with the field that it changes. */
const UNDOABLE_FIELD_BY_TRIGGER = {
  stage_changed: 'stageId',
  deal_won: 'status',
  deal_lost: 'status',
};

/** Lists members' edits of one field, oldest first. */
async function listFieldEdits(context, recordId, field) {
  const entries = await findRecords(
    context,
    HistoryEntry,
    { recordId, op: 'update', actorType: 'member' },
    { order: ['sequenceNumber'] },
  );
  return entries
    .filter(({ newValues }) => field in newValues)
    .map(({ sequenceNumber, editedAt, oldValues, newValues }) => ({
      sequenceNumber,
      editedAt,
      oldValue: oldValues[field],
      newValue: newValues[field],
    }));
}

/** An edit that reverses an Undo is the original edit made again. */
function isUndo(edits, index) {
  const [previousEdit, edit] = [edits[index - 1], edits[index]];
  return (
    index > 0 &&
    edit.newValue === previousEdit.oldValue &&
    edit.editedAt - previousEdit.editedAt <= UNDO_PERIOD_MS &&
    !isUndo(edits, index - 1)
  );
}

/** Returns the values that hold back a run's messages, when a member can undo the triggering edit. */
export async function buildUndoPeriod(context, trigger, record) {
  const field = UNDOABLE_FIELD_BY_TRIGGER[trigger];
  if (!field || context.actor.type !== 'member') {
    return {};
  }

  const edits = await listFieldEdits(context, record.id, field);
  return {
    historySequenceNumber: edits.at(-1).sequenceNumber,
    mailDueAt: new Date(Date.now() + UNDO_PERIOD_MS),
  };
}

/** Tells whether the edit that started `run` was taken back, or took back another. */
export async function isTriggerUndone(context, trigger, run) {
  if (!run.historySequenceNumber) {
    return false;
  }

  const edits = await listFieldEdits(context, run.parentId, UNDOABLE_FIELD_BY_TRIGGER[trigger]);
  const index = edits.findIndex((edit) => edit.sequenceNumber === run.historySequenceNumber);
  if (index === -1) {
    return false;
  }
  const restoresOldValue = (edit) => edit.newValue === edits[index].oldValue;
  return isUndo(edits, index) || edits.slice(index + 1).some(restoresOldValue);
}
