import { settings } from '../../../config/settings.js';
import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { signLinkToken, verifyLinkToken } from '../../core/secrets/linkTokens.js';
import { findRecordByKey, updateRecords } from '../../core/records/recordStore.js';
import { acquireWorkspaceLock, runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { recordRecipientEvent } from './recipientEvents.js';
import { isScannerRequest, recordScannerRequest } from './scannerBursts.js';

/** Counts as neither an open nor a click, but reveals a scanner in a message with one link. */
export const UNSUBSCRIBE_LINK = 'unsubscribe';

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
async function recordReaderRequest(context, recipientId, link) {
  if (link !== UNSUBSCRIBE_LINK) {
    await recordRecipientEvent(context, recipientId, 'opened');
  }
  if (!link) {
    return;
  }

  if (link !== UNSUBSCRIBE_LINK) {
    await recordRecipientEvent(context, recipientId, 'clicked', link);
  }
  const values = { lastLink: link, lastLinkAt: context.editedAt };
  await updateRecords(context, CampaignRecipient, { id: recipientId }, values);
}

/** @param {string} [link] A click's target or UNSUBSCRIBE_LINK. Absent for the open image. */
export async function recordEngagement({ workspaceId, recipientId }, link) {
  const editedAt = new Date();
  const systemContext = await findSystemContext(workspaceId, 'campaign');
  if (!systemContext) {
    return;
  }

  await runInTransaction({ ...systemContext, editedAt }, async (context) => {
    // A row lock here would precede the lock of the recipient's person.
    await acquireWorkspaceLock(context, `engagement-${recipientId}`);
    const recipient = await findRecordByKey(context, CampaignRecipient, { id: recipientId });
    if (!recipient) {
      return;
    }

    if (isScannerRequest(recipient, link, editedAt)) {
      await recordScannerRequest(context, recipient);
    } else {
      await recordReaderRequest(context, recipientId, link);
    }
  });
}
