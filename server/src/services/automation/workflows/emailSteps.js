import { Op } from 'sequelize';
import { WorkflowRun } from '../../../models/WorkflowRun.js';
import { findRecord } from '../../core/records/recordStore.js';
import { saveRunSteps } from './workflowRuns.js';

/** Returns the outcome of the step that queued `message`. */
export function buildEmailOutcome({ id: messageId, deliveryStatus, deliveryError }) {
  if (deliveryStatus !== 'failed') {
    return { status: 'succeeded', messageId };
  }
  const error = { code: 'EMAIL_NOT_DELIVERED', message: deliveryError };
  return { status: 'failed', messageId, error };
}

/** A step fails with its email, and succeeds again when a member retries that email. */
export async function applyDeliveryStatusToRun(context, message) {
  if (!message.mail.isAutomated) {
    return;
  }
  const where = { steps: { [Op.contains]: [{ messageId: message.id }] } };
  const run = await findRecord(context, WorkflowRun, where, { lock: true });
  if (!run) {
    return;
  }

  const steps = run.steps.map((step) =>
    step.messageId === message.id ? { action: step.action, ...buildEmailOutcome(message) } : step,
  );
  await saveRunSteps(context, run, steps);
}
