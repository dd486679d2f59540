import { uniq } from 'es-toolkit';
import { toComparableText } from '../../core/records/normalization.js';
import { queryPreparedRows } from '../../core/records/rowStatements.js';
import { listJoinedDomains } from './companyDomains.js';

function listPersonDomains({ email, otherEmails }) {
  return [email, ...(otherEmails ?? [])].flatMap(listJoinedDomains);
}

/** Finds a person's company by email domain, else by name. The first company added wins a tie. */
export function createCompanyLookup(companies) {
  const idsByDomain = new Map();
  const idsByName = new Map();

  function addCompany({ id, name, domain }) {
    const nameKey = toComparableText(name);
    idsByName.set(nameKey, idsByName.get(nameKey) ?? id);
    idsByDomain.set(domain, idsByDomain.get(domain) ?? id);
  }

  function findCompanyId(person) {
    const domain = listPersonDomains(person).find((candidate) => idsByDomain.has(candidate));
    const id = domain ? idsByDomain.get(domain) : idsByName.get(toComparableText(person.company));
    return id ?? null;
  }

  companies.forEach(addCompany);
  return { addCompany, findCompanyId };
}

const CANDIDATES_SQL = `SELECT id, name, domain, created_at FROM (
    SELECT workspace_id, id, name, domain, created_at FROM companies
    UNION ALL
    SELECT workspace_id, company_id, name, domain, NULL FROM company_aliases
  ) AS candidates
  WHERE workspace_id = $workspaceId`;

/** Lists the companies that have one of `domains` or `names`, or had it before a merge. */
export function listMatchingCompanies(context, { domains, names }) {
  // OFFSET 0 keeps one index lookup for each value, which suits a workspace of any size.
  return queryPreparedRows(
    context,
    `SELECT id, name, domain FROM (
       SELECT match.* FROM unnest((SELECT $domains::text[])) AS value,
         LATERAL (${CANDIDATES_SQL} AND domain = value OFFSET 0) AS match
       UNION
       SELECT match.* FROM unnest((SELECT $names::text[])) AS value,
         LATERAL (${CANDIDATES_SQL} AND lower(name) = lower(value) OFFSET 0) AS match
     ) AS matches
     ORDER BY created_at NULLS LAST, id`,
    { domains: uniq(domains), names: uniq(names) },
  );
}

/** Returns a lookup of the stored companies that any of `people` can join. */
export async function loadCompanyLookup(context, people) {
  const domains = people.flatMap(listPersonDomains);
  const names = people.flatMap((person) => person.company || []);
  if (domains.length === 0 && names.length === 0) {
    return createCompanyLookup([]);
  }

  return createCompanyLookup(await listMatchingCompanies(context, { domains, names }));
}
