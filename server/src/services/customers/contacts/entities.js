import { Op } from 'sequelize';
import { Contact } from '../../../models/Contact.js';
import { buildSearchCondition } from '../../core/records/listFilters.js';
import { createContact, deleteContact, updateContact } from './contacts.js';

function buildContactListQuery({ q: searchText, ...fieldFilters }) {
  return { where: { [Op.and]: [fieldFilters, buildSearchCondition(searchText)] } };
}

export const contactEntity = {
  name: 'contacts',
  schemaName: 'Contact',
  model: Contact,
  parentType: 'contact',
  permissions: {
    read: 'contacts.read',
    create: 'contacts.edit',
    update: 'contacts.edit',
    delete: 'contacts.delete',
  },
  buildListQuery: buildContactListQuery,
  operations: { create: createContact, update: updateContact, delete: deleteContact },
};
