import { Contact } from '../../../models/Contact.js';
import { defineMergeCommand } from '../../core/merges/mergeCommand.js';
import { buildDirectoryListQuery } from '../../core/records/directoryList.js';
import { buildSearchConditionWithCompany } from '../../core/records/listFilters.js';
import { ERASED_PERSON_NAME, ERASED_PERSON_VALUES } from '../../core/records/erasedRecords.js';
import { findRecordByEmail } from '../../core/records/recordStore.js';
import { findRenamedCompany } from '../companies/companies.js';
import { mergeContacts } from './contactMerge.js';
import { createContact, deleteContact, updateContact } from './contacts.js';
import { CONTACT_EXPORT_COLUMNS } from './exportColumns.js';
import { buildContactParentIdsSql } from './contactTimeline.js';

export const contactEntity = {
  name: 'contacts',
  schemaName: 'Contact',
  model: Contact,
  parentType: 'contact',
  nouns: { one: 'contact', other: 'contacts' },
  getTitle: (contact) => contact.name,
  references: [
    { field: 'companyId', entity: 'companies', onDelete: 'setNull' },
    { field: 'leadId', entity: 'leads', onDelete: 'setNull' },
    { field: 'otherLeadIds', entity: 'leads', onDelete: 'keep' },
    { field: 'nonDuplicateIds', entity: 'contacts', onDelete: 'keep' },
    { field: 'ownerId', entity: 'members', onDelete: 'restrict' },
  ],
  untrackedFields: ['importId'],
  setFields: ['tags', 'otherEmails', 'otherPhones', 'nonDuplicateIds'],
  optionalTextFields: ['email', 'phone', 'company', 'jobTitle', 'address'],
  permissions: {
    read: 'contacts.read',
    create: 'contacts.edit',
    update: 'contacts.edit',
    updateByField: { tags: 'contacts.tag', nonDuplicateIds: 'records.merge' },
    delete: 'contacts.delete',
  },
  ownerField: 'ownerId',
  openCondition: {},
  buildListQuery: ({ q: searchText, ...filters }, context) =>
    buildDirectoryListQuery(filters, buildSearchConditionWithCompany(context, searchText)),
  isSearchable: true,
  exportColumns: CONTACT_EXPORT_COLUMNS,
  timeline: {
    filterName: 'contactId',
    entities: ['contacts', 'opportunities', 'tickets'],
    buildParentIdsSql: buildContactParentIdsSql,
  },
  duplicateErrorCode: 'DUPLICATE_CONTACT',
  erasedValues: { ...ERASED_PERSON_VALUES, name: ERASED_PERSON_NAME },
  trash: {
    permission: 'trash.readSales',
    uniqueFields: ['email', 'otherEmails'],
    findDuplicate: (context, email) => findRecordByEmail(context, Contact, email),
    mergeCommand: 'contact-merges',
    getDerivedValues: findRenamedCompany,
  },
  operations: { create: createContact, update: updateContact, delete: deleteContact },
};

export const contactMergeEntity = defineMergeCommand({
  name: 'contact-merges',
  schemaName: 'ContactMerge',
  entityName: 'contacts',
  permission: 'records.merge',
  mergeRecords: mergeContacts,
});
