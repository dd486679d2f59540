import { withTimeout } from 'es-toolkit';
import { resolveDnsRecords } from '../../../config/dnsResolver.js';
import { logger } from '../../../config/logger.js';
import { settings } from '../../../config/settings.js';
import { getDomain } from '../mailboxes/ownAddresses.js';
import { decodeHeaders } from './mailContent.js';

/**
 * Whether the From domain vouches for a message. It is "failed" only when that domain's DMARC policy
 * asks receivers to quarantine or reject it. It is "unconfirmed" when only SPF speaks against it,
 * which forwarding also causes, and "unknown" without such records or without DNS.
 * @typedef {'passed' | 'failed' | 'unconfirmed' | 'unknown'} Authentication
 */

// Inbound mail is processed in order, so one message's lookups must not hold up the others.
const TOTAL_DNS_TIMEOUT_MS = 4000;

const RECORD_OWNER_PATTERN = /(?:^_dmarc|\._domainkey)\.(.+)$/;
const SPF_FAILURE_RESULTS = ['fail', 'softfail'];

// Anyone can seal an ARC chain, so only these providers and the business itself are believed.
const TRUSTED_SEALER_DOMAINS = [
  'google.com',
  'microsoft.com',
  'zohomail.com',
  'messagingengine.com',
];

function createBoundedResolver() {
  let remainingMs = TOTAL_DNS_TIMEOUT_MS;

  return async function resolveWithinTimeout(name, recordType) {
    if (remainingMs <= 0) {
      throw new Error(`DNS lookups exceeded ${TOTAL_DNS_TIMEOUT_MS} ms before "${name}"`);
    }
    const startTime = Date.now();
    try {
      return await withTimeout(() => resolveDnsRecords(name, recordType), remainingMs);
    } finally {
      remainingMs -= Date.now() - startTime;
    }
  };
}

/** True when the domains are equal, or one is a subdomain of the other. */
function isRelatedDomain(domain, authorDomain) {
  const [name, authorName] = [`.${domain}`.toLowerCase(), `.${authorDomain}`.toLowerCase()];
  return name.endsWith(authorName) || authorName.endsWith(name);
}

/**
 * The From domain's records have their own timeout. With a shared one, a signature of a domain with
 * slow DNS would keep the policy from being read.
 */
function createMailResolver(authorDomain, envelopeSender) {
  const resolveAuthorRecords = createBoundedResolver();
  const resolveOtherRecords = createBoundedResolver();

  return function resolveRecords(name, recordType) {
    // Any other name belongs to the envelope sender's SPF record.
    const ownerDomain = RECORD_OWNER_PATTERN.exec(name)?.[1] ?? getDomain(envelopeSender);
    return isRelatedDomain(ownerDomain, authorDomain)
      ? resolveAuthorRecords(name, recordType)
      : resolveOtherRecords(name, recordType);
  };
}

/** Forwarding breaks SPF, and a footer breaks DKIM. ARC carries the forwarder's own check. */
function isVouchedByForwarder({ arc, dmarc }, businessDomains) {
  const sealerDomain = arc.signature?.signingDomain;
  const forwarderResult = arc.authenticationResults?.dmarc;
  return (
    arc.status.result === 'pass' &&
    [...TRUSTED_SEALER_DOMAINS, ...businessDomains].includes(sealerDomain) &&
    forwarderResult?.result === 'pass' &&
    forwarderResult.header?.from?.toLowerCase() === dmarc.status.header.from.toLowerCase()
  );
}

/** True when an SPF or DKIM check of the From domain itself gave `result`. */
function hasAuthorResult({ dkim, spf, dmarc }, result) {
  const checks = [
    spf,
    ...dkim.results.map(({ signingDomain, status }) => ({ domain: signingDomain, status })),
  ];
  return checks.some(
    ({ domain, status }) =>
      status.result === result && isRelatedDomain(domain, dmarc.status.header.from),
  );
}

/** Returns null when DMARC decides nothing and no check vouches for the message. */
function evaluateResults(results, businessDomains) {
  const { dkim, dmarc } = results;
  if (!dmarc) {
    // With several From domains no policy is checked, although a reader sees only one of them.
    return dkim.headerFrom?.length > 1 ? 'failed' : 'unknown';
  }
  if (dmarc.status.result === 'pass' || isVouchedByForwarder(results, businessDomains)) {
    return 'passed';
  }

  // The library reports a DMARC failure also when the author's own key or SPF record timed out.
  if (dmarc.status.result === 'temperror' || hasAuthorResult(results, 'temperror')) {
    return 'unknown';
  }
  if (dmarc.status.result === 'fail' && dmarc.policy !== 'none') {
    return 'failed';
  }
  return hasAuthorResult(results, 'pass') ? 'passed' : null;
}

/**
 * Checks SPF, DKIM, DMARC and ARC. It never throws, because no failure here may lose the mail.
 * @returns {Promise<Authentication>}
 */
export async function authenticateSender(inboundMail, businessDomains) {
  const { content, envelopeSender, clientAddress, heloName } = inboundMail;
  if (!clientAddress) {
    return 'unknown';
  }

  try {
    const { authenticate, spf } = await import('mailauth');
    const authorAddress = (await decodeHeaders(content)).content.from.address ?? '';
    const session = { ip: clientAddress, helo: heloName, mta: settings.mailDomain };
    const results = await authenticate(content, {
      ...session,
      sender: envelopeSender,
      resolver: createMailResolver(getDomain(authorAddress), envelopeSender),
      disableBimi: true,
    });
    const authentication = evaluateResults(results, businessDomains);
    if (authentication) {
      return authentication;
    }

    // A sender chooses the envelope's domain, so the From domain's own SPF record is checked too.
    const resolver = createBoundedResolver();
    const { status } = await spf({ ...session, sender: authorAddress, resolver });
    return SPF_FAILURE_RESULTS.includes(status.result) ? 'unconfirmed' : 'unknown';
  } catch (error) {
    logger.warn({ err: error }, 'Cannot authenticate inbound mail');
    return 'unknown';
  }
}
