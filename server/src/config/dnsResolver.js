import { Resolver } from 'node:dns/promises';
import { settings } from './settings.js';

const QUERY_TIMEOUT_MS = 2000;
const QUERY_ATTEMPT_COUNT = 2;
const MISSING_RECORD_CODES = ['ENOTFOUND', 'ENODATA'];

const resolver = new Resolver({ timeout: QUERY_TIMEOUT_MS, tries: QUERY_ATTEMPT_COUNT });
if (settings.dnsServers.length > 0) {
  try {
    resolver.setServers(settings.dnsServers);
  } catch (error) {
    throw new Error(`DNS_SERVERS must list IP addresses with optional ports: ${error.message}`);
  }
}

/** `dns.promises.resolve` through DNS_SERVERS. A TXT record is an array of its strings. */
export function resolveDnsRecords(name, recordType) {
  return resolver.resolve(name, recordType);
}

/** True if DNS answered that no such record exists. Any other error is a failed lookup. */
export function isMissingRecordError(error) {
  return MISSING_RECORD_CODES.includes(error.code);
}
