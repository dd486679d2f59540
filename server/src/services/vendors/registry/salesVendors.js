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
 * @property {{ name: string, step: string, readPages: Function, isInfrequent?: boolean }[]} collections
 *   In import order. Only a full sync reads an infrequent one.
 *   `readPages(callApi, { since, position }, account)` yields `{ records, position }`, where
 *   `position` resumes after that page.
 * @property {Function} readContacts Takes external ids and returns VendorRecords.
 * @property {Function} findByEmails Takes a record type and emails, and returns VendorRecords. One
 *   that matched by an address other than its `email` has `matchedEmail`.
 * @property {Function} createRecords Takes a record type, VendorWrites and the account, and returns
 *   a WriteResult for each write, in order.
 * @property {Function} updateRecords As createRecords, for writes that have an `externalId`.
 * @property {Function} convertLead Takes a lead's `{ externalId, externalContactId,
 *   externalCompanyId }`, converts it without creating a deal, and returns its contact's id.
 * @property {Function} [createLeadContact] Only where a contact holds each lead's details. Takes a
 *   lead and returns the new contact's id.
 * @property {boolean} [hasSharedPersonIds] One record stands for both a lead and a contact.
 * @property {number} writeBatchSize
 * @property {Record<string, string[]>} readOnlyFields The fields never written, by record type.
 *
 * @typedef {object} VendorRecord Also has the values of its record type, under Tercet's names.
 * @property {'company' | 'lead' | 'contact' | 'opportunity' | 'note'} recordType
 * @property {string} externalId
 * @property {Date} createdAt
 * @property {Date} modifiedAt
 * @property {string} [externalOwnerId]
 * @property {string} [externalStageId]
 * @property {string} [externalContactId] An opportunity's contact, or the contact that is the same
 *   person as a lead.
 * @property {string} [externalCompanyId]
 * @property {string} [externalOpportunityId] The result of a lead's conversion.
 * @property {Date | null} [convertedAt]
 * @property {string[]} [mergedExternalIds] The records that were merged into this one.
 * @property {string[]} [optedOutEmails]
 * @property {boolean} [isUpdateOnly] It creates no record.
 * @property {string} [alternativeType] It creates no record if its id is linked under this type.
 * @property {object} [leadDetails] The values of the leads that a contact holds.
 * @property {string} [text] A note's plain text, which precedes its `html`.
 * @property {{ recordType: string, externalId?: string }[]} [parents] A note's, in order of preference.
 * @property {string} [currency]
 * @property {string} [closesAt] Replaces `closeDate` where the vendor stores an instant.
 *
 * @typedef {object} VendorWrite
 * @property {object} record
 * @property {object} changes The values to write.
 * @property {string} [externalId]
 * @property {object} [stage] The vendor stage that stands for the opportunity's stage and status.
 * @property {string} [externalContactId] For a new opportunity, or the contact that holds a lead.
 * @property {string} [externalOwnerId] Only for a new record.
 * @property {string} [currency] Only for a new opportunity.
 * @property {string} [closesAt] An instant on `changes.closeDate`.
 *
 * @typedef {object} WriteResult
 * @property {string} [externalId]
 * @property {string} [rejection] The vendor's reason.
 */

export const SALES_VENDORS = {
  salesforce: salesforceVendor,
  hubspot: hubspotVendor,
  pipedrive: pipedriveVendor,
};
