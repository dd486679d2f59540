import { isEmptyObject, isEqual, partition, pick } from 'es-toolkit';
import { ApiError, ConflictError } from '../../../errors.js';
import { findRecordByKey } from '../../core/records/recordStore.js';
import { applyFirstMatch } from './firstMatches.js';
import { getOpportunityCurrency } from './importedOpportunities.js';
import { loadLinkedRecords } from './linkedRecords.js';
import { buildLinkValues, findLinks, mapLinksByExternalId, saveLink, saveLinks } from './links.js';
import { addOpportunityContactIds } from './opportunityContacts.js';
import { createRecords, splitRepeatedEmails } from './recordCreation.js';
import { isCreateResult, matchRecords } from './recordMatching.js';
import { mergeVendorValues } from './recordMerge.js';
import { getRecordName, RECORD_TYPES } from './recordTypes.js';
import { clearSkippedRecords, saveSkippedRecord } from './skippedRecords.js';
import { applyVendorMerges } from './vendorMerges.js';

/**
 * @typedef {object} Entry One vendor record on its way into Tercet.
 * @property {object} vendorRecord
 * @property {object} [link]
 * @property {object} values The result of its record type's `buildValues`.
 */

/** Does nothing for a deleted record, because a deletion never propagates and is never undone. */
async function updateLinkedRecord(context, { link, vendorRecord, values }) {
  const { recordType, recordId: id } = link;
  const { model } = RECORD_TYPES[recordType];
  const record = await findRecordByKey(context, model, { id }, { lock: true });
  if (!record) {
    return;
  }

  const editContext = { ...context, editedAt: vendorRecord.modifiedAt };
  const linkValues = {
    ...buildLinkValues(context, link, vendorRecord),
    ...(isEmptyObject(link.syncedValues)
      ? await applyFirstMatch(context, recordType, { record, values })
      : await mergeVendorValues(editContext, { ...link, record, values })),
  };
  if (!isEqual(linkValues, pick(link, Object.keys(linkValues)))) {
    // Without a synced version, the next write-back compares the record with the new values.
    await saveLink(context, link, { ...linkValues, syncedVersion: null });
  }
}

function describeSkipReason(context, vendorRecord, { code, details, message }) {
  if (code === 'CURRENCY_MISMATCH') {
    return { reasonCode: code, detail: getOpportunityCurrency(context, vendorRecord) };
  }
  if (code.startsWith('DUPLICATE_')) {
    return { reasonCode: 'DUPLICATE_EMAIL', detail: vendorRecord.email };
  }
  return { reasonCode: 'INVALID_VALUE', detail: details[0]?.field ?? message };
}

async function skipEntry(context, { link, vendorRecord }, error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  if (vendorRecord.isUpdateOnly && !link) {
    return;
  }
  // An imported opportunity that moves to another currency must leave the totals.
  if (error.code === 'CURRENCY_MISMATCH' && link) {
    const editedRecord = { ...vendorRecord, modifiedAt: context.editedAt };
    await updateLinkedRecord(context, {
      link,
      vendorRecord: editedRecord,
      values: { amount: '0.00' },
    });
  }
  await saveSkippedRecord(context, {
    direction: 'import',
    recordType: vendorRecord.recordType,
    sourceId: vendorRecord.externalId,
    ...describeSkipReason(context, vendorRecord, error),
    recordId: link?.recordId,
    name: getRecordName(vendorRecord),
  });
}

/** Returns the results of `processEntry`, and lists each entry that it refuses as skipped. */
async function processEntries(context, entries, processEntry) {
  const results = [];
  for (const entry of entries) {
    try {
      results.push(await processEntry(entry));
    } catch (error) {
      await skipEntry(context, entry, error);
    }
  }
  return results;
}

function refuseDuplicate({ values }) {
  throw new ConflictError(
    'DUPLICATE_EMAIL',
    `email "${values.email}" belongs to another linked record`,
  );
}

async function addCompanies(context, vendorRecords) {
  const externalIds = vendorRecords.map((record) => record.externalCompanyId);
  const companies = await loadLinkedRecords(context, 'company', externalIds);
  return vendorRecords.map((record) => {
    const company = companies.get(record.externalCompanyId);
    return { ...record, companyId: company?.id, company: record.company || company?.name };
  });
}

/** @returns {Promise<Entry[]>} Without the invalid records, and the contacts that only hold a lead. */
async function buildEntries(context, recordType, vendorRecords) {
  const externalIds = vendorRecords.map((record) => record.externalId);
  const links = await mapLinksByExternalId(context, recordType, externalIds);
  const pendingLinks = new Set(await findLinks(context, { recordType, externalId: null }));
  await clearSkippedRecords(context, { direction: 'import', recordType, sourceId: externalIds });

  const records = await addOpportunityContactIds(
    context,
    await addCompanies(context, vendorRecords),
  );
  const entries = records
    .map((vendorRecord) => ({ vendorRecord, link: links.get(vendorRecord.externalId) }))
    .filter(
      ({ vendorRecord, link }) => link?.recordId !== null || vendorRecord.isOpportunityContact,
    );

  return processEntries(context, entries, ({ vendorRecord, link: ownLink }) => {
    const values = RECORD_TYPES[recordType].buildValues(context, vendorRecord);
    const link =
      ownLink ?? [...pendingLinks].find((pendingLink) => isCreateResult(pendingLink, values));
    pendingLinks.delete(link);
    return { vendorRecord, link, values };
  });
}

/** A customer's new enquiry is an open lead, which the vendor's converted record must not take. */
function acceptsMatch({ sync }, { vendorRecord, record, isSameSource }) {
  if (!vendorRecord.isUpdateOnly || isSameSource) {
    return true;
  }
  const isOwnLead = vendorRecord.recordType === 'lead' && record.source !== 'import';
  return Boolean(sync.vendor.hasSharedPersonIds) && !isOwnLead;
}

async function linkMatches(context, recordType, matches) {
  const linkedIds = new Set();
  const linkChanges = await processEntries(context, matches, async (match) => {
    const { link, vendorRecord, record, recordLink } = match;
    if (linkedIds.has(record.id) || (recordLink && (recordLink.externalId || link))) {
      refuseDuplicate(match);
    }
    linkedIds.add(record.id);
    const values = {
      ...buildLinkValues(context, link, vendorRecord),
      ...(await applyFirstMatch(context, recordType, match)),
    };
    return { link: link ?? recordLink, values };
  });
  await saveLinks(context, linkChanges);
}

async function importRecordsOfType(context, recordType, vendorRecords) {
  await applyVendorMerges(context, vendorRecords);
  const entries = await buildEntries(context, recordType, vendorRecords);
  const [linkedEntries, unlinkedEntries] = partition(entries, ({ link }) =>
    Boolean(link?.recordId),
  );
  await processEntries(context, linkedEntries, (entry) => updateLinkedRecord(context, entry));

  const [matches, newEntries] = partition(
    await matchRecords(context, recordType, unlinkedEntries),
    ({ record }) => Boolean(record),
  );
  const acceptedMatches = matches.filter((match) => acceptsMatch(context, match));
  await linkMatches(context, recordType, acceptedMatches);

  const [firstEntries, repeatedEntries] = splitRepeatedEmails(newEntries);
  await processEntries(context, repeatedEntries, refuseDuplicate);
  await createRecords(context, recordType, firstEntries);
}

/** Imports vendor records, or lists them as skipped with a reason. Repeating it changes nothing. */
export async function importVendorRecords(context, vendorRecords) {
  // A person is matched under either type before a record is created for them.
  for (const records of partition(vendorRecords, (record) => Boolean(record.isUpdateOnly))) {
    for (const recordType of Object.keys(RECORD_TYPES)) {
      const recordsOfType = records.filter((record) => record.recordType === recordType);
      if (recordsOfType.length > 0) {
        await importRecordsOfType(context, recordType, recordsOfType);
      }
    }
  }
}
