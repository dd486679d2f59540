import { uniq } from 'es-toolkit';
import { runInTransaction } from '../../core/records/transactions.js';
import { findLink, findLinks, insertLinks, mapLinksByExternalId } from './links.js';
import { isCreateResult } from './recordMatching.js';

// Pipedrive keeps a lead's name and addresses on a contact. That contact's link has no record, so
// it is not imported until a deal names it.

async function reserveContacts(context, externalIds, syncedValues = {}) {
  const links = await mapLinksByExternalId(context, 'contact', externalIds);
  const newIds = uniq(externalIds).filter((externalId) => !links.has(externalId));
  await insertLinks(
    context,
    newIds.map((externalId) => ({ recordType: 'contact', externalId, syncedValues })),
  );
}

/** Keeps the contacts that hold a lead, also one whose create was interrupted, out of the import. */
export async function reserveLeadContacts(context, vendorRecords) {
  if (!context.sync.vendor.createLeadContact) {
    return;
  }
  const leads = vendorRecords.filter(
    (record) => record.recordType === 'lead' && !record.isUpdateOnly,
  );
  await reserveContacts(
    context,
    leads.flatMap((lead) => lead.externalContactId ?? []),
  );

  for (const link of await findLinks(context, { recordType: 'lead', externalId: null })) {
    const contact = vendorRecords.find(
      ({ leadDetails }) => leadDetails && isCreateResult(link, leadDetails),
    );
    if (contact) {
      await reserveContacts(context, [contact.externalId], { leadId: link.recordId });
    }
  }
}

/** Editing a contact leaves the update time of its leads as it was, so they are derived from it. */
export async function appendHeldLeads(context, vendorRecords) {
  const contacts = vendorRecords.filter((record) => record.leadDetails);
  if (contacts.length === 0) {
    return vendorRecords;
  }

  const contactsById = new Map(contacts.map((contact) => [contact.externalId, contact]));
  const links = await findLinks(context, { externalContactId: [...contactsById.keys()] });
  const leads = links.flatMap(({ externalId, externalContactId, syncedValues, createdAt }) => {
    const { leadDetails, modifiedAt } = contactsById.get(externalContactId);
    const wasReadByThisSync = createdAt >= context.sync.startedAt;
    const company = leadDetails.company ?? syncedValues.company;
    const lead = { ...leadDetails, company, externalId, externalContactId, modifiedAt };
    return wasReadByThisSync ? [] : { ...lead, recordType: 'lead', isUpdateOnly: true };
  });
  return [...vendorRecords, ...leads];
}

async function findExistingContactId(context, { id, email }) {
  const { vendor, callApi } = context.sync;
  const link = await findLink(context, { recordId: null, syncedValues: { leadId: id } });
  const [contact] = !link && email ? await vendor.findByEmails(callApi, 'contact', [email]) : [];
  return (link ?? contact)?.externalId;
}

/**
 * Returns the write of a lead with the `externalContactId` that holds it. A new contact is stored
 * at once, so that a failure before the lead is created does not create it again.
 */
export async function addLeadContact(context, write) {
  const { vendor, callApi } = context.sync;
  const { recordType, record, link } = write;
  if (recordType !== 'lead' || !vendor.createLeadContact) {
    return write;
  }
  if (link?.externalContactId) {
    return { ...write, externalContactId: link.externalContactId };
  }

  const existingId = await findExistingContactId(context, record);
  const externalContactId = existingId ?? (await vendor.createLeadContact(callApi, record));
  await runInTransaction(context, (saveContext) =>
    reserveContacts(saveContext, [externalContactId], { leadId: record.id }),
  );
  // An existing contact keeps its values, and the next import joins the two as a first match.
  return { ...write, externalContactId, changes: existingId ? {} : write.changes };
}
