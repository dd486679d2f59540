import { writeDerivedValues } from '../../core/records/recordStore.js';
import { HELD_STEP } from './emailConsent.js';

export const RUN_HISTORY_SIZE = 100;

// A run whose email waits for a confirmation is kept for at least this long.
const HELD_RUN_RETENTION_DAYS = 7;

/** Keeps every run of an originating event that is still in progress: insertRuns reads them. */
export async function pruneRunHistory(context, workflowId) {
  await writeDerivedValues(
    context,
    `DELETE FROM workflow_runs AS expired
     WHERE workspace_id = $workspaceId AND workflow_id = $workflowId AND status <> 'queued'
       AND sequence_number <= (
         SELECT sequence_number FROM workflow_runs
         WHERE workspace_id = $workspaceId AND workflow_id = $workflowId AND status <> 'queued'
         ORDER BY sequence_number DESC OFFSET $historySize LIMIT 1
       )
       AND NOT (steps @> $heldStepsJson::jsonb AND created_at > now() - interval '${HELD_RUN_RETENTION_DAYS} days')
       AND NOT EXISTS (
         SELECT 1 FROM workflow_runs
         WHERE workspace_id = $workspaceId AND origin_event_id = expired.origin_event_id
           AND status = 'queued'
       )
       AND NOT EXISTS (
         SELECT 1 FROM workflow_events
         WHERE workspace_id = $workspaceId AND parent_id = expired.parent_id
       )`,
    { workflowId, historySize: RUN_HISTORY_SIZE, heldStepsJson: JSON.stringify([HELD_STEP]) },
  );
}
