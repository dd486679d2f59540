import { uniq } from 'es-toolkit';
import { getDomain, isBusinessAddress, isOwnInbox } from '../mailboxes/ownAddresses.js';
import { extractAddresses, listHeaderAddresses, listHeaderValues } from './mailHeaders.js';

/**
 * What the headers say about the inboxes that passed a message on.
 * @typedef {object} ForwardingMarks
 * @property {{ address: string, isInbox: boolean } | null} group The mailing list that the author
 *   wrote to. `isInbox` is true when it serves as the business's inbox.
 * @property {import('./mailHeaders.js').Person | null} groupAuthor Set when the group put its own
 *   address in From.
 * @property {boolean} isRedirected An Exchange inbox other than the sender's passed it on.
 * @property {boolean} isFromSenderRule A rule of the sender's own inbox produced it.
 * @property {string[]} inboxAddresses The addresses by which it reached the workspace.
 */

const PUBLIC_GROUP_DOMAIN = 'googlegroups.com';
const MAX_INBOX_ADDRESS_COUNT = 20;

const RULE_HEADERS = ['x-ms-exchange-inbox-rules-loop', 'x-loop'];
const REDIRECT_HEADERS = ['resent-from', 'x-ms-exchange-forwardingloop'];
const DELIVERY_HEADERS = ['delivered-to', 'x-original-to', 'envelope-to', 'x-forwarded-for'];
const GOOGLE_GROUP_HEADERS = ['x-google-group-id', 'x-original-sender'];

/** A list's id is its address with a dot in place of the "@", as in "<support.example.com>". */
function findListAddress(source, addresses) {
  const listIds = listHeaderValues(source, 'list-id').flatMap((value) =>
    value.toLowerCase().split(/[<> ]/),
  );
  return (
    listHeaderAddresses(source, 'mailing-list', 'list-post', 'x-beenthere')[0] ??
    addresses.find((address) => listIds.includes(address.replace('@', '.'))) ??
    listIds.flatMap((listId) => extractAddresses(listId.replace('.', '@')))[0]
  );
}

/** A group that replaces From shows the author as "'Ana Diaz' via Support". */
function findGroupAuthor(source, { from, replyTo }, listAddress) {
  const address = [
    listHeaderAddresses(source, 'x-original-from').at(-1),
    ...listHeaderAddresses(source, 'x-original-sender'),
    from.name.includes(' via ') && replyTo?.address,
  ].find((candidate) => candidate && candidate !== listAddress);

  const [name] = from.name.split(' via ');
  return address ? { name: name.replace(/^'(.*)'$/, '$1'), address } : null;
}

function readGroupMarks(source, content, ownAddresses) {
  const { from, to, cc } = content;
  const recipients = [...to, ...cc];
  const address = from.address && findListAddress(source, [...recipients, from.address]);
  const isGoogleGroup = listHeaderValues(source, ...GOOGLE_GROUP_HEADERS).length > 0;
  if (!address || !(isGoogleGroup || recipients.includes(address))) {
    return { group: null, groupAuthor: null };
  }

  const groupAuthor = from.address === address ? findGroupAuthor(source, content, address) : null;
  if (isBusinessAddress(ownAddresses, address)) {
    return { group: { address, isInbox: true }, groupAuthor };
  }
  // Another organization writes to its own list in order to send a newsletter.
  if (getDomain((groupAuthor ?? from).address) === getDomain(address)) {
    return { group: null, groupAuthor: null };
  }
  const isInbox = isGoogleGroup && getDomain(address) !== PUBLIC_GROUP_DOMAIN;
  return { group: { address, isInbox }, groupAuthor };
}

function listTraceRecipients(source) {
  return listHeaderValues(source, 'received').flatMap((value) =>
    extractAddresses(/ for (\S+)/i.exec(value)?.[1] ?? ''),
  );
}

/** A plain alias adds no header, so its address can only be one of the visible recipients. */
function inferInboxAddresses(recipients, author, markedAddresses, ownAddresses) {
  const isInbox = (address) =>
    markedAddresses.includes(address) || isOwnInbox(ownAddresses, address);
  if (recipients.some(isInbox)) {
    return [];
  }
  const isOutsideAuthorDomain = (address) => getDomain(address) !== getDomain(author.address ?? '');
  return [
    ...recipients.filter((address) => isBusinessAddress(ownAddresses, address)),
    ...recipients.filter(isOutsideAuthorDomain),
  ].slice(0, 1);
}

/**
 * A rule names its inbox whether it answers a message or passes it on. It is the sender's rule
 * when that inbox is the sender's, possibly under another name on the same domain.
 */
function isSenderInbox(ruleAddress, author, recipients, ownAddresses) {
  const isOnAuthorDomain = getDomain(ruleAddress) === getDomain(author.address ?? '');
  const isRecipient = recipients.includes(ruleAddress) || isOwnInbox(ownAddresses, ruleAddress);
  return ruleAddress === author.address || (isOnAuthorDomain && !isRecipient);
}

/**
 * @param {import('./mailContent.js').DecodedMail} mail
 * @returns {ForwardingMarks}
 */
export function readForwardingMarks({ source, content }, ownAddresses) {
  const { group, groupAuthor } = readGroupMarks(source, content, ownAddresses);
  const author = groupAuthor ?? content.from;
  const recipients = [...content.to, ...content.cc];

  const ruleAddresses = listHeaderAddresses(source, ...RULE_HEADERS);
  const resenderAddresses = listHeaderAddresses(source, ...REDIRECT_HEADERS);
  const forwardingRuleAddresses = ruleAddresses.filter(
    (address) =>
      !isSenderInbox(address, author, [...recipients, ...resenderAddresses], ownAddresses),
  );
  const redirectAddresses = [...forwardingRuleAddresses, ...resenderAddresses];

  const markedAddresses = uniq([
    ...(group ? [group.address] : []),
    ...redirectAddresses,
    ...listHeaderAddresses(source, ...DELIVERY_HEADERS),
    ...listTraceRecipients(source),
  ]).slice(0, MAX_INBOX_ADDRESS_COUNT);

  return {
    group,
    groupAuthor,
    isRedirected: redirectAddresses.length > 0,
    isFromSenderRule:
      listHeaderValues(source, ...RULE_HEADERS).length > forwardingRuleAddresses.length ||
      ruleAddresses.length > forwardingRuleAddresses.length,
    inboxAddresses: [
      ...markedAddresses,
      ...inferInboxAddresses(recipients, author, markedAddresses, ownAddresses),
    ],
  };
}
