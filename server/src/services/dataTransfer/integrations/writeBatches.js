import { compact, partition } from 'es-toolkit';
import { toComparableText } from '../../core/records/normalization.js';
import { findRecord } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { isDefiniteRejection } from '../../vendors/client/vendorErrors.js';
import { deleteLinks, findLink } from './links.js';
import { RECORD_TYPES } from './recordTypes.js';
import {
  deletePendingLinks,
  savePendingLinks,
  saveSkippedWrite,
  saveWriteResult,
} from './writeResults.js';

/** Takes over the vendor record's link, unless that link's own record still exists. */
async function claimVendorRecord(context, write, externalId) {
  const { recordType, record } = write;
  const link = await findLink(context, { recordType, externalId });
  if (link && (await findRecord(context, RECORD_TYPES[recordType].model, { id: link.recordId }))) {
    return { ...write, skip: { reasonCode: 'DUPLICATE_EMAIL', detail: record.email } };
  }

  await deleteLinks(context, { recordType, externalId });
  return { ...write, externalId };
}

/** Turns a create into an update when the vendor already has a record with the email. */
async function matchByEmail(context, recordType, writes) {
  const { vendor, callApi } = context.sync;
  const getUnlinkedEmail = (write) => (write.externalId ? null : write.record.email);
  const emails = compact(writes.map(getUnlinkedEmail));
  const matches = emails.length > 0 ? await vendor.findByEmails(callApi, recordType, emails) : [];

  const matchedWrites = [];
  for (const write of writes) {
    const email = toComparableText(getUnlinkedEmail(write));
    const match = email && matches.find((entry) => toComparableText(entry.email) === email);
    matchedWrites.push(match ? await claimVendorRecord(context, write, match.externalId) : write);
  }
  return matchedWrites;
}

function saveWriteResults(context, writes, results) {
  return runInTransaction(context, async (saveContext) => {
    for (const [index, write] of writes.entries()) {
      await saveWriteResult(saveContext, write, results[index]);
    }
  });
}

function requestUpdates({ sync }, writes) {
  return sync.vendor.updateRecords(sync.callApi, writes[0].recordType, writes, sync.account);
}

async function requestCreates(context, writes) {
  const { vendor, callApi, account } = context.sync;
  await runInTransaction(context, (saveContext) => savePendingLinks(saveContext, writes));
  try {
    return await vendor.createRecords(callApi, writes[0].recordType, writes, account);
  } catch (error) {
    if (isDefiniteRejection(error)) {
      await deletePendingLinks(context, writes);
    }
    throw error;
  }
}

/** When the vendor refuses a whole batch for one record's sake, each record is sent alone. */
async function sendWrites(context, writes, requestWrites) {
  if (writes.length === 0) {
    return;
  }

  try {
    await saveWriteResults(context, writes, await requestWrites(context, writes));
  } catch (error) {
    if (writes.length === 1 && ['VENDOR_REJECTED', 'PERMISSION_DENIED'].includes(error.code)) {
      await saveWriteResults(context, writes, [{ rejection: error.message }]);
      return;
    }
    if (error.code !== 'VENDOR_REJECTED') {
      throw error;
    }
    for (const write of writes) {
      await sendWrites(context, [write], requestWrites);
    }
  }
}

function saveUnsentWrites(context, writes) {
  return runInTransaction(context, async (saveContext) => {
    for (const write of writes) {
      if (write.skip) {
        await saveSkippedWrite(saveContext, write, write.skip);
      } else {
        await saveWriteResult(saveContext, write, { externalId: write.externalId });
      }
    }
  });
}

export async function writeBatch(context, recordType, plannedWrites) {
  const writes = await matchByEmail(context, recordType, plannedWrites);
  const [unsentWrites, sentWrites] = partition(
    writes,
    (write) => Boolean(write.skip) || Object.keys(write.changes).length === 0,
  );
  const [updates, creates] = partition(sentWrites, (write) => Boolean(write.externalId));

  await saveUnsentWrites(context, unsentWrites);
  await sendWrites(context, updates, requestUpdates);
  await sendWrites(context, creates, requestCreates);
}
