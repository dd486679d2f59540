import { Suppression } from '../../../models/Suppression.js';
import { listEmails } from '../../core/people/personAddresses.js';
import { findRecordByEmail } from '../../core/records/recordStore.js';
import { lockMessageParent } from '../messages/messageStore.js';
import { getRecipient } from '../messages/recipients.js';
import { getEnvelope } from '../outgoing/outgoingMail.js';
import { isPersonSuppressed } from '../suppressions/suppressions.js';

/**
 * What allowed one kind of automatic mail, and must hold at each attempt. A manifest lists it, and
 * queueMail stores `{ name, ...values }` as the mail's `precondition`.
 * @typedef {object} MailPrecondition
 * @property {string} name
 * @property {(context: object, mail: { email: string, message?: object, parent?: object }) =>
 *   boolean | Promise<boolean>} isSatisfied `mail` also has the stored values. `message` and
 *   `parent` are locked, and absent for mail that shows on no record.
 */

let preconditionsByName = new Map();

/** @param {MailPrecondition[]} preconditions */
export function registerMailPreconditions(preconditions) {
  preconditionsByName = new Map(preconditions.map((definition) => [definition.name, definition]));
}

function hasUnsubscribeLink(mail) {
  return Boolean(mail.message.headers?.['List-Unsubscribe']);
}

/** Such mail has one recipient. A member's retry has no precondition, but still obeys an opt-out. */
export function isConditionalMail(mail) {
  return mail.precondition !== null || hasUnsubscribeLink(mail);
}

/** A member's retry to a bounced address fails, so that it can be repeated after a correction. */
async function getSuppressedMailReason(context, mail, email) {
  const suppression = await findRecordByEmail(context, Suppression, email);
  const isBouncedRetry = !mail.precondition && suppression?.reason === 'bounced';
  return isBouncedRetry ? 'unknown_recipient' : 'suppressed';
}

/**
 * Returns the DeliveryFailureReason for which a conditional mail must not leave, or null.
 * @param {object | null} message The locked message that `mail` delivers.
 */
export async function findCancellationReason(context, mail, message) {
  const [email] = getEnvelope(mail.message).to;
  const parent = message && (await lockMessageParent(context, message));
  const currentEmails = parent ? listEmails(await getRecipient(context, parent)) : [email];

  const person = { email, otherEmails: currentEmails };
  if (hasUnsubscribeLink(mail) && (await isPersonSuppressed(context, person))) {
    return getSuppressedMailReason(context, mail, email);
  }
  if (!mail.precondition) {
    return null;
  }

  const { isSatisfied } = preconditionsByName.get(mail.precondition.name);
  if (!(await isSatisfied(context, { ...mail.precondition, email, message, parent }))) {
    return 'cancelled';
  }
  const hasAddress = currentEmails.some((address) => address.toLowerCase() === email.toLowerCase());
  return hasAddress ? null : 'address_changed';
}
