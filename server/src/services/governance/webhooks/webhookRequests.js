import http from 'node:http';
import https from 'node:https';
import { isIP } from 'node:net';
import { getUnixTime } from 'date-fns/getUnixTime';
import { useAgent } from 'request-filtering-agent';
import { Webhook } from 'standardwebhooks';
import { resolveDnsRecords } from '../../../config/dnsResolver.js';
import { settings } from '../../../config/settings.js';
import { decryptJson } from '../../core/secrets/encryption.js';
import { findFixedAddress, isAddressAllowed } from './addressGuard.js';

/**
 * @typedef {object} AttemptOutcome
 * @property {number | null} responseStatus Null without a response.
 * @property {string | null} failureReason A WebhookFailureReason of the contract; null for a 2xx.
 * @property {number} durationMs
 */

const REQUEST_TIMEOUT_MS = 10_000;

// The agent's refusals have no code.
const REFUSAL_MESSAGE_PATTERN = /is not allowed/;
const TLS_ERROR_CODE_PATTERN = /CERT|SSL|TLS|EPROTO|UNABLE_TO_VERIFY/;

async function resolveAddresses(hostname) {
  const fixedAddress = findFixedAddress(hostname);
  if (fixedAddress) {
    return [fixedAddress];
  }

  const results = await Promise.allSettled(
    ['A', 'AAAA'].map((recordType) => resolveDnsRecords(hostname, recordType)),
  );
  const addresses = results.flatMap((result) => result.value ?? []);
  if (addresses.length === 0) {
    throw Object.assign(new Error(`"${hostname}" has no address`), { code: 'ENOTFOUND' });
  }
  return addresses;
}

/** Replaces dns.lookup, in which a slow name server would hold one of Node's four pool threads. */
function lookUpHost(hostname, _options, callback) {
  resolveAddresses(hostname)
    .then((addresses) => addresses.map((address) => ({ address, family: isIP(address) })))
    .then((entries) => callback(null, entries), callback);
}

/** Returns the response's status. It follows no redirect and reads no body. */
async function postBody(url, { headers, body, timeoutMs }) {
  const { protocol } = new URL(url);
  const allowedAddresses = settings.webhookAllowedAddresses;
  // The agent checks the addresses that the socket connects to, so a changed DNS answer cannot pass.
  const agent = useAgent(url, {
    lookup: lookUpHost,
    autoSelectFamily: true,
    allowIPAddressList: allowedAddresses,
    filter: (address) => isAddressAllowed({ address, protocol }, allowedAddresses),
  });

  const options = { method: 'POST', headers, agent, signal: AbortSignal.timeout(timeoutMs) };
  const request = (protocol === 'https:' ? https : http).request(url, options);
  const response = await new Promise((resolve, reject) => {
    // After a response with status 101, the request emits only "close".
    request.on('close', () => reject(new Error('The connection closed without a response')));
    request.on('response', resolve).on('error', reject).end(body);
  });
  response.destroy();
  return response.statusCode;
}

function getStatusFailureReason(status) {
  if (status >= 400) {
    return 'error_status';
  }
  return status >= 300 ? 'redirect' : null;
}

function getErrorFailureReason({ code, message }) {
  if (code === 'ABORT_ERR') {
    return 'timeout';
  }
  if (code === 'ENOTFOUND') {
    return 'dns';
  }
  if (REFUSAL_MESSAGE_PATTERN.test(message)) {
    return 'address_refused';
  }
  return TLS_ERROR_CODE_PATTERN.test(code) ? 'tls' : 'connection';
}

/** Returns null for a secret that was stored under another ENCRYPTION_KEY. */
function decryptSecret(endpoint) {
  try {
    return decryptJson(endpoint, endpoint.encryptedSecret);
  } catch {
    return null;
  }
}

function buildHeaders(secret, { id, body }) {
  const timestamp = new Date();
  const signer = new Webhook(secret);
  return {
    'content-type': 'application/json',
    'user-agent': 'Tercet-Webhooks',
    'webhook-id': id,
    'webhook-timestamp': getUnixTime(timestamp),
    'webhook-signature': signer.sign(id, timestamp, body),
  };
}

/**
 * Posts the delivery's `body`, signed as Standard Webhooks specifies.
 * @returns {Promise<AttemptOutcome>}
 */
export async function sendWebhookRequest(endpoint, delivery, timeoutMs = REQUEST_TIMEOUT_MS) {
  const secret = decryptSecret(endpoint);
  if (!secret) {
    return { responseStatus: null, failureReason: 'secret_unreadable', durationMs: 0 };
  }

  const headers = buildHeaders(secret, delivery);
  const startTime = performance.now();

  const outcome = await postBody(endpoint.url, { headers, body: delivery.body, timeoutMs }).then(
    (status) => ({ responseStatus: status, failureReason: getStatusFailureReason(status) }),
    (error) => ({ responseStatus: null, failureReason: getErrorFailureReason(error) }),
  );
  return { ...outcome, durationMs: Math.round(performance.now() - startTime) };
}
