import { Op } from 'sequelize';
import { WorkflowRun } from '../../../models/WorkflowRun.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { listNewlyConsentingIds } from '../../core/people/consent.js';
import { findRecords } from '../../core/records/recordStore.js';
import { saveRunSteps, WORKFLOW_QUEUE_NAME } from './workflowRuns.js';

export const HELD_STEP = { skipReason: 'awaits_confirmation' };

/**
 * Returns why a lead gets no email now, if there is a reason. An email that the lead's own form post
 * causes is the answer to it, which an unticked box does not refuse.
 */
export function findConsentSkipReason({ formMailState }, { consent }) {
  if (!consent || consent.status === 'granted') {
    return undefined;
  }
  if (!formMailState) {
    return 'no_consent';
  }
  const isHeld = consent.status === 'pending' && formMailState === 'allowed';
  return isHeld ? HELD_STEP.skipReason : undefined;
}

/** A visitor can post a form again before confirming, so each workflow releases only one run. */
async function releaseLeadEmails(context, leadId) {
  const where = { parentId: leadId, stopReason: null, steps: { [Op.contains]: [HELD_STEP] } };
  const runs = await findRecords(context, WorkflowRun, where, {
    order: ['sequenceNumber'],
    lock: true,
  });

  for (const run of runs) {
    const isLatest = run === runs.findLast(({ workflowId }) => workflowId === run.workflowId);
    const outcome = isLatest
      ? { status: 'pending' }
      : { status: 'skipped', skipReason: 'no_consent' };
    const steps = run.steps.map((step) =>
      step.skipReason === HELD_STEP.skipReason ? { action: step.action, ...outcome } : step,
    );
    await saveRunSteps(context, run, steps);
    enqueueJobAfterCommit(context, WORKFLOW_QUEUE_NAME, run);
  }
}

export async function releaseHeldEmails(context, events) {
  for (const leadId of listNewlyConsentingIds(events)) {
    await releaseLeadEmails(context, leadId);
  }
}
