import { omit, pickBy } from 'es-toolkit';
import { Company } from '../../../models/Company.js';
import { assertMatchesSchema } from '../../core/records/contractSchemas.js';
import { findRecords, insertRecords } from '../../core/records/recordStore.js';
import { updateCompany } from '../../customers/companies/companies.js';
import { getBusinessDomain, parseDomain } from '../../customers/companies/companyDomains.js';
import { truncateVendorText } from '../../vendors/client/vendorText.js';

/** Leaves out each value that the vendor does not have, so that it does not replace Tercet's. */
export function buildCompanyValues(_context, { name, website, phone, address }) {
  const hostName = parseDomain(truncateVendorText(website));
  const details = {
    domain: hostName && getBusinessDomain(`@${hostName}`),
    phone: truncateVendorText(phone),
    address: truncateVendorText(address),
  };

  const values = { name: truncateVendorText(name) || hostName, ...pickBy(details, Boolean) };
  assertMatchesSchema('CompanyFields', values);
  return values;
}

async function findUsedDomains(context, valueSets) {
  const domains = valueSets.flatMap((values) => values.domain ?? []);
  const companies = await findRecords(context, Company, { domain: domains });
  return new Set(companies.map((company) => company.domain));
}

/** A domain is unique, so of several companies that share a website, the first keeps it. */
export async function insertImportedCompanies(context, entries) {
  const inputs = entries.map((entry) => entry.input);
  const usedDomains = await findUsedDomains(context, inputs);

  const companies = [];
  for (const { domain = null, ...input } of inputs) {
    const ownDomain = usedDomains.has(domain) ? null : domain;
    companies.push({ phone: null, address: null, ...input, domain: ownDomain });
    usedDomains.add(domain);
  }
  return insertRecords(context, Company, companies);
}

export async function updateImportedCompany(context, company, changes) {
  const usedDomains = await findUsedDomains(context, [changes]);
  return updateCompany(
    context,
    company,
    usedDomains.size > 0 ? omit(changes, ['domain']) : changes,
  );
}
