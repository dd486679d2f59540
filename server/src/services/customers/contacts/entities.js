import { Op } from 'sequelize';
import { Contact } from '../../../models/Contact.js';
import { buildSearchCondition } from '../../core/records/listFilters.js';
import { mergeContacts } from './contactMerge.js';
import { createContact, deleteContact, updateContact } from './contacts.js';

function buildContactListQuery({ q: searchText, ...fieldFilters }) {
  return { where: { [Op.and]: [fieldFilters, buildSearchCondition(searchText)] } };
}

export const contactEntity = {
  name: 'contacts',
  schemaName: 'Contact',
  model: Contact,
  parentType: 'contact',
  getTitle: (contact) => contact.name,
  references: [{ field: 'leadId', entity: 'leads', onDelete: 'setNull' }],
  permissions: {
    read: 'contacts.read',
    create: 'contacts.edit',
    update: 'contacts.edit',
    delete: 'contacts.delete',
  },
  buildListQuery: buildContactListQuery,
  operations: { create: createContact, update: updateContact, delete: deleteContact },
};

export const contactMergeEntity = {
  name: 'contact-merges',
  schemaName: 'ContactMerge',
  result: { entityName: 'contacts', idField: 'survivorId' },
  payloadIdFields: ['survivorId', 'duplicateId'],
  permissions: { create: 'records.merge' },
  operations: { create: mergeContacts },
};
