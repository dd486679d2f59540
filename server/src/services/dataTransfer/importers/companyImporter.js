import { ValidationError } from '../../../errors.js';
import { toComparableText } from '../../core/records/normalization.js';
import { parseCompanyDomain } from '../../customers/companies/companyDomains.js';
import { listMatchingCompanies } from '../../customers/companies/companyLookup.js';
import { addError, addWarning } from '../importRows/entryIssues.js';
import { isMissingValue } from '../importRows/rowEntries.js';
import {
  ADDRESS_FIELD,
  buildCreatedAtField,
  buildMemberField,
  buildSourceIdField,
  NOTE_FIELD,
  readAddress,
  TAGS_FIELD,
} from './commonFields.js';
import { HEADER_ALIASES, splitWords } from './headerAliases.js';
import { PHONE_FIELD, readPhones } from './personFields.js';

// Many companies give a profile page as their website, and are not one company for that.
const PROFILE_PAGE_PATTERN =
  /(?:^|[./])(?:facebook|instagram|linkedin|twitter|x|google|yelp)\.com\/./i;

function findDomain(text) {
  try {
    return PROFILE_PAGE_PATTERN.test(text) ? undefined : parseCompanyDomain(text);
  } catch (error) {
    if (!(error instanceof ValidationError)) {
      throw error;
    }
    return undefined;
  }
}

function readValues(entry) {
  const { name, domain: website = '' } = entry.values;
  const domain = isMissingValue(website) ? undefined : findDomain(website);
  if (!domain && !isMissingValue(website)) {
    addWarning(entry, 'UNUSABLE_DOMAIN', 'domain');
  }
  if (!name && !domain) {
    addError(entry, 'COMPANY_NAME_REQUIRED');
  }

  const { phone, otherPhones } = readPhones(entry);
  entry.unusedValues.push(...otherPhones.map((value) => ({ name: 'Phone', value })));
  return { name, domain, phone, address: readAddress(entry) };
}

/** A company matches by domain, or else by name unless the two have different domains. */
async function matchUniqueValues(context, drafts) {
  const storedCompanies = await listMatchingCompanies(context, {
    domains: drafts.flatMap(({ values }) => values.domain ?? []),
    names: drafts.flatMap(({ values }) => values.name ?? []),
  });
  const toCandidate = ({ id, name, domain }) => ({ id, domain, name: toComparableText(name) });
  const candidates = storedCompanies.map(toCandidate);

  for (const draft of drafts) {
    const company = toCandidate({ ...draft.values, id: draft.id });
    const duplicate =
      candidates.find(({ domain }) => domain && domain === company.domain) ??
      candidates.find(({ name, domain }) => name === company.name && !(domain && company.domain));

    draft.duplicateId = duplicate?.id;
    if (!duplicate) {
      candidates.push(company);
    }
  }
}

/** @type {import('./importers.js').Importer} */
export const companyImporter = {
  entityName: 'companies',
  permission: 'records.import',
  fields: {
    name: { aliases: ['name', 'account', ...HEADER_ALIASES.company], isIdentifying: true },
    domain: {
      aliases: splitWords(
        'domain domainname companydomainname website websiteurl web url organizationwebsite',
      ),
      isIdentifying: true,
    },
    phone: PHONE_FIELD,
    address: { ...ADDRESS_FIELD, fallbackAliases: ['organizationaddress'] },
    owner: buildMemberField('companies.edit', [
      ...HEADER_ALIASES.owner,
      ...splitWords('companyowner accountowner organizationowner'),
    ]),
    tags: { ...TAGS_FIELD, fallbackAliases: ['organizationlabels'] },
    note: NOTE_FIELD,
    createdAt: buildCreatedAtField('organizationorganizationcreated'),
    sourceId: buildSourceIdField('companyid accountid organizationid'),
  },
  identityFields: ['domain', 'name'],
  updatableFields: ['name', 'domain', 'phone', 'address', 'ownerId', 'tags', 'customFields'],
  readValues,
  buildDefaults: ({ domain }) => ({
    name: domain,
    domain: null,
    phone: null,
    address: null,
    ownerId: null,
  }),
  matchUniqueValues,
};
