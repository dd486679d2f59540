import { difference, isUndefined, omit, omitBy } from 'es-toolkit';
import { generateSerial, MockAccount } from './accounts.js';

export const VALIDATION_MESSAGE = 'A validation rule does not allow this value.';

/** Holds records in one neutral form, which each mock converts to and from its vendor's. */
export class SalesAccount extends MockAccount {
  currency = 'USD';
  isMultiCurrency = true;
  /** Replaces the API base URL that the token endpoint names. */
  apiUrl = null;
  /** A write that contains this value fails a validation rule. */
  rejectedValue = null;
  /** The number of records created or updated through the API. */
  writeCount = 0;
  /** False for a hidden Salesforce field, or for Pipedrive without its Campaigns product. */
  hasOptOutField = true;
  /** A HubSpot admin made the owner a required property. */
  requiresOwner = false;
  /** The sum of the costs of the reads from Pipedrive. */
  usedTokenCount = 0;
  owners = [];
  companies = [];
  notes = [];
  leads = [];
  contacts = [];
  opportunities = [];
  #companiesByName = new Map();

  /**
   * @param {{ id: string, name: string, probability: number }[]} stages The open stages.
   * @param {{ hasSeparateLeads?: boolean }} [options] Converting a separate lead creates a contact.
   */
  constructor(stages, { hasSeparateLeads = false } = {}) {
    super();
    this.stages = stages;
    this.hasSeparateLeads = hasSeparateLeads;
  }

  /**
   * A note has `body`, and one of `leadId`, `contactId`, `opportunityId` and `companyId`.
   * @param {'companies' | 'leads' | 'contacts' | 'opportunities' | 'notes'} collectionName
   */
  addRecord(collectionName, values) {
    const opportunityDefaults = {
      currency: this.currency,
      stageId: this.stages[0].id,
      status: 'open',
    };
    const record = {
      id: generateSerial(),
      createdAt: new Date(),
      modifiedAt: new Date(),
      ...(collectionName === 'opportunities' && opportunityDefaults),
      ...omitBy(values, isUndefined),
    };
    this[collectionName].push(record);
    if (collectionName === 'companies') {
      this.#companiesByName.set(record.name, record);
    }
    return record;
  }

  /** A person or an opportunity belongs to the company that its `company` names. */
  findCompanyId({ company }) {
    return this.#companiesByName.get(company)?.id;
  }

  /** For a vendor that stores no company name without a company record. */
  findOrAddCompanyId({ company: name }) {
    return name
      ? (this.#companiesByName.get(name) ?? this.addRecord('companies', { name })).id
      : null;
  }

  convertLead(lead, { contactId: chosenContactId, opportunity }) {
    const addContact = () =>
      this.addRecord('contacts', omit(lead, ['id', 'createdAt', 'modifiedAt']));
    const contactId = this.hasSeparateLeads ? (chosenContactId ?? addContact().id) : lead.id;
    const deal = opportunity && this.addRecord('opportunities', { ...opportunity, contactId });

    const conversion = { at: new Date(), contactId, opportunityId: deal?.id };
    this.editRecord(lead, { conversion });
    return conversion;
  }

  /** HubSpot's merge: a record with a new id and the first one's values replaces `records`. */
  mergeRecords(collectionName, records) {
    this[collectionName] = difference(this[collectionName], records);
    const mergedIds = records.map((record) => record.id);
    return this.addRecord(collectionName, { ...omit(records[0], ['id', 'modifiedAt']), mergedIds });
  }

  editRecord(record, values) {
    return Object.assign(record, { modifiedAt: new Date() }, omitBy(values, isUndefined));
  }

  violatesRule(values) {
    return this.rejectedValue !== null && Object.values(values).includes(this.rejectedValue);
  }

  /** Applies an API write. Without `record`, it creates one. */
  writeRecord(collectionName, record, values) {
    this.writeCount += 1;
    return record ? this.editRecord(record, values) : this.addRecord(collectionName, values);
  }

  /** HubSpot and Pipedrive keep leads among their contacts. */
  listPeople() {
    return [...new Set([...this.contacts, ...this.leads])].sort(
      (first, second) => first.id - second.id,
    );
  }
}
