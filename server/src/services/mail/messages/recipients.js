import { ConflictError } from '../../../errors.js';
import { Contact } from '../../../models/Contact.js';
import { getGreetingNames } from '../../core/people/personNames.js';
import { getRecord } from '../../core/records/recordStore.js';

function getPerson(context, { type, record }) {
  return ['lead', 'contact', 'company'].includes(type)
    ? record
    : getRecord(context, Contact, record.contactId);
}

/** Returns the lead or contact that email on `parent` goes to, with all three name fields. */
export async function getRecipient(context, parent) {
  const person = await getPerson(context, parent);
  return { ...person, ...getGreetingNames(person) };
}

export function assertRecipientHasEmail(recipient) {
  if (!recipient.email) {
    throw new ConflictError('RECIPIENT_EMAIL_MISSING', `Recipient "${recipient.id}" has no email`);
  }
}
