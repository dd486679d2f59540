import { settings } from '../../../config/settings.js';
import { NotFoundError } from '../../../errors.js';
import { FormSubmission } from '../../../models/FormSubmission.js';
import { Lead } from '../../../models/Lead.js';
import { renderMailHtml } from '../../../views/render.js';
import { findRecordByKey, getRecord, updateRecords } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { signLinkToken, verifyLinkToken } from '../../core/secrets/linkTokens.js';
import { addTimelineEvent } from '../../core/timeline/activities.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { buildAddressing } from '../../mail/messages/outgoingMessages.js';
import { withholdFormMail } from '../../mail/outgoing/formMail.js';
import { queueMail } from '../../mail/outgoing/outgoingMail.js';
import { buildSalesSender } from '../../mail/outgoing/senders.js';
import { isPersonSuppressed } from '../../mail/suppressions/suppressions.js';
import { grantConsent } from './formConsent.js';

const TOKEN_PURPOSE = 'confirmation';
const CLOSING = 'If this was not you, ignore this email and nothing will change.';

/** @type {import('../../mail/delivery/preconditions.js').MailPrecondition} */
export const CONFIRMATION_PRECONDITION = {
  name: 'consent-confirmation',
  async isSatisfied(context, { submissionId, email }) {
    const submission = await findRecordByKey(context, FormSubmission, { id: submissionId });
    return submission !== null && !(await isPersonSuppressed(context, { email }));
  },
};

/** It holds nothing that the visitor typed, since anyone can type any address. */
function buildConfirmationMail({ workspace }, email, submission) {
  const token = signLinkToken(TOKEN_PURPOSE, [workspace.id, submission.id]);
  const url = `${settings.publicUrl}/public/confirmations/${token}`;
  const subject = `Confirm that you want email from ${workspace.name}`;
  const introduction = `You ticked this box on a form of ${workspace.name}:`;
  const { wording } = submission.consent;
  const button = { label: 'Yes, that was me', url };

  return {
    from: buildSalesSender(workspace),
    ...buildAddressing(workspace, { name: '', address: email, cc: [] }),
    subject,
    text: [introduction, `“${wording}”`, `Confirm it here: ${url}`, CLOSING].join('\n\n'),
    html: renderMailHtml('confirmationMail', {
      workspace,
      subject,
      introduction,
      wording,
      button,
      closing: CLOSING,
    }),
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
}

export async function requestConfirmation(context, lead, submission) {
  if (
    !lead.email ||
    (await isPersonSuppressed(context, lead)) ||
    (await withholdFormMail(context))
  ) {
    return;
  }

  const { status } = await queueMail(
    context,
    buildConfirmationMail(context, lead.email, submission),
    { precondition: { name: CONFIRMATION_PRECONDITION.name, submissionId: submission.id } },
  );
  if (status === 'queued') {
    const event = { type: 'consent_requested' };
    await addTimelineEvent(context, { type: 'lead', record: lead }, { event });
  }
}

/** Returns the `{ context, submissionId }` of a confirmation link; otherwise throws NotFoundError. */
export async function readConfirmationToken(token) {
  const [workspaceId, submissionId] = verifyLinkToken(TOKEN_PURPOSE, token);
  const context = await findSystemContext(workspaceId, 'capture');
  if (!context) {
    throw new NotFoundError(`Workspace "${workspaceId}" does not exist`);
  }
  return { context, submissionId };
}

/** Throws NotFoundError once the submission has expired or its lead is deleted. */
export async function getSubmittedConsent({ context, submissionId }) {
  return (await getRecord(context, FormSubmission, submissionId)).consent;
}

export function confirmConsent({ context: systemContext, submissionId }) {
  return runInTransaction(systemContext, async (context) => {
    // A merge and a deletion lock the lead before its submissions.
    const { leadId } = await getRecord(context, FormSubmission, submissionId);
    await findRecordByKey(context, Lead, { id: leadId }, { lock: true });

    const submission = await getRecord(context, FormSubmission, submissionId, { lock: true });
    if (submission.consent.confirmedAt) {
      return;
    }

    const confirmedAt = context.editedAt.toISOString();
    const consent = { ...submission.consent, status: 'granted', confirmedAt };
    await updateRecords(context, FormSubmission, { id: submissionId }, { consent });

    const lead = await getRecord(context, Lead, submission.leadId, { lock: true });
    await grantConsent(context, lead, consent);
  });
}
