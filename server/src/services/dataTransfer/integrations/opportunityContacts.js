import { chunk, compact, difference, uniq } from 'es-toolkit';
import { Op } from 'sequelize';
import { Contact } from '../../../models/Contact.js';
import { RecordAlias } from '../../../models/RecordAlias.js';
import { createContact } from '../../customers/contacts/contacts.js';
import { findRecord, findRecordByEmail } from '../../core/records/recordStore.js';
import { truncateVendorText } from '../../vendors/client/vendorText.js';
import { findLink, findLinks, saveLink } from './links.js';

const CONTACT_BATCH_SIZE = 100;

/** Prepends the contacts that the page's opportunities need and that are not imported yet. */
export async function prependMissingContacts(context, vendorRecords) {
  const { vendor, callApi } = context.sync;
  const externalIds = uniq(compact(vendorRecords.map((record) => record.externalContactId)));
  const links = await findLinks(context, {
    recordType: 'contact',
    externalId: externalIds,
    recordId: { [Op.ne]: null },
  });
  const missingIds = difference(
    externalIds,
    links.map((link) => link.externalId),
  );

  const contacts = [];
  for (const batchIds of chunk(missingIds, CONTACT_BATCH_SIZE)) {
    contacts.push(...(await vendor.readContacts(callApi, batchIds)));
  }

  const emailById = new Map(contacts.map((contact) => [contact.externalId, contact.email]));
  return [
    ...contacts.map((contact) => ({ ...contact, isOpportunityContact: true })),
    ...vendorRecords.map((record) => ({
      ...record,
      contactEmail: emailById.get(record.externalContactId),
    })),
  ];
}

/** Follows a merge to the contact that was kept. Returns null for a deleted contact. */
async function findLinkedContact(context, link) {
  if (!link?.recordId) {
    return null;
  }
  const alias = await findRecord(context, RecordAlias, { id: link.recordId });
  return findRecord(context, Contact, { id: alias?.recordId ?? link.recordId });
}

export async function findOpportunityContactId(context, { externalContactId, contactEmail }) {
  if (!externalContactId) {
    return null;
  }
  const link = await findLink(context, { recordType: 'contact', externalId: externalContactId });
  const contact =
    (await findLinkedContact(context, link)) ??
    (await findRecordByEmail(context, Contact, truncateVendorText(contactEmail)));
  return contact?.id;
}

/** An opportunity needs a contact, so one that has none gets a contact named after its company. */
export async function findOrCreateCompanyContactId(context, vendorRecord) {
  const company = truncateVendorText(vendorRecord.company);
  const name = company || truncateVendorText(vendorRecord.title);
  const identity = { recordType: 'company', externalId: name };

  const link = await findLink(context, identity);
  const existingContact = await findLinkedContact(context, link);
  if (existingContact) {
    return existingContact.id;
  }

  const contact = await createContact(context, { name, company });
  await saveLink(context, link, { ...identity, recordId: contact.id, isImported: true });
  return contact.id;
}
