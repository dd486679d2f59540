import { Contact } from '../../../models/Contact.js';
import { truncateName } from '../../core/records/normalization.js';
import { insertContacts } from '../../customers/contacts/contacts.js';
import { addError } from '../importRows/entryIssues.js';
import { buildMemberField } from './commonFields.js';
import { HEADER_ALIASES } from './headerAliases.js';
import { PERSON_FIELDS, readPersonValues } from './personFields.js';
import { matchDraftsByEmail, PERSON_DEFAULTS } from './personMatching.js';

/** A "Name" column beside a surname column holds either the whole name or the first name. */
function getPersonName({ name, firstName, lastName }) {
  if (name && (!lastName || name.includes(lastName))) {
    return name;
  }
  return truncateName([firstName ?? name, lastName].filter(Boolean).join(' '));
}

function readValues(entry) {
  const person = readPersonValues(entry);
  const name = getPersonName(entry.values);
  if (!(name || person.company || entry.values.email || person.email || person.phone)) {
    addError(entry, 'NAME_REQUIRED');
  }
  return { ...person, name };
}

/** A contact requires a name, so one without takes its company or address. */
export function buildContactDefaults({ company, email, phone }) {
  return { name: company ?? email ?? phone, ...PERSON_DEFAULTS };
}

/** @type {import('./importers.js').Importer} */
export const contactImporter = {
  entityName: 'contacts',
  permission: 'records.import',
  fields: {
    name: { aliases: HEADER_ALIASES.fullName, isIdentifying: true },
    ...PERSON_FIELDS,
    owner: buildMemberField('contacts.edit'),
  },
  identityFields: ['email', 'name', 'phone'],
  matchKey: { fields: ['name', 'phone', 'company'], nullField: 'email' },
  updatableFields: [...Object.keys(PERSON_DEFAULTS), 'name'],
  allowsConcurrentBatches: true,
  undoCondition: `target.id::text NOT IN (
    SELECT jsonb_array_elements(participants) ->> 'contactId' FROM opportunities
    WHERE workspace_id = $workspaceId AND participants <> '[]'
  )`,
  readValues,
  buildDefaults: buildContactDefaults,
  matchUniqueValues: (context, drafts) => matchDraftsByEmail(context, Contact, drafts),
  createRecords: (context, drafts) =>
    insertContacts(
      context,
      drafts.map((draft) => draft.newValues),
    ),
};
