import { pick } from 'es-toolkit';
import { Contact } from '../../../models/Contact.js';
import { mapCustomFieldValues } from '../../core/customFields/customFieldTransfer.js';
import { listEmails } from '../../core/people/personAddresses.js';
import { getLeadName, joinNames } from '../../core/people/personNames.js';
import { truncateName } from '../../core/records/normalization.js';
import { findRecordByEmail } from '../../core/records/recordStore.js';
import { findAssignableMember } from '../../core/workspaces/memberLookup.js';
import { enrichContact, insertContacts } from '../../customers/contacts/contacts.js';

const COPIED_FIELDS = [
  'email',
  'otherEmails',
  'phone',
  'otherPhones',
  'jobTitle',
  'address',
  'tags',
];
const COMPANY_FIELDS = ['company', 'companyId'];

async function lockContactOfLead(context, lead) {
  for (const email of listEmails(lead)) {
    const contact = await findRecordByEmail(context, Contact, email, { lock: true });
    if (contact) {
      return contact;
    }
  }
  return null;
}

/**
 * Returns the contact that has one of the lead's email addresses, with its blanks filled from the
 * lead. Without one, it creates the contact as `contactId`.
 */
export async function findOrCreateLeadContact(context, lead, contactId) {
  const owner = await findAssignableMember(context, lead.ownerId, 'contacts.edit');
  const values = {
    ...pick(lead, COPIED_FIELDS),
    ownerId: owner?.id ?? null,
    customFields: await mapCustomFieldValues(context, lead.customFields, 'leads', 'contacts'),
  };

  const existingContact = await lockContactOfLead(context, lead);
  if (existingContact) {
    // The text and the id must name one company.
    const hasCompany = COMPANY_FIELDS.some((field) => existingContact[field]);
    const isOtherCompany =
      hasCompany && lead.companyId && lead.companyId !== existingContact.companyId;
    const companyValues = isOtherCompany ? {} : pick(lead, COMPANY_FIELDS);
    const name = truncateName(joinNames(lead));
    // An unticked box must not take a known contact off campaigns.
    const consent = lead.consent?.status === 'granted' ? lead.consent : null;
    return enrichContact(context, existingContact, { ...values, ...companyValues, name, consent });
  }

  const name = truncateName(getLeadName(lead));
  const [contact] = await insertContacts(context, [
    {
      ...values,
      ...pick(lead, COMPANY_FIELDS),
      id: contactId,
      name,
      leadId: lead.id,
      consent: lead.consent,
    },
  ]);
  return contact;
}
