import { isEqual, pick } from 'es-toolkit';
import { ApiError, ConflictError } from '../../../errors.js';
import { findRecord, findRecordByEmail } from '../../core/records/recordStore.js';
import { getOpportunityCurrency } from './importedOpportunities.js';
import { findLink, findLinks, saveLink } from './links.js';
import { mergeVendorValues } from './recordMerge.js';
import { getRecordName, RECORD_TYPES } from './recordTypes.js';
import { clearSkippedRecords, saveSkippedRecord } from './skippedRecords.js';

function getPipelineId({ sync }, { externalStageId }) {
  return (
    sync.vendorStages.find((stage) => stage.externalId === externalStageId)?.pipelineId ?? null
  );
}

/** Does nothing for a deleted record, because a deletion never propagates and is never undone. */
async function updateLinkedRecord(context, link, vendorRecord, values) {
  const { model } = RECORD_TYPES[link.recordType];
  const record = await findRecord(context, model, { id: link.recordId }, { lock: true });
  if (!record) {
    return;
  }

  const linkValues = {
    externalId: vendorRecord.externalId,
    pipelineId: getPipelineId(context, vendorRecord),
    syncedValues: await mergeVendorValues(context, { ...link, record, values }),
  };
  if (!isEqual(linkValues, pick(link, Object.keys(linkValues)))) {
    // Without a synced version, the next write-back compares the record with the new values.
    await saveLink(context, link, { ...linkValues, syncedVersion: null });
  }
}

async function createLinkedRecord(context, link, vendorRecord, values) {
  const { recordType, externalId, createdAt } = vendorRecord;
  const { buildDefaults, createRecord, writableFields } = RECORD_TYPES[recordType];

  const defaults = await buildDefaults?.(context, vendorRecord, values);
  const record = await createRecord(context, { ...defaults, ...values, createdAt });
  await saveLink(context, link, {
    recordType,
    externalId,
    recordId: record.id,
    pipelineId: getPipelineId(context, vendorRecord),
    isImported: true,
    syncedValues: { ...values, ...pick(record, writableFields) },
    syncedVersion: record.version,
  });
}

/** Finds the create request, interrupted before its response, that made this vendor record. */
async function findPendingLink(context, { recordType }, values) {
  const getIdentity = (record) => [
    getRecordName(record),
    record.email?.toLowerCase(),
    record.amount,
  ];
  const pendingLinks = await findLinks(context, { recordType, externalId: null });
  return pendingLinks.find((link) => isEqual(getIdentity(link.syncedValues), getIdentity(values)));
}

async function linkByEmail(context, link, { recordType, externalId }, { email }) {
  const record = await findRecordByEmail(context, RECORD_TYPES[recordType].model, email);
  if (!record) {
    return null;
  }

  const recordLink = await findLink(context, { recordId: record.id });
  if (recordLink && (recordLink.externalId || link)) {
    throw new ConflictError('DUPLICATE_EMAIL', `email "${email}" belongs to another linked record`);
  }
  return recordLink ?? saveLink(context, link, { recordType, externalId, recordId: record.id });
}

async function findMatchingLink(context, link, vendorRecord, values) {
  if (link?.recordId) {
    return link;
  }
  const pendingLink = link ? null : await findPendingLink(context, vendorRecord, values);
  return pendingLink ?? linkByEmail(context, link, vendorRecord, values);
}

async function applyVendorRecord(context, link, vendorRecord) {
  const values = await RECORD_TYPES[vendorRecord.recordType].buildValues(context, vendorRecord);
  const matchingLink = await findMatchingLink(context, link, vendorRecord, values);

  if (matchingLink) {
    await updateLinkedRecord(context, matchingLink, vendorRecord, values);
  } else {
    await createLinkedRecord(context, link, vendorRecord, values);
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

/** Imports one vendor record, or lists it as skipped with its reason. Repeating it changes nothing. */
export async function importVendorRecord(context, vendorRecord) {
  const { recordType, externalId, modifiedAt } = vendorRecord;
  const link = await findLink(context, { recordType, externalId });
  const isAuxiliaryContact = link?.recordId === null;
  if (isAuxiliaryContact && !vendorRecord.isOpportunityContact) {
    return;
  }

  const editContext = { ...context, editedAt: new Date(Math.min(modifiedAt, context.editedAt)) };
  const skipKey = { direction: 'import', recordType, sourceId: externalId };
  try {
    await applyVendorRecord(editContext, link, vendorRecord);
    await clearSkippedRecords(context, skipKey);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    // An imported opportunity that moves to another currency must leave the totals.
    if (error.code === 'CURRENCY_MISMATCH' && link) {
      await updateLinkedRecord(context, link, vendorRecord, { amount: '0.00' });
    }
    await saveSkippedRecord(context, {
      ...skipKey,
      ...describeSkipReason(context, vendorRecord, error),
      recordId: link?.recordId,
      name: getRecordName(vendorRecord),
    });
  }
}
