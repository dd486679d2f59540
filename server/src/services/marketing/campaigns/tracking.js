import { settings } from '../../../config/settings.js';
import { signLinkToken, verifyLinkToken } from '../../core/secrets/linkTokens.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { recordRecipientEvent } from './recipientEvents.js';

export function buildOpenUrl(workspaceId, recipientId) {
  return `${settings.publicUrl}/public/opens/${signLinkToken('open', [workspaceId, recipientId])}`;
}

/** Returns a link of another scheme, such as mailto:, unchanged. */
export function buildClickUrl(workspaceId, recipientId, targetUrl) {
  if (!/^https?:\/\//i.test(targetUrl)) {
    return targetUrl;
  }
  const token = signLinkToken('click', [workspaceId, recipientId, targetUrl]);
  return `${settings.publicUrl}/public/clicks/${token}`;
}

/** @param {'open' | 'click'} purpose Only a click has `targetUrl`. */
export function readTrackingToken(purpose, token) {
  const [workspaceId, recipientId, targetUrl] = verifyLinkToken(purpose, token);
  return { workspaceId, recipientId, targetUrl };
}

/** A click also counts as an open, because many mail clients load no images. */
export async function recordEngagement({ workspaceId, recipientId, targetUrl }) {
  const systemContext = await findSystemContext(workspaceId, 'campaign');
  if (!systemContext) {
    return;
  }

  await runInTransaction(systemContext, async (context) => {
    await recordRecipientEvent(context, recipientId, 'opened');
    if (targetUrl) {
      await recordRecipientEvent(context, recipientId, 'clicked', targetUrl);
    }
  });
}
