import freeEmailDomains from 'free-email-domains';
import { getDomain, parse as parseHost } from 'tldts';
import { ValidationError } from '../../../errors.js';

const FREE_EMAIL_DOMAINS = new Set(freeEmailDomains);

/** Returns the domain of `email`, or null for a free mail provider's. */
export function getBusinessDomain(email) {
  const domain = email?.split('@')[1]?.toLowerCase();
  return domain && !FREE_EMAIL_DOMAINS.has(domain) ? domain : null;
}

/** Lists the company domains that `email` joins: "eu.acme.com" also joins "acme.com". */
export function listJoinedDomains(email) {
  const domain = getBusinessDomain(email);
  return domain ? [domain, getDomain(domain)].filter(Boolean) : [];
}

/** Reads the domain from a host name, a web address or an email address. Returns null otherwise. */
export function parseDomain(text) {
  const { hostname, domain } = parseHost(text);
  return domain ? hostname.replace(/^www\.(?=.+\.)/, '') : null;
}

/** Like parseDomain, but throws ValidationError for other text and for a free mail domain. */
export function parseCompanyDomain(text) {
  const domain = parseDomain(text);
  if (!domain) {
    throw new ValidationError(
      'INVALID_COMPANY_DOMAIN',
      'domain',
      `domain must be a host name or a URL, received "${text}"`,
    );
  }
  if (FREE_EMAIL_DOMAINS.has(domain)) {
    throw new ValidationError(
      'FREE_EMAIL_DOMAIN',
      'domain',
      `domain "${domain}" belongs to a free mail provider`,
    );
  }
  return domain;
}
