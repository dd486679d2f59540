import { pickBy } from 'es-toolkit';
import { Company } from '../../../models/Company.js';
import { Contact } from '../../../models/Contact.js';
import { Lead } from '../../../models/Lead.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { getLeadName } from '../../core/people/personNames.js';
import { updateContact } from '../../customers/contacts/contacts.js';
import { updateLead } from '../../sales/leads/leads.js';
import {
  buildCompanyValues,
  insertImportedCompanies,
  updateImportedCompany,
} from './importedCompanies.js';
import {
  buildOpportunityValues,
  insertImportedOpportunities,
  updateImportedOpportunity,
} from './importedOpportunities.js';
import {
  buildContactValues,
  buildLeadValues,
  insertImportedContacts,
  insertImportedLeads,
} from './importedPeople.js';

/** In import order. `buildValues` converts a vendor record to the values that stay in sync. */
export const RECORD_TYPES = {
  company: {
    model: Company,
    writableFields: [],
    buildValues: buildCompanyValues,
    insertRecords: insertImportedCompanies,
    updateRecord: updateImportedCompany,
  },
  contact: {
    model: Contact,
    writableFields: ['name', 'email', 'phone', 'company'],
    buildValues: buildContactValues,
    insertRecords: insertImportedContacts,
    updateRecord: updateContact,
  },
  lead: {
    model: Lead,
    writableFields: ['firstName', 'lastName', 'email', 'phone', 'company'],
    buildValues: buildLeadValues,
    insertRecords: insertImportedLeads,
    updateRecord: updateLead,
  },
  opportunity: {
    model: Opportunity,
    writableFields: ['title', 'amount', 'closeDate', 'stageId', 'status', 'lostReason'],
    buildValues: buildOpportunityValues,
    insertRecords: insertImportedOpportunities,
    updateRecord: updateImportedOpportunity,
  },
};

export function getRecordName(values) {
  return values.title ?? values.name ?? getLeadName(values);
}

/** Returns the entries of `values` that differ from `baseValues`. All blank values are equal. */
export function pickDifferingValues(values, baseValues) {
  return pickBy(values, (value, field) => (value ?? '') !== (baseValues[field] ?? ''));
}
