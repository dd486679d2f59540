import { Contact } from '../../../models/Contact.js';
import { truncateName } from '../../core/records/normalization.js';
import { generateRecordId } from '../../core/records/recordStore.js';
import { insertContacts } from '../../customers/contacts/contacts.js';
import { matchByEmail } from './recordMatching.js';
import { addError } from './rowEntries.js';
import { CONTACT_IMPORT_FIELDS } from './contactFields.js';

/** A "Name" column beside a surname column holds either the whole name or the first name. */
function getPersonName({ name, firstName, lastName }) {
  if (name && (!lastName || name.includes(lastName))) {
    return name;
  }
  return truncateName([firstName ?? name, lastName].filter(Boolean).join(' '));
}

export function getContactName(values) {
  return getPersonName(values) || values.company || values.email || values.phone;
}

export function buildContact(
  name,
  { email = null, phone = null, company = null, customFields = {} },
) {
  return { id: generateRecordId(), name, email, phone, company, customFields };
}

function validateEntry(entry) {
  if (!getContactName(entry.values)) {
    addError(entry, 'NAME_REQUIRED');
  }
}

async function importEntries(context, _importRecord, entries) {
  const contacts = entries.map(({ values }) => buildContact(getContactName(values), values));

  const recordIds = await matchByEmail(context, Contact, contacts);
  await insertContacts(
    context,
    contacts.filter((contact, index) => contact.id === recordIds[index]),
  );

  return contacts.map((contact, index) => ({
    entry: entries[index],
    record: contact,
    recordId: recordIds[index],
    label: contact.name,
  }));
}

/** @type {import('./importers.js').Importer} */
export const contactImporter = {
  entityName: 'contacts',
  permission: 'records.import',
  fields: CONTACT_IMPORT_FIELDS,
  matchesOnlyByEmail: true,
  validateEntry,
  importEntries,
};
