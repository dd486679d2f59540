import { hash } from 'node:crypto';
import { settings } from '../../../config/settings.js';
import { FormSubmission } from '../../../models/FormSubmission.js';
import { insertRecord } from '../../core/records/recordStore.js';
import { queryPreparedRows } from '../../core/records/rowStatements.js';
import { acquireWorkspaceLock } from '../../core/records/transactions.js';
import { getDailyMailLimit } from '../../mail/outgoing/mailQuota.js';
import { requestConfirmation } from './consentConfirmation.js';
import { CONSENT_FIELD_NAME, readConsent, recordConsent } from './formConsent.js';
import { mapFieldsToLead } from './formFields.js';
import { captureLead } from './leadCapture.js';

const DUPLICATE_WINDOW_MINUTES = 10;
const MAX_MAILED_SUBMISSIONS_PER_ADDRESS = 3;

// Forms must leave most of a small quota to the members' own mail.
const MAX_MAIL_LIMIT_SHARE = 0.1;

function hashValues(...values) {
  return hash('sha256', JSON.stringify(values), 'base64url');
}

/** The counts are of the submissions that could cause mail, so the daily limit bounds the scan. */
async function readRecentSubmissions(context, keys) {
  const [recentSubmissions] = await queryPreparedRows(
    context,
    `SELECT count(*)::integer AS "workspaceCount",
       (count(*) FILTER (WHERE email_key = $emailKey))::integer AS "addressCount",
       (count(*) FILTER (WHERE client_key = $clientKey AND created_at > now() - interval '1 hour'))::integer
         AS "clientCount",
       EXISTS (
         SELECT 1 FROM form_submissions
         WHERE workspace_id = $workspaceId AND fingerprint = $fingerprint
           AND created_at > now() - interval '${DUPLICATE_WINDOW_MINUTES} minutes'
       ) AS "hasDuplicate"
     FROM form_submissions
     WHERE workspace_id = $workspaceId AND allows_mail AND created_at > now() - interval '1 day'`,
    keys,
  );
  return recentSubmissions;
}

function isWithinMailLimits(workspace, { workspaceCount, addressCount, clientCount }) {
  const quotaShare = getDailyMailLimit(workspace) * MAX_MAIL_LIMIT_SHARE;
  return (
    workspaceCount < Math.min(settings.formMailsPerDay, quotaShare) &&
    addressCount < MAX_MAILED_SUBMISSIONS_PER_ADDRESS &&
    clientCount < settings.formMailsPerClientHour
  );
}

/**
 * Captures a post of a public form once, with its consent.
 * @param {object} post `source`, `fields` and `customAnswers` are as for captureLead. `form` has
 *   the consent settings, and `clientAddress` is the visitor's IP address or network.
 * @returns {Promise<{ capture: object | null, needsConfirmation: boolean }>} `capture` is the result
 *   of captureLead, or null for a post that repeats a recent one.
 */
export async function captureFormPost(postContext, post) {
  const { source, fields, customAnswers, clientAddress } = post;
  const consent = readConsent(postContext, post);
  const leadFields = consent ? fields.filter(({ name }) => name !== CONSENT_FIELD_NAME) : fields;
  const { email } = mapFieldsToLead(leadFields, source.kind).values;
  const needsConfirmation = Boolean(email) && consent?.status === 'pending';

  const keys = {
    fingerprint: hashValues(source.id, fields, customAnswers),
    clientKey: hashValues(source.workspaceId, clientAddress),
    emailKey: email ? hashValues(source.workspaceId, email.toLowerCase()) : null,
  };
  await acquireWorkspaceLock(postContext, `form:${keys.fingerprint}`);
  const { hasDuplicate, ...counts } = await readRecentSubmissions(postContext, keys);
  if (hasDuplicate) {
    return { capture: null, needsConfirmation };
  }

  const isLimited = Boolean(email) && !isWithinMailLimits(postContext.workspace, counts);
  const context = { ...postContext, formMailState: isLimited ? 'limited' : 'allowed' };
  const capture = await captureLead(context, source, leadFields, customAnswers);
  const submission = await insertRecord(context, FormSubmission, {
    ...keys,
    leadId: capture.lead.id,
    allowsMail: Boolean(email) && !isLimited,
    consent: needsConfirmation ? consent : null,
  });

  if (consent) {
    await recordConsent(context, capture, consent);
  }
  if (needsConfirmation) {
    await requestConfirmation(context, capture.lead, submission);
  }
  return { capture, needsConfirmation };
}
