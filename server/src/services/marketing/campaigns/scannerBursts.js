import { subMilliseconds } from 'date-fns/subMilliseconds';
import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { updateRecords } from '../../core/records/recordStore.js';
import { removeRecipientEvent } from './recipientEvents.js';

// A mail scanner requests every link of a message at once, which a reader cannot do. Its first
// request looks like a reader's, so that one is counted, and removed when the next one arrives.

const BURST_WINDOW_MS = 1000;

function isWithinWindow(earlierTime, requestTime) {
  // Concurrent requests can be handled in another order than that of their arrival.
  return Boolean(earlierTime) && Math.abs(requestTime - earlierTime) <= BURST_WINDOW_MS;
}

/** @param {string} [link] Identifies the requested link. Absent for the open image. */
export function isScannerRequest(recipient, link, requestTime) {
  const isOtherLink = Boolean(link) && link !== recipient.lastLink;
  return (
    isWithinWindow(recipient.scannedAt, requestTime) ||
    (isOtherLink && isWithinWindow(recipient.lastLinkAt, requestTime))
  );
}

/** Removes the open and the click that the burst caused. A reader's earlier ones stay. */
export async function recordScannerRequest(context, recipient) {
  if (!isWithinWindow(recipient.scannedAt, context.editedAt)) {
    const burstStartTime = subMilliseconds(recipient.lastLinkAt, BURST_WINDOW_MS);
    for (const eventName of ['opened', 'clicked']) {
      if (recipient[`${eventName}At`] >= burstStartTime) {
        await removeRecipientEvent(context, recipient, eventName);
      }
    }
  }

  const values = { scannedAt: context.editedAt };
  await updateRecords(context, CampaignRecipient, { id: recipient.id }, values);
}
