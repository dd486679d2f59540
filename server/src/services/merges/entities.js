import { mergeContacts } from '../customers/contacts/contactMerge.js';
import { mergeLeads } from '../sales/leads/leadMerge.js';

export const leadMergeEntity = {
  name: 'lead-merges',
  schemaName: 'LeadMerge',
  result: { entityName: 'leads', idField: 'survivorId' },
  permissions: { create: 'records.merge' },
  operations: { create: mergeLeads },
};

export const contactMergeEntity = {
  name: 'contact-merges',
  schemaName: 'ContactMerge',
  result: { entityName: 'contacts', idField: 'survivorId' },
  permissions: { create: 'records.merge' },
  operations: { create: mergeContacts },
};
