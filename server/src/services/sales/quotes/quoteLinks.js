import { randomBytes } from 'node:crypto';
import { settings } from '../../../config/settings.js';
import { ApiError, NotFoundError } from '../../../errors.js';
import { Quote } from '../../../models/Quote.js';
import { hashToken } from '../../core/secrets/tokenHashes.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';

const TOKEN_BYTE_COUNT = 20;

export function buildQuoteUrl(token) {
  return `${settings.publicUrl}/public/quotes/${token}`;
}

/** The token is only in the customer's email, so that no member can answer. */
export function generateQuoteLink() {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  return { url: buildQuoteUrl(token), tokenHash: hashToken(token) };
}

export function assertQuoteNotReplaced(quote) {
  if (quote.status === 'replaced') {
    throw new ApiError(410, 'QUOTE_REPLACED', `A revision replaced quote ${quote.number}`);
  }
}

/** Returns the `quote` that a link shows, and the `context` in which its customer acts. */
export async function getLinkedQuote(token) {
  const quote = await Quote.findOne({ where: { tokenHash: hashToken(token) }, raw: true });
  const context = quote && (await findSystemContext(quote.workspaceId, 'quote', quote.id));
  if (!context) {
    throw new NotFoundError('token matches no quote');
  }
  return { context, quote };
}
