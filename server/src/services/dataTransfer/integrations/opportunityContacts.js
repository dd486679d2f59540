import { chunk, compact, difference, uniq, uniqBy } from 'es-toolkit';
import { Op } from 'sequelize';
import { Contact } from '../../../models/Contact.js';
import { findRecordByEmail } from '../../core/records/recordStore.js';
import { insertContacts } from '../../customers/contacts/contacts.js';
import { truncateVendorText } from '../../vendors/client/vendorText.js';
import { loadLinkedRecords, loadLinkTargets } from './linkedRecords.js';
import { findLinks, mapLinksByExternalId, saveLinks } from './links.js';

const CONTACT_BATCH_SIZE = 100;

function listExternalContactIds(vendorRecords) {
  const opportunities = vendorRecords.filter((record) => record.recordType === 'opportunity');
  return uniq(compact(opportunities.map((record) => record.externalContactId)));
}

/** Prepends the contacts that the page's opportunities need and that are not imported yet. */
export async function prependMissingContacts(context, vendorRecords) {
  const { vendor, callApi } = context.sync;
  const externalIds = listExternalContactIds(vendorRecords);
  if (externalIds.length === 0) {
    return vendorRecords;
  }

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

/** A contact that was skipped for its email stands for the contact that has the address. */
export async function addOpportunityContactIds(context, vendorRecords) {
  const externalIds = listExternalContactIds(vendorRecords);
  const contacts = await loadLinkedRecords(context, 'contact', externalIds);

  const records = [];
  for (const record of vendorRecords) {
    const contact =
      contacts.get(record.externalContactId) ??
      (await findRecordByEmail(context, Contact, truncateVendorText(record.contactEmail)));
    records.push({ ...record, contactId: contact?.id });
  }
  return records;
}

function buildCompanyContact({ company, companyId, title }) {
  const name = truncateVendorText(company) || truncateVendorText(title);
  return { name, company: truncateVendorText(company), companyId };
}

/**
 * An opportunity needs a contact, so one that has none gets a contact named after its company.
 * @returns {Promise<Map<string, string>>} The contact id by the opportunity's external id.
 */
export async function findOrCreateCompanyContactIds(context, vendorRecords) {
  if (vendorRecords.length === 0) {
    return new Map();
  }
  const recordType = 'company_contact';
  const inputs = vendorRecords.map(buildCompanyContact);
  const names = inputs.map((input) => input.name);
  const links = await mapLinksByExternalId(context, recordType, names);
  const targets = await loadLinkTargets(context, 'contact', [...links.values()]);
  const idsByName = new Map(targets.map(({ link, record }) => [link.externalId, record.id]));

  const newInputs = uniqBy(inputs, ({ name }) => name).filter(({ name }) => !idsByName.has(name));
  const contacts = await insertContacts(context, newInputs);
  const linkChanges = contacts.map(({ id, name }) => ({
    link: links.get(name),
    values: { recordType, externalId: name, recordId: id, isImported: true },
  }));
  await saveLinks(context, linkChanges);

  contacts.forEach(({ id, name }) => idsByName.set(name, id));
  return new Map(
    vendorRecords.map(({ externalId }, index) => [externalId, idsByName.get(names[index])]),
  );
}
