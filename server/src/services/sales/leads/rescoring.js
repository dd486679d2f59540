import { isEqual } from 'es-toolkit';
import { Op } from 'sequelize';
import { Lead } from '../../../models/Lead.js';
import { RescoreRequest } from '../../../models/RescoreRequest.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import {
  deleteRecords,
  findRecord,
  findRecords,
  insertRecord,
  writeDerivedValues,
} from '../../core/records/recordStore.js';
import { acquireWorkspaceLock, runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { calculateScore, loadScoringRules, SCORING_LOCK_NAME } from './scoring.js';

export const RESCORE_QUEUE_NAME = 'rescore';

// Edits to a batch's leads, and all of the workspace's commits, wait while the batch commits.
const RESCORE_BATCH_SIZE = 200;

/** Replaces any unfinished request, whose job then stops at its next batch. */
export async function requestRescore(context) {
  await deleteRecords(context, RescoreRequest, {});
  const rescoreRequest = await insertRecord(context, RescoreRequest, {});
  enqueueJobAfterCommit(context, RESCORE_QUEUE_NAME, rescoreRequest);
}

export function findRescoreRequests() {
  return RescoreRequest.findAll({ raw: true });
}

/** Rescores the leads after `previousLeadId` and returns the last id, or null at the end. */
async function rescoreBatch(context, previousLeadId) {
  const leads = await findRecords(
    context,
    Lead,
    previousLeadId ? { id: { [Op.gt]: previousLeadId } } : {},
    { order: ['id'], limit: RESCORE_BATCH_SIZE, lock: true },
  );
  const scoringRules = await loadScoringRules(context);

  const changedScores = leads.flatMap((lead) => {
    const { score, scoreBreakdown } = calculateScore(lead, scoringRules);
    return isEqual(scoreBreakdown, lead.scoreBreakdown)
      ? []
      : { id: lead.id, score, scoreBreakdown };
  });
  await writeDerivedValues(
    context,
    `UPDATE leads SET score = changed.score, score_breakdown = changed."scoreBreakdown"
     FROM jsonb_to_recordset($changedScores) AS changed (id uuid, score integer, "scoreBreakdown" jsonb)
     WHERE leads.workspace_id = $workspaceId AND leads.id = changed.id`,
    { changedScores: JSON.stringify(changedScores) },
  );
  return leads.at(-1)?.id ?? null;
}

/** `resumeAfterId` is the last lead that the job rescored before it yielded. */
export async function rescoreLeads({ workspaceId, id, resumeAfterId = null }, yieldIfDue) {
  const context = await findSystemContext(workspaceId, 'maintenance');
  if (!context) {
    return;
  }

  // Leads that were scored with the previous rules must be committed before the scan starts.
  await runInTransaction(context, (lockContext) =>
    acquireWorkspaceLock(lockContext, SCORING_LOCK_NAME),
  );

  const rescoreBatchAfter = (leadId) =>
    runInTransaction(context, (batchContext) => rescoreBatch(batchContext, leadId));

  let lastLeadId = await rescoreBatchAfter(resumeAfterId);
  while (lastLeadId && (await findRecord(context, RescoreRequest, { id }))) {
    await yieldIfDue({ resumeAfterId: lastLeadId });
    lastLeadId = await rescoreBatchAfter(lastLeadId);
  }

  await deleteRecords(context, RescoreRequest, { id });
}
