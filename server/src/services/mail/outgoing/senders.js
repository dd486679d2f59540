import { tmpdir } from 'node:os';
import { settings } from '../../../config/settings.js';
import { findUsableDomain, getSigningKey } from '../domains/sendingDomains.js';
import { buildMailboxAddress } from '../mailboxes/mailboxes.js';

/**
 * A queued message's `from`. `address` is on MAIL_DOMAIN, and receives the answers.
 * @typedef {{ name: string, address: string, memberAddress?: string }} Sender
 *
 * Nodemailer's options for the address that a message leaves from, and for its signature.
 * @typedef {{ from: object, replyTo?: object, dkim?: object }} ResolvedSender
 */

const SENDING_MAILBOXES = ['support', 'replies'];

const DKIM_OPTIONS = {
  // Some relays, such as Amazon SES, replace these headers, which would break the signature.
  skipFields: 'message-id:date',
  // The signature precedes the body, so a large body waits in a temporary file.
  cacheDir: tmpdir(),
};

/** @returns {Sender} */
export function buildSupportSender(workspace) {
  return { name: workspace.name, address: buildMailboxAddress(workspace, 'support') };
}

/**
 * @param {object} [member] The author. Campaigns and automatic mail have none.
 * @returns {Sender}
 */
export function buildSalesSender(workspace, member) {
  return {
    name: member ? `${member.displayName} at ${workspace.name}` : workspace.name,
    address: buildMailboxAddress(workspace, 'replies'),
    memberAddress: member?.email,
  };
}

function isWorkspaceSender({ workspace }, address) {
  return (
    Boolean(workspace) &&
    SENDING_MAILBOXES.some((mailbox) => buildMailboxAddress(workspace, mailbox) === address)
  );
}

/**
 * Chooses the From address and the DKIM key. Call it for each attempt, so that queued mail follows
 * a domain that is verified, lost or removed meanwhile.
 * @param {Sender} sender
 * @returns {Promise<ResolvedSender>}
 */
export async function resolveSender(context, { name, address, memberAddress }) {
  const sendingDomain = isWorkspaceSender(context, address) && (await findUsableDomain(context));
  if (!sendingDomain) {
    return { from: { name, address } };
  }

  const { domain, supportAddress } = sendingDomain;
  const isMemberOnDomain = memberAddress?.toLowerCase().endsWith(`@${domain}`);
  return {
    from: { name, address: isMemberOnDomain ? memberAddress : supportAddress },
    replyTo: { name, address },
    dkim: { ...getSigningKey(context, sendingDomain), ...DKIM_OPTIONS },
  };
}

/** For mail from Tercet itself, such as codes and alerts. */
export function buildProductSender() {
  return { name: 'Tercet', address: `no-reply@${settings.mailDomain}` };
}
