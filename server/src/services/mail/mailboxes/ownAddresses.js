import { uniq } from 'es-toolkit';
import freeEmailDomains from 'free-email-domains';
import { ForwardingRoute } from '../../../models/ForwardingRoute.js';
import { Member } from '../../../models/Member.js';
import { SendingDomain } from '../../../models/SendingDomain.js';
import { findRecords } from '../../core/records/recordStore.js';
import { isLocalAddress } from './mailboxes.js';

/**
 * @typedef {object} OwnAddresses
 * @property {string[]} inboxAddresses The addresses that the workspace forwards or sends from.
 * @property {string[]} domains The domains of those inboxes and of the members, less free mail.
 * @property {object[]} members The active members.
 */

const FREE_EMAIL_DOMAINS = new Set(freeEmailDomains);
const SHARED_INBOX_PATTERN = /^(support|help(desk)?|sales|leads|info|contact|hello|[ei]nquiries)@/;

export function getDomain(address) {
  return address.slice(address.lastIndexOf('@') + 1).toLowerCase();
}

/** Lists the addresses that the workspace forwards or sends from. */
export async function listInboxAddresses(context) {
  // Anyone can cause a route that is only "requested".
  const routes = await findRecords(context, ForwardingRoute, { status: ['testing', 'verified'] });
  const sendingDomains = await findRecords(context, SendingDomain);

  return [
    ...routes.map(({ address }) => address),
    ...sendingDomains.map(({ supportAddress }) => supportAddress.toLowerCase()),
  ];
}

/** @returns {Promise<OwnAddresses>} */
export async function loadOwnAddresses(context) {
  const attributes = ['id', 'userId', 'displayName', 'email', 'role'];
  const members = await findRecords(context, Member, { active: true }, { attributes });
  const inboxAddresses = await listInboxAddresses(context);

  const domains = uniq([...inboxAddresses, ...members.map(({ email }) => email)].map(getDomain));
  return {
    inboxAddresses,
    domains: domains.filter((domain) => !FREE_EMAIL_DOMAINS.has(domain)),
    members,
  };
}

export function isBusinessAddress({ inboxAddresses, domains }, address) {
  return inboxAddresses.includes(address) || domains.includes(getDomain(address));
}

/** True for an address whose mail is known or likely to come back to this server. */
export function isOwnInbox({ inboxAddresses, domains }, address) {
  return (
    isLocalAddress(address) ||
    inboxAddresses.includes(address) ||
    (SHARED_INBOX_PATTERN.test(address) && domains.includes(getDomain(address)))
  );
}

export function findMemberByAddress({ members }, address) {
  return members.find(({ email }) => email.toLowerCase() === address);
}
