import { Company } from '../../../models/Company.js';
import { CompanyAlias } from '../../../models/CompanyAlias.js';
import { defineMergeCommand } from '../../core/merges/mergeCommand.js';
import { buildDirectoryListQuery } from '../../core/records/directoryList.js';
import { buildSearchCondition } from '../../core/records/listFilters.js';
import { findRecordByKey } from '../../core/records/recordStore.js';
import { createCompany, deleteCompany, updateCompany } from './companies.js';
import { mergeCompanies } from './companyMerge.js';
import { buildCompanyParentIdsSql } from './companyTimeline.js';
import { COMPANY_EXPORT_COLUMNS } from './exportColumns.js';

export const companyEntity = {
  name: 'companies',
  schemaName: 'Company',
  model: Company,
  parentType: 'company',
  nouns: { one: 'company', other: 'companies' },
  getTitle: (company) => company.name,
  references: [{ field: 'ownerId', entity: 'members', onDelete: 'restrict' }],
  internalTables: [
    {
      model: CompanyAlias,
      references: [{ field: 'companyId', entity: 'companies', onDelete: 'cascade' }],
    },
  ],
  untrackedFields: ['importId'],
  setFields: ['tags'],
  optionalTextFields: ['domain', 'phone', 'address'],
  permissions: {
    read: 'companies.read',
    create: 'companies.edit',
    update: 'companies.edit',
    updateByField: { tags: 'companies.tag' },
    delete: 'companies.delete',
  },
  ownerField: 'ownerId',
  openCondition: {},
  buildListQuery: ({ q: searchText, ...filters }) =>
    buildDirectoryListQuery(filters, buildSearchCondition(searchText)),
  isSearchable: true,
  exportColumns: COMPANY_EXPORT_COLUMNS,
  timeline: {
    filterName: 'companyId',
    entities: ['leads', 'contacts', 'opportunities', 'tickets'],
    buildParentIdsSql: buildCompanyParentIdsSql,
  },
  duplicateErrorCode: 'DUPLICATE_COMPANY',
  trash: {
    permission: 'trash.readSales',
    uniqueFields: ['domain'],
    findDuplicate: (context, domain) => findRecordByKey(context, Company, { domain }),
    mergeCommand: 'company-merges',
  },
  operations: { create: createCompany, update: updateCompany, delete: deleteCompany },
};

export const companyMergeEntity = defineMergeCommand({
  name: 'company-merges',
  schemaName: 'CompanyMerge',
  entityName: 'companies',
  permission: 'records.merge',
  mergeRecords: mergeCompanies,
});
