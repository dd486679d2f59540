import { isPlaceholderName, joinNames, splitFullName } from '../../core/people/personNames.js';
import { assertMatchesSchema } from '../../core/records/contractSchemas.js';
import { insertContacts } from '../../customers/contacts/contacts.js';
import { deriveNameFields } from '../../sales/capture/formFields.js';
import {
  buildNewLeadValues,
  insertLeads,
  scoreAndRouteLeads,
} from '../../sales/leads/leadCreation.js';
import { truncateVendorText } from '../../vendors/client/vendorText.js';

export const NAME_FIELDS = ['name', 'firstName', 'lastName'];

function buildContactDetails({ email, phone, company }) {
  return {
    email: truncateVendorText(email) || null,
    phone: truncateVendorText(phone) || null,
    company: truncateVendorText(company) || null,
  };
}

export function buildLeadValues(_context, vendorRecord) {
  const details = buildContactDetails(vendorRecord);
  const { firstName, lastName } = deriveNameFields({
    firstName: truncateVendorText(vendorRecord.firstName),
    lastName: truncateVendorText(vendorRecord.lastName),
    ...details,
  });

  const values = { firstName, lastName, ...details };
  assertMatchesSchema('LeadFields', values);
  return values;
}

/** A lead whose owner is no member goes through the routing rules. */
export async function insertImportedLeads(context, entries) {
  const { integration, vendor } = context.sync;
  const drafts = entries.map(({ vendorRecord: { status = 'new' }, input, owner }) => ({
    values: buildNewLeadValues({
      ...input,
      source: 'import',
      sourceRef: integration.provider,
      status,
      disqualifyReason: status === 'disqualified' ? `Disqualified in ${vendor.name}` : null,
    }),
    assignment: owner && { owner },
  }));
  return insertLeads(context, await scoreAndRouteLeads(context, drafts));
}

function addRequiredName(values) {
  return { name: values.email ?? values.company ?? values.phone, ...values };
}

/** Has no `name` when the vendor has none, so that a placeholder never replaces a name. */
export function buildContactValues(_context, vendorRecord) {
  const details = buildContactDetails(vendorRecord);
  const name = truncateVendorText(vendorRecord.name);

  const values = name && !isPlaceholderName(name, details) ? { name, ...details } : details;
  assertMatchesSchema('ContactFields', addRequiredName(values));
  return values;
}

export function insertImportedContacts(context, entries) {
  const inputs = entries.map(({ input }) => addRequiredName(input));
  return insertContacts(context, inputs);
}

/** True when `values` has the name of `sentValues` as a vendor stores it, such as without "Dr.". */
export function isSameName(values, sentValues) {
  const name = values.name ?? joinNames(values);
  const sentName = sentValues.name ?? joinNames(sentValues);
  return name === sentName || ('name' in values && name === joinNames(splitFullName(sentName)));
}
