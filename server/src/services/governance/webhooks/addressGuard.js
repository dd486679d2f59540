import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { settings } from '../../../config/settings.js';
import { ValidationError } from '../../../errors.js';

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');
const LOOPBACK_ADDRESS = '127.0.0.1';
const LOCALHOST_PATTERN = /(^|\.)localhost\.?$/;

/**
 * A webhook reaches a public address over HTTPS, and one of `allowedAddresses` over either protocol.
 * @param {{ address: string, protocol: string }} target `address` is an IP address.
 * @param {string[]} allowedAddresses
 */
export function isAddressAllowed({ address, protocol }, allowedAddresses) {
  // process() converts an IPv4-mapped IPv6 address to IPv4.
  const parsedAddress = ipaddr.process(address);
  const isListed = allowedAddresses.some(
    (allowedAddress) => ipaddr.process(allowedAddress).toString() === parsedAddress.toString(),
  );
  const isPublic =
    parsedAddress.range() === 'unicast' &&
    (parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_IPV6_RANGE));

  return isListed || (isPublic && protocol === 'https:');
}

/** Returns the IP address of a URL's `hostname` that needs no DNS lookup, otherwise null. */
export function findFixedAddress(hostname) {
  if (LOCALHOST_PATTERN.test(hostname)) {
    return LOOPBACK_ADDRESS;
  }
  const address = hostname.replace(/^\[|\]$/g, '');
  return isIP(address) ? address : null;
}

function canReachHost({ hostname, protocol }) {
  const allowedAddresses = settings.webhookAllowedAddresses;
  const address = findFixedAddress(hostname);
  return address
    ? isAddressAllowed({ address, protocol }, allowedAddresses)
    : protocol === 'https:' || allowedAddresses.length > 0;
}

/** Refuses a URL that no delivery could reach. Each delivery also checks the host's DNS answer. */
export function normalizeWebhookUrl(text) {
  const url = URL.parse(text);
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.username || url.password) {
    const message = 'url must be an HTTPS URL without a user name or password';
    throw new ValidationError('WEBHOOK_URL_INVALID', 'url', message);
  }
  if (!canReachHost(url)) {
    const message = `url must use HTTPS and a public address, or an address in WEBHOOK_ALLOWED_ADDRESSES, received "${url.origin}"`;
    throw new ValidationError('WEBHOOK_ADDRESS_REFUSED', 'url', message);
  }
  return url.href;
}
