import { NotFoundError } from '../../../errors.js';
import { Contact } from '../../../models/Contact.js';
import { Lead } from '../../../models/Lead.js';
import { selectConsent } from '../../core/people/consent.js';
import { findRecordByEmail, saveRecordChanges } from '../../core/records/recordStore.js';
import { signLinkToken, verifyLinkToken } from '../../core/secrets/linkTokens.js';
import { parseBoolean } from '../../core/text/booleanText.js';
import { addTimelineEvent } from '../../core/timeline/activities.js';

// A `form` is a landing page or a web form: a record with the contract's FormConsentFields.

export const CONSENT_FIELD_NAME = 'consent';

/** The checkbox's value proves which wording the visitor saw, also after the form is edited. */
export function buildConsentValue({ id, consentText, privacyUrl }) {
  return consentText ? signLinkToken(`consent-${id}`, [consentText, privacyUrl]) : null;
}

/** Returns `[wording, privacyUrl]`, or null for a value that buildConsentValue did not make. */
function readSignedTerms(form, value) {
  try {
    return verifyLinkToken(`consent-${form.id}`, value);
  } catch (error) {
    if (!(error instanceof NotFoundError)) {
      throw error;
    }
    return null;
  }
}

/** Returns the contract's Consent for a submission, or null when the form has no consent box. */
export function readConsent(context, { form, source, fields }) {
  if (!form.consentText) {
    return null;
  }

  // Some form builders precede a checkbox with a hidden field of the same name.
  const value = fields.findLast(({ name }) => name === CONSENT_FIELD_NAME)?.value ?? '';
  const signedTerms = readSignedTerms(form, value);
  const [wording, privacyUrl] = signedTerms ?? [form.consentText, form.privacyUrl];
  const tickedStatus = form.confirmsConsent ? 'pending' : 'granted';

  return {
    status: signedTerms || parseBoolean(value) ? tickedStatus : 'declined',
    wording,
    privacyUrl,
    sourceName: source.name,
    answeredAt: context.editedAt.toISOString(),
    confirmedAt: null,
  };
}

function saveConsent(context, model, person, consent) {
  const changes = { consent: selectConsent([consent, person.consent]) };
  return saveRecordChanges(context, model, person, changes);
}

/** Records a grant on the locked lead, and on the contact that has its address. */
export async function grantConsent(context, lead, consent) {
  await saveConsent(context, Lead, lead, consent);
  const contact = await findRecordByEmail(context, Contact, lead.email, { lock: true });
  if (contact) {
    await saveConsent(context, Contact, contact, consent);
  }

  const event = { type: consent.confirmedAt ? 'consent_confirmed' : 'consent_granted' };
  await addTimelineEvent(context, { type: 'lead', record: lead }, { event, body: consent.wording });
}

/** Anyone can type a known lead's address, so an answer never takes that lead off campaigns. */
export async function recordConsent(context, { lead, isRepeat }, consent) {
  if (consent.status === 'granted') {
    await grantConsent(context, lead, consent);
  } else if (!isRepeat || lead.consent) {
    await saveConsent(context, Lead, lead, consent);
  }
}
