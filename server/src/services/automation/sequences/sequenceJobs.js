import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { queryRows } from '../../core/records/transactions.js';
import { isWindowOpen } from './sendWindow.js';

export const SEQUENCE_QUEUE_NAME = 'sequences';

/** A sequence has one job, for all of its enrollments. */
export function enqueueSequenceJob(context, sequenceId) {
  const row = { id: sequenceId, workspaceId: context.workspaceId };
  enqueueJobAfterCommit(context, SEQUENCE_QUEUE_NAME, row);
}

/** Reads one index entry for each enabled sequence, however many enrollments wait. */
export async function findDueSequences() {
  const now = new Date();
  const rows = await queryRows(
    {},
    `SELECT sequences.id, workspace_id AS "workspaceId", send_window AS "sendWindow",
       time_zone AS "timeZone", business_hours AS "businessHours"
     FROM sequences JOIN workspaces ON workspaces.id = workspace_id
     WHERE enabled AND workspaces.deleted_at IS NULL AND EXISTS (
       SELECT 1 FROM sequence_enrollments
       WHERE workspace_id = sequences.workspace_id AND sequence_id = sequences.id
         AND status = 'active' AND next_step_at <= $now
     )`,
    { now },
  );
  return rows
    .filter(({ sendWindow, ...workspace }) => isWindowOpen(workspace, sendWindow, now))
    .map(({ id, workspaceId }) => ({ id, workspaceId }));
}
