import { isUndefined, omitBy } from 'es-toolkit';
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
  owners = [];
  leads = [];
  contacts = [];
  opportunities = [];

  /** @param {{ id: string, name: string, probability: number }[]} stages The open stages. */
  constructor(stages) {
    super();
    this.stages = stages;
  }

  /** @param {'leads' | 'contacts' | 'opportunities'} collectionName */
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
    return record;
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
