import { Lead } from '../../../models/Lead.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { findRecordByKey, updateRecords } from '../../core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { saveLeadChanges } from '../../sales/leads/leads.js';
import { loadLinkedRecords } from './linkedRecords.js';
import { findLink, findLinks, saveLink, updateLinks } from './links.js';
import { RECORD_TYPES } from './recordTypes.js';
import { saveSkippedWrite } from './writeResults.js';

// Resuming a sync costs vendor requests, so each time slice converts at least this many leads.
export const CONVERSION_BATCH_SIZE = 100;

/** Where a lead and a contact are one vendor record, a deal that names it converts the lead. */
export async function markLeadsWithOpportunities(context, vendorRecords) {
  const contacts = vendorRecords.filter((record) => record.isOpportunityContact);
  if (context.sync.vendor.hasSharedPersonIds && contacts.length > 0) {
    const externalId = contacts.map((contact) => contact.externalId);
    await updateLinks(
      context,
      { recordType: 'lead', externalId, convertedAt: null },
      { convertedAt: context.editedAt, isConversionPending: true },
    );
  }
}

async function setLeadId(context, lead, recordType, externalId) {
  const { model } = RECORD_TYPES[recordType];
  const record = (await loadLinkedRecords(context, recordType, [externalId])).get(externalId);
  if (record && !record.leadId) {
    await updateRecords(context, model, { id: record.id }, { leadId: lead.id });
  }
}

async function importConversion(context, link) {
  const { recordId: id, convertedAt, externalContactId, externalOpportunityId } = link;
  await saveLink(context, link, { isConversionPending: false });
  const lead = await findRecordByKey(context, Lead, { id }, { lock: true });
  if (!lead || lead.status === 'converted') {
    return;
  }

  await setLeadId(context, lead, 'contact', externalContactId);
  await setLeadId(context, lead, 'opportunity', externalOpportunityId);
  const changes = { status: 'converted', disqualifyReason: null, convertedAt };
  await publishEvent(context, 'lead_converted', await saveLeadChanges(context, lead, changes));
}

/** Returns whether other conversions can remain. */
async function importConversionBatch(context) {
  const options = { limit: CONVERSION_BATCH_SIZE };
  const links = await findLinks(context, { isConversionPending: true }, options);

  for (const link of links) {
    await runInTransaction(context, (saveContext) => importConversion(saveContext, link));
  }
  return links.length === CONVERSION_BATCH_SIZE;
}

/** Converts the leads that the vendor converted. It follows the import of contacts and deals. */
export async function importConversions(context) {
  while (await importConversionBatch(context)) {
    await context.yieldIfDue();
  }
}

async function findExternalId(context, recordType, recordId) {
  const link = recordId && (await findLink(context, { recordType, recordId }));
  return link?.externalId;
}

async function sendConversion(context, link, { contactId, companyId }) {
  const { vendor, callApi } = context.sync;
  try {
    const externalContactId = await vendor.convertLead(callApi, {
      externalId: link.externalId,
      externalContactId: await findExternalId(context, 'contact', contactId),
      externalCompanyId: await findExternalId(context, 'company', companyId),
    });
    await saveLink(context, link, { externalContactId, convertedAt: new Date() });
  } catch (error) {
    if (error.code !== 'VENDOR_REJECTED') {
      throw error;
    }
    const record = await findRecordByKey(context, Lead, { id: link.recordId });
    const skip = { reasonCode: error.code, detail: error.message };
    await runInTransaction(context, (saveContext) =>
      saveSkippedWrite(saveContext, { recordType: 'lead', record }, skip),
    );
  }
}

/** Lists the opportunities that are new to the vendor, and whose lead is still open there. */
export function listUnsentConversions(context, opportunityIds) {
  const { id: integrationId, accountId } = context.sync.integration;
  const linksSql = `SELECT FROM integration_links
    WHERE workspace_id = $workspaceId AND integration_id = $integrationId AND account_id = $accountId`;
  return queryRows(
    context,
    `SELECT lead_id AS "leadId", contact_id AS "contactId", company_id AS "companyId"
     FROM opportunities
     WHERE workspace_id = $workspaceId AND id = ANY($opportunityIds)
       AND EXISTS (${linksSql} AND record_id = opportunities.lead_id AND converted_at IS NULL)
       AND NOT EXISTS (${linksSql} AND record_id = opportunities.id)`,
    { opportunityIds, integrationId, accountId },
  );
}

/** @param {object[]} conversions Rows of listUnsentConversions. Two can have the same lead. */
export async function sendConversions(context, conversions) {
  for (const conversion of conversions) {
    const link = await findLink(context, { recordId: conversion.leadId, convertedAt: null });
    if (link?.externalId) {
      await sendConversion(context, link, conversion);
    }
  }
}
