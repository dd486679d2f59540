import { ConflictError } from '../../../errors.js';
import { Contact } from '../../../models/Contact.js';
import {
  clearPlaceholderNames,
  getLeadName,
  splitFullName,
} from '../../core/people/personNames.js';
import { getRecord } from '../../core/records/recordStore.js';

async function getPerson(context, { type, record }) {
  if (type === 'lead') {
    return { ...record, name: getLeadName(record) };
  }
  const contact = type === 'contact' ? record : await getRecord(context, Contact, record.contactId);
  const { firstName, lastName } = splitFullName(contact.name);
  // A greeting needs a first name, so a name of one word counts as that.
  return firstName
    ? { ...contact, firstName, lastName }
    : { ...contact, firstName: lastName, lastName: '' };
}

/** Returns the lead or contact that email on `parent` goes to, with all three name fields. */
export async function getRecipient(context, parent) {
  return clearPlaceholderNames(await getPerson(context, parent));
}

export function assertRecipientHasEmail(recipient) {
  if (!recipient.email) {
    throw new ConflictError('RECIPIENT_EMAIL_MISSING', `Recipient "${recipient.id}" has no email`);
  }
}
