import { withTimeout } from 'es-toolkit';
import { resolveDnsRecords } from '../../../config/dnsResolver.js';
import { logger } from '../../../config/logger.js';
import { settings } from '../../../config/settings.js';

/**
 * Whether the From domain vouches for a message. It is "failed" only when that domain's DMARC policy
 * asks receivers to quarantine or reject it, and "unknown" without a policy or without DNS.
 * @typedef {'passed' | 'failed' | 'unknown'} Authentication
 */

// Inbound mail is processed in order, so one message's lookups must not hold up the others.
const DNS_BUDGET_MS = 4000;

// Anyone can seal an ARC chain, so only these providers and the business itself are believed.
const TRUSTED_SEALER_DOMAINS = [
  'google.com',
  'microsoft.com',
  'zohomail.com',
  'messagingengine.com',
];

function createBoundedResolver() {
  const deadline = Date.now() + DNS_BUDGET_MS;

  return async function resolveBeforeDeadline(name, recordType) {
    const remainingMs = deadline - Date.now();
    if (remainingMs <= 0) {
      throw new Error(`DNS lookups exceeded ${DNS_BUDGET_MS} ms before "${name}"`);
    }
    return withTimeout(() => resolveDnsRecords(name, recordType), remainingMs);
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

/** The library reports a DMARC failure also when the author's own key or SPF record timed out. */
function hasFailedAuthorLookup({ dkim, spf, dmarc }) {
  const checks = [
    spf,
    ...dkim.results.map(({ signingDomain, status }) => ({ domain: signingDomain, status })),
  ];
  return checks.some(
    ({ domain, status }) =>
      status.result === 'temperror' && `.${domain}`.endsWith(`.${dmarc.domain}`),
  );
}

function evaluateResults(results, businessDomains) {
  const { dkim, dmarc } = results;
  if (!dmarc) {
    // With several From domains no policy is checked, although a reader sees only one of them.
    return dkim.headerFrom?.length > 1 ? 'failed' : 'unknown';
  }
  if (dmarc.status.result === 'pass' || isVouchedByForwarder(results, businessDomains)) {
    return 'passed';
  }

  const isRefused = dmarc.status.result === 'fail' && dmarc.policy !== 'none';
  return isRefused && !hasFailedAuthorLookup(results) ? 'failed' : 'unknown';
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
    const { authenticate } = await import('mailauth');
    const results = await authenticate(content, {
      ip: clientAddress,
      helo: heloName,
      sender: envelopeSender,
      mta: settings.mailDomain,
      resolver: createBoundedResolver(),
      disableBimi: true,
    });
    return evaluateResults(results, businessDomains);
  } catch (error) {
    logger.warn({ err: error }, 'Cannot authenticate inbound mail');
    return 'unknown';
  }
}
