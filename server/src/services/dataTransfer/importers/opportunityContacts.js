import { isUndefined, omitBy } from 'es-toolkit';
import { Contact } from '../../../models/Contact.js';
import { toComparableText } from '../../core/records/normalization.js';
import { generateRecordId } from '../../core/records/recordStore.js';
import { buildPersonIdSql } from '../../core/records/rowStatements.js';
import { queryRows } from '../../core/records/transactions.js';
import { insertContacts } from '../../customers/contacts/contacts.js';
import { isGloballyUnique, listRecordsBySourceId } from '../sourceIds/sourceRecords.js';
import { saveSourceIds } from '../sourceIds/sourceIds.js';
import { buildContactDefaults } from './contactImporter.js';
import { readEmails, readPhones, splitContactName } from './personFields.js';

/** Returns the values of the row's contact, or null when the row names nobody. */
export function readOpportunityContact(entry) {
  const { contactName, company, contactSourceId } = entry.values;
  const { name, email: emailInName } = splitContactName(contactName);
  const { email = emailInName, otherEmails } = readEmails(entry);
  entry.unusedValues.push(...otherEmails.map((value) => ({ name: 'Email', value })));

  const values = omitBy(
    { name: name || undefined, email, company, ...readPhones(entry), sourceId: contactSourceId },
    isUndefined,
  );
  const contact = { ...buildContactDefaults(values), ...values };
  return contact.name || contact.sourceId ? contact : null;
}

/** A contact without an email matches one with the same name and company. */
function matchContactValues(context, contacts) {
  return queryRows(
    context,
    `SELECT lower(coalesce(input.email, concat(input.name, E'\\n', input.company))) AS "matchKey",
       CASE WHEN input.email IS NOT NULL THEN ${buildPersonIdSql(Contact, 'input.email')} ELSE (
         SELECT (array_agg(id ORDER BY created_at, id))[1] FROM contacts
         WHERE workspace_id = $workspaceId AND lower(name) = lower(input.name)
           AND (input.company IS NULL OR lower(company) = lower(input.company))
       ) END AS "storedId"
     FROM unnest($emails::text[], $names::text[], $companies::text[])
       WITH ORDINALITY AS input (email, name, company, position)
     ORDER BY position`,
    {
      emails: contacts.map((contact) => contact.email),
      names: contacts.map((contact) => contact.name),
      companies: contacts.map((contact) => contact.company),
    },
  );
}

/** Another tool can have used the same id, so a name in the row must agree. */
function findContactBySourceId(contactsBySourceId, { sourceId, name }) {
  return contactsBySourceId
    .get(sourceId)
    ?.find(
      (contact) =>
        !name ||
        isGloballyUnique(sourceId) ||
        toComparableText(contact.name) === toComparableText(name),
    );
}

/**
 * Sets each draft's `values.contactId`, and its `newContact` unless that contact is stored. Every
 * opportunity has a contact, so a row that names nobody gets one named after its title.
 */
export async function linkContacts(context, drafts) {
  const contacts = drafts.map(({ values: { contact, title } }) => ({
    ...(contact ?? buildContactDefaults({})),
    id: generateRecordId(),
    name: contact?.name ?? title,
  }));
  const matches = await matchContactValues(context, contacts);
  const sourceIds = contacts.flatMap((contact) => contact.sourceId ?? []);
  const contactsBySourceId = await listRecordsBySourceId(context, 'contacts', sourceIds);
  const newContactsByMatchKey = new Map();

  for (const [index, draft] of drafts.entries()) {
    const { matchKey, storedId } = matches[index];
    const contactId =
      findContactBySourceId(contactsBySourceId, draft.values.contact ?? {})?.id ?? storedId;

    if (!contactId) {
      draft.newContact = newContactsByMatchKey.get(matchKey) ?? contacts[index];
      newContactsByMatchKey.set(matchKey, draft.newContact);
    }
    draft.values.contactId = contactId ?? draft.newContact.id;
  }
}

export async function insertNewContacts(context, drafts, importId) {
  const contacts = [...new Set(drafts.flatMap((draft) => draft.newContact ?? []))];
  await insertContacts(
    context,
    contacts.map((contact) => ({ ...contact, importId })),
  );

  const pairs = contacts.map(({ id, sourceId }) => ({ recordId: id, sourceId }));
  await saveSourceIds(
    context,
    'contacts',
    pairs.filter((pair) => pair.sourceId),
  );
}
