import { partition } from 'es-toolkit';
import { runInTransaction } from '../../core/records/transactions.js';
import { isDefiniteRejection } from '../../vendors/client/vendorErrors.js';
import { addLeadContact } from './leadContacts.js';
import { linkKnownPeople } from './writeMatching.js';
import { planChanges, planWrites } from './writePlans.js';
import {
  deletePendingLinks,
  savePendingLinks,
  saveSkippedWrite,
  saveWriteResult,
} from './writeResults.js';

function saveWriteResults(context, writes, results) {
  return runInTransaction(context, async (saveContext) => {
    for (const [index, write] of writes.entries()) {
      await saveWriteResult(saveContext, write, results[index]);
    }
  });
}

async function requestWrites(context, plannedWrites, writeRecords) {
  const { callApi, account } = context.sync;
  const writes = [];
  for (const write of plannedWrites) {
    writes.push(await addLeadContact(context, write));
  }
  const results = await writeRecords(callApi, writes[0].recordType, writes, account);
  await saveWriteResults(context, writes, results);
}

function requestUpdates(context, writes) {
  return requestWrites(context, writes, context.sync.vendor.updateRecords);
}

async function requestCreates(context, writes) {
  await runInTransaction(context, (saveContext) => savePendingLinks(saveContext, writes));
  try {
    await requestWrites(context, writes, context.sync.vendor.createRecords);
  } catch (error) {
    if (isDefiniteRejection(error)) {
      await deletePendingLinks(context, writes);
    }
    throw error;
  }
}

/** When the vendor refuses a whole batch for one record's sake, each record is sent alone. */
async function sendWrites(context, writes, sendRequest) {
  if (writes.length === 0) {
    return;
  }

  try {
    await sendRequest(context, writes);
  } catch (error) {
    if (error.code !== 'VENDOR_REJECTED') {
      throw error;
    }
    if (writes.length === 1) {
      await saveWriteResults(context, writes, [{ rejection: error.message }]);
      return;
    }
    for (const write of writes) {
      await sendWrites(context, [write], sendRequest);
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

export async function writeBatch(context, recordType, recordIds) {
  const writableIds =
    recordType === 'opportunity'
      ? recordIds
      : await linkKnownPeople(
          context,
          recordType,
          await planChanges(context, recordType, recordIds),
        );
  const writes = await planWrites(context, recordType, writableIds);
  const [unsentWrites, sentWrites] = partition(
    writes,
    (write) => Boolean(write.skip) || Object.keys(write.changes).length === 0,
  );
  const [updates, creates] = partition(sentWrites, (write) => Boolean(write.externalId));

  await saveUnsentWrites(context, unsentWrites);
  await sendWrites(context, updates, requestUpdates);
  await sendWrites(context, creates, requestCreates);
}
