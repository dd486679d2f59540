import { deriveNameFields } from '../../sales/capture/formFields.js';
import { assertMatchesSchema } from '../../core/records/contractSchemas.js';
import { truncateVendorText } from '../../vendors/client/vendorText.js';

function buildContactDetails({ email, phone, company }) {
  return {
    email: truncateVendorText(email) || null,
    phone: truncateVendorText(phone) || null,
    company: truncateVendorText(company) || null,
  };
}

export function buildLeadValues(_context, vendorRecord) {
  const details = buildContactDetails(vendorRecord);
  const { firstName = '', lastName } = deriveNameFields({
    firstName: truncateVendorText(vendorRecord.firstName),
    lastName: truncateVendorText(vendorRecord.lastName),
    ...details,
  });

  const values = { firstName, lastName, ...details };
  assertMatchesSchema('LeadFields', values);
  return values;
}

/** A lead whose owner is no member goes through the routing rules. */
export function buildLeadDefaults({ sync }, { status = 'new', externalOwnerId }) {
  return {
    source: 'import',
    sourceRef: sync.integration.provider,
    status,
    disqualifyReason: status === 'disqualified' ? `Disqualified in ${sync.vendor.name}` : null,
    ownerId: sync.memberIdByOwnerId.get(externalOwnerId),
  };
}

export function buildContactValues(_context, vendorRecord) {
  const details = buildContactDetails(vendorRecord);
  const name =
    truncateVendorText(vendorRecord.name) || details.email || details.company || details.phone;

  const values = { name, ...details };
  assertMatchesSchema('ContactFields', values);
  return values;
}
