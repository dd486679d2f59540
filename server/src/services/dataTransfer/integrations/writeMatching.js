import { chunk, compact, uniq } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';
import { listEmails } from '../../core/people/personAddresses.js';
import { toComparableText } from '../../core/records/normalization.js';
import { findRecordByKey } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { applyFirstMatch } from './firstMatches.js';
import { buildLinkValues, deleteLinks, findLink, findLinks, saveLink } from './links.js';
import { RECORD_TYPES } from './recordTypes.js';
import { saveSkippedWrite } from './writeResults.js';

/** Returns a Map from lead id to the vendor contact that is the same person. */
async function readLeadContacts(context, records) {
  const { vendor, callApi } = context.sync;
  const links = await findLinks(context, {
    recordId: compact(records.map(({ leadId }) => leadId)),
  });
  const externalIds = uniq(compact(links.map((link) => link.externalContactId)));
  const contacts = externalIds.length > 0 ? await vendor.readContacts(callApi, externalIds) : [];

  return new Map(
    links.map(({ recordId, externalContactId }) => [
      recordId,
      contacts.find((contact) => contact.externalId === externalContactId),
    ]),
  );
}

/** Returns a Map from each address of `records` that the vendor knows to its vendor record. */
async function findVendorPeople({ sync }, recordType, records) {
  const { vendor, callApi } = sync;
  const people = new Map();
  for (const emails of chunk(records.flatMap(listEmails), vendor.writeBatchSize)) {
    for (const person of await vendor.findByEmails(callApi, recordType, emails)) {
      people.set(toComparableText(person.matchedEmail ?? person.email), person);
    }
  }
  return people;
}

/** Takes over the vendor record's link. Returns false when that link's own record still exists. */
async function linkVendorRecord(context, write, vendorRecord) {
  const { recordType, externalId } = vendorRecord;
  const { model, buildValues } = RECORD_TYPES[recordType];
  const otherLink = await findLink(context, { recordType, externalId });
  if (otherLink?.recordId && (await findRecordByKey(context, model, { id: otherLink.recordId }))) {
    const skip = { reasonCode: 'DUPLICATE_EMAIL', detail: write.record.email };
    await saveSkippedWrite(context, write, skip);
    return false;
  }

  const record = await findRecordByKey(context, model, { id: write.record.id }, { lock: true });
  if (record) {
    const values = buildValues(context, vendorRecord);
    await deleteLinks(context, { recordType, externalId });
    await saveLink(context, write.link, {
      ...buildLinkValues(context, write.link, vendorRecord),
      ...(await applyFirstMatch(context, recordType, { record, values })),
      // A customer's new enquiry stays an open lead.
      isConversionPending: false,
    });
  }
  return true;
}

/** A value of the vendor record that Tercet cannot store skips the write, not the sync. */
async function commitLink(context, write, vendorRecord) {
  try {
    return await runInTransaction(context, (saveContext) =>
      linkVendorRecord(saveContext, write, vendorRecord),
    );
  } catch (error) {
    if (!(error instanceof ValidationError)) {
      throw error;
    }
    const skip = { reasonCode: 'INVALID_VALUE', detail: error.details[0].field };
    await runInTransaction(context, (saveContext) => saveSkippedWrite(saveContext, write, skip));
    return false;
  }
}

/**
 * Links each new person to the vendor's record of them, so that a create becomes an update that
 * only fills blanks. Returns the ids of the records that can be written.
 */
export async function linkKnownPeople(context, recordType, writes) {
  const records = writes.filter((write) => !write.externalId).map((write) => write.record);
  const contactsByLeadId = await readLeadContacts(context, records);
  const peopleByEmail = await findVendorPeople(
    context,
    recordType,
    records.filter((record) => !contactsByLeadId.get(record.leadId)),
  );
  const findVendorRecord = (record) =>
    contactsByLeadId.get(record.leadId) ??
    listEmails(record)
      .map((email) => peopleByEmail.get(toComparableText(email)))
      .find(Boolean);

  const writableIds = [];
  for (const write of writes) {
    const vendorRecord = !write.externalId && findVendorRecord(write.record);
    if (!vendorRecord || (await commitLink(context, write, vendorRecord))) {
      writableIds.push(write.record.id);
    }
  }
  return writableIds;
}
