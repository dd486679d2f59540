import { mergeContacts } from './contactMerge.js';
import { mergeLeads } from './leadMerge.js';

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
