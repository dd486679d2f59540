import { matchesSchema } from '../../core/records/contractSchemas.js';
import { queryRows } from '../../core/records/transactions.js';
import { buildContact, getContactName } from './contactImporter.js';
import { resolveDuplicateIds } from './recordMatching.js';
import { addWarning } from './rowEntries.js';

// HubSpot writes an associated contact as "Priya Raman (priya@example.com)".
const NAME_WITH_EMAIL_PATTERN = /^(?<name>[^(]*?) ?\((?<email>[^\s()]+)\)/;

/** Every opportunity has a contact, so a row that names nobody gets one named after its title. */
export function readOpportunityContact(entry) {
  const { title, contactName = '', email, phone, company } = entry.values;
  const values = { name: contactName, email, phone, company };

  const nameWithEmail = NAME_WITH_EMAIL_PATTERN.exec(contactName)?.groups;
  if (nameWithEmail && matchesSchema('Email', nameWithEmail.email)) {
    values.name = nameWithEmail.name;
    values.email ??= nameWithEmail.email;
  }

  const name = getContactName(values);
  if (!name) {
    addWarning(entry, 'CONTACT_MISSING');
  }
  return buildContact(name || title, values);
}

/** Like matchByEmail; a contact without an email matches one with the same name and company. */
export async function matchContacts(context, contacts) {
  const matches = await queryRows(
    context,
    `SELECT lower(coalesce(input.email, concat(input.name, E'\\n', input.company))) AS "matchKey",
       CASE WHEN input.email IS NOT NULL THEN (
         SELECT id FROM contacts
         WHERE workspace_id = $workspaceId AND lower(email) = lower(input.email)
       ) ELSE (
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
  return resolveDuplicateIds(contacts, matches);
}
