import { Op } from 'sequelize';
import { Template } from '../../../models/Template.js';
import { Workflow } from '../../../models/Workflow.js';
import { WorkflowRun } from '../../../models/WorkflowRun.js';
import { findRecord, findRecordByKey } from '../../core/records/recordStore.js';
import {
  cancelFailedDeliveries,
  isMessageCancelled,
} from '../../mail/messages/messageDeliveries.js';
import { lockMessage } from '../../mail/messages/messageStore.js';
import { findConsentSkipReason } from './emailConsent.js';
import { saveRunSteps } from './workflowRuns.js';

/** @type {import('../../mail/delivery/preconditions.js').MailPrecondition} */
export const WORKFLOW_EMAIL_PRECONDITION = {
  name: 'workflow-email',
  async isSatisfied(context, { workflowId, templateId, formMailState, parent }) {
    const workflow = await findRecordByKey(context, Workflow, { id: workflowId, enabled: true });
    const template = await findRecordByKey(context, Template, { id: templateId, enabled: true });
    return (
      Boolean(workflow && template) && !findConsentSkipReason({ formMailState }, parent.record)
    );
  },
};

/** Returns the outcome of the step that queued `message`. */
export function buildEmailOutcome(message) {
  const { id: messageId, deliveryStatus, deliveryError, recipientDeliveries } = message;
  if (isMessageCancelled(message)) {
    return { status: 'skipped', messageId, skipReason: recipientDeliveries[0].reason };
  }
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

/** A retried run sends new emails, so a retry of its failed ones would deliver second copies. */
export async function cancelFailedEmails(context, run) {
  const failedSteps = run.steps.filter(({ status, messageId }) => status === 'failed' && messageId);
  for (const { messageId } of failedSteps) {
    const message = await lockMessage(context, { id: messageId });
    if (message) {
      await cancelFailedDeliveries(context, message);
    }
  }
}
