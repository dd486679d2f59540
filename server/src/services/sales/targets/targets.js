import { Target } from '../../../models/Target.js';
import {
  deleteRecords,
  findRecordByKey,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { addUnusedIdAlias } from '../../core/sync/recordAliases.js';
import { getAssignableMember } from '../../core/workspaces/memberLookup.js';

export function updateTarget(context, target, changes) {
  return saveRecordChanges(context, Target, target, changes);
}

/** Two phones can set the same member's month, so a second target joins the first. */
export async function createTarget(context, input) {
  const { id, memberId, month, amount } = input;
  await getAssignableMember(context, memberId, 'opportunities.edit', 'memberId');

  const target = await findRecordByKey(context, Target, { memberId, month }, { lock: true });
  if (!target) {
    return insertRecord(context, Target, input);
  }
  await addUnusedIdAlias(context, id, target.id);
  return updateTarget(context, target, { amount });
}

export async function deleteTarget(context, target) {
  await deleteRecords(context, Target, { id: target.id });
}
