import { settings } from '../../../config/settings.js';
import { signLinkToken, verifyLinkToken } from '../../core/secrets/linkTokens.js';

/**
 * The token holds the address itself, so the link works after its campaign or lead is deleted.
 * @param {string | null} [recipientId] The campaign recipient, for campaign mail.
 */
export function buildUnsubscribeUrl(workspaceId, email, recipientId = null) {
  const token = signLinkToken('unsubscribe', [workspaceId, email, recipientId]);
  return `${settings.publicUrl}/public/unsubscribe/${token}`;
}

export function readUnsubscribeToken(token) {
  const [workspaceId, email, recipientId] = verifyLinkToken('unsubscribe', token);
  return { workspaceId, email, recipientId };
}

/** Returns the RFC 8058 headers. `prepared` stops Nodemailer from folding the address. */
export function buildUnsubscribeHeaders(unsubscribeUrl) {
  return {
    'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}
