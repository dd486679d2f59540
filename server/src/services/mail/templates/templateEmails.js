import { buildSystemContext } from '../../core/access/actors.js';
import { withholdFormMail } from '../outgoing/formMail.js';
import { isPersonSuppressed } from '../suppressions/suppressions.js';
import { buildUnsubscribeHeaders, buildUnsubscribeUrl } from '../suppressions/unsubscribeLinks.js';
import { loadMergeValues } from './mergeValues.js';
import { renderTemplate } from './templateRendering.js';
import { queueMessage } from '../messages/outgoingMessages.js';
import { getRecipient } from '../messages/recipients.js';

/**
 * Emails `template` as the system to the person of a lead, contact, opportunity or ticket. The
 * email appears on the record with its delivery status. Suppression applies only to leads.
 * @param {import('../../core/timeline/activities.js').Parent} parent
 * @param {object} precondition As for queueMail.
 * @returns {Promise<{ message: object } | { skipReason: 'automated_mail' | 'no_email' | 'suppressed' | 'form_mail_limit' }>}
 */
export async function sendTemplateEmail(callerContext, parent, template, precondition) {
  const context =
    callerContext.actor.type === 'system'
      ? callerContext
      : buildSystemContext(callerContext, 'mail');
  if (context.isAutomatedMail || parent.record.isAutomated) {
    return { skipReason: 'automated_mail' };
  }
  const recipient = await getRecipient(context, parent);
  if (!recipient.email) {
    return { skipReason: 'no_email' };
  }
  const isLead = parent.type === 'lead';
  if (isLead && (await isPersonSuppressed(context, parent.record))) {
    return { skipReason: 'suppressed' };
  }
  if (await withholdFormMail(context)) {
    return { skipReason: 'form_mail_limit' };
  }

  const mergeValues = await loadMergeValues(context, parent, recipient);
  const unsubscribeUrl = isLead ? buildUnsubscribeUrl(context.workspaceId, recipient.email) : null;
  const message = await queueMessage(context, parent, {
    ...renderTemplate(context.workspace, template, mergeValues, { unsubscribeUrl }),
    recipient,
    precondition,
    templateKind: template.kind,
    headers: unsubscribeUrl && buildUnsubscribeHeaders(unsubscribeUrl),
  });
  return { message };
}
