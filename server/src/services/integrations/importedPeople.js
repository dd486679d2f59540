import { completeName } from '../capture/formFields.js';
import { assertMatchesSchema } from '../records/contractSchemas.js';
import { toStorableText } from '../vendors/vendorErrors.js';

function buildContactDetails({ email, phone, company }) {
  return {
    email: toStorableText(email) || null,
    phone: toStorableText(phone) || null,
    company: toStorableText(company) || null,
  };
}

export function buildLeadValues(_context, vendorRecord) {
  const details = buildContactDetails(vendorRecord);
  const { firstName = '', lastName } = completeName({
    firstName: toStorableText(vendorRecord.firstName),
    lastName: toStorableText(vendorRecord.lastName),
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
    toStorableText(vendorRecord.name) || details.email || details.company || details.phone;

  const values = { name, ...details };
  assertMatchesSchema('ContactFields', values);
  return values;
}
