import { pickBy } from 'es-toolkit';
import { Contact } from '../../../models/Contact.js';
import { Lead } from '../../../models/Lead.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { createContact, updateContact } from '../../customers/contacts/contacts.js';
import { getLeadName } from '../../core/people/personNames.js';
import { createLead, updateLead } from '../../sales/leads/leads.js';
import { createOpportunity } from '../../sales/opportunities/opportunities.js';
import {
  buildOpportunityDefaults,
  buildOpportunityValues,
  updateImportedOpportunity,
} from './importedOpportunities.js';
import { buildContactValues, buildLeadDefaults, buildLeadValues } from './importedPeople.js';

/**
 * `buildValues` converts a vendor record to the values that stay in sync, and `buildDefaults`
 * adds those that only a new record takes.
 */
export const RECORD_TYPES = {
  lead: {
    model: Lead,
    writableFields: ['firstName', 'lastName', 'email', 'phone', 'company'],
    buildValues: buildLeadValues,
    buildDefaults: buildLeadDefaults,
    createRecord: createLead,
    updateRecord: updateLead,
  },
  contact: {
    model: Contact,
    writableFields: ['name', 'email', 'phone', 'company'],
    buildValues: buildContactValues,
    createRecord: createContact,
    updateRecord: updateContact,
  },
  opportunity: {
    model: Opportunity,
    writableFields: ['title', 'amount', 'closeDate', 'stageId', 'status', 'lostReason'],
    buildValues: buildOpportunityValues,
    buildDefaults: buildOpportunityDefaults,
    createRecord: createOpportunity,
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
