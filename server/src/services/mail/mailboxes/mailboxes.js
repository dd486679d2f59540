import { settings } from '../../../config/settings.js';
import { findSystemContextBySlug } from '../../core/workspaces/workspaceLookup.js';

/**
 * "support" makes tickets and "leads" captures leads. "replies" is the sender of email on a lead,
 * contact or opportunity, and "bounces" is the envelope sender of all workspace mail. "log" takes
 * the copies that members send from their own mail apps, at a private address for each member.
 * @typedef {'support' | 'leads' | 'replies' | 'bounces' | 'log'} Mailbox
 */

export const MAX_MAIL_BYTE_COUNT = 25 * 1024 * 1024;

const ADDRESS_PATTERN =
  /^(?<mailbox>support|leads|replies|bounces)-(?<slug>[a-z0-9-]+)(\+[^@]*)?@(?<domain>.+)$/;

/** @param {Mailbox} mailbox */
export function buildMailboxAddress(workspace, mailbox) {
  return `${mailbox}-${workspace.slug}@${settings.mailDomain}`;
}

export function isLocalAddress(address) {
  return address.toLowerCase().endsWith(`@${settings.mailDomain}`);
}

/** Returns `{ context, mailbox }` for an address of an existing workspace, otherwise null. */
export async function findMailbox(address) {
  const { mailbox, slug, domain } = ADDRESS_PATTERN.exec(address.toLowerCase())?.groups ?? {};
  const context =
    domain === settings.mailDomain ? await findSystemContextBySlug(slug, 'mail') : null;
  return context && { context, mailbox };
}
