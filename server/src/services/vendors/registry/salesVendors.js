import { hubspotVendor } from '../hubspot/vendor.js';
import { pipedriveVendor } from '../pipedrive/vendor.js';
import { salesforceVendor } from '../salesforce/vendor.js';

/**
 * What a sales tool's client adds to a Vendor (vendorApi.js). Each function takes a CallApi first.
 * @typedef {object} SalesVendor
 * @property {boolean} acceptsApiToken
 * @property {Function} getAccount Returns `{ id, name, currency, isSingleCurrency }`. `currency`
 *   can be null when every opportunity names its own.
 * @property {Function} listOwners Returns `{ externalId, email }` for each user.
 * @property {Function} listStages Returns `{ externalId, name, status, probability, pipelineId,
 *   pipelineName }` for each stage, in order.
 * @property {{ name: string, step: string, readPages: Function }[]} collections In import order.
 *   `readPages(callApi, { since, position }, account)` yields `{ records, position }`, where
 *   `position` resumes after that page.
 * @property {Function} readContacts Takes external ids and returns VendorRecords.
 * @property {Function} findByEmails Takes a record type and emails; returns `{ externalId, email }`.
 * @property {Function} createRecords Takes a record type, VendorWrites and the account, and returns
 *   a WriteResult for each write, in order.
 * @property {Function} updateRecords As createRecords, for writes that have an `externalId`.
 * @property {number} writeBatchSize
 * @property {Record<string, string[]>} readOnlyFields The fields never written, by record type.
 *
 * @typedef {object} VendorRecord Also has the values of its record type, under Tercet's names.
 * @property {'lead' | 'contact' | 'opportunity'} recordType
 * @property {string} externalId
 * @property {Date} createdAt
 * @property {Date} modifiedAt
 * @property {string} [externalOwnerId]
 * @property {string} [externalStageId]
 * @property {string} [externalContactId]
 * @property {string} [currency]
 * @property {string} [closesAt] Replaces `closeDate` where the vendor stores an instant.
 *
 * @typedef {object} VendorWrite
 * @property {object} record
 * @property {object} changes The values to write.
 * @property {string} [externalId]
 * @property {object} [stage] The vendor stage that stands for the opportunity's stage and status.
 * @property {string} [externalContactId] Only for a new opportunity.
 * @property {string} [currency] Only for a new opportunity.
 * @property {string} [closesAt] An instant on `changes.closeDate`.
 *
 * @typedef {object} WriteResult
 * @property {string} [externalId]
 * @property {string} [rejection] The vendor's reason.
 * @property {string} [auxiliaryContactId] A vendor contact created only to hold a lead's details.
 */

export const SALES_VENDORS = {
  salesforce: salesforceVendor,
  hubspot: hubspotVendor,
  pipedrive: pipedriveVendor,
};
