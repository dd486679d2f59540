import { compact } from 'es-toolkit';
import { findUnstorableEmails } from '../../mail/suppressions/erasedAddresses.js';
import { truncateVendorText } from '../../vendors/client/vendorText.js';
import { findLinks } from './links.js';

function getPersonEmail({ email, contactEmail }) {
  return truncateVendorText(email ?? contactEmail);
}

/** Leaves out erased people and their opportunities, which are known by address or by link. */
export async function omitErasedPeople(context, vendorRecords) {
  const erasedEmails = await findUnstorableEmails(
    context,
    compact(vendorRecords.map(getPersonEmail)),
  );
  const erasedLinks = await findLinks(context, {
    externalId: compact(
      vendorRecords.flatMap((record) => [record.externalId, record.externalContactId]),
    ),
    isErased: true,
  });
  const hasErasedLink = (recordType, externalId) =>
    erasedLinks.some((link) => link.recordType === recordType && link.externalId === externalId);

  return vendorRecords.filter(
    (record) =>
      !erasedEmails.has(getPersonEmail(record)) &&
      !hasErasedLink(record.recordType, record.externalId) &&
      !hasErasedLink('contact', record.externalContactId),
  );
}
