import { NotFoundError } from '../../../errors.js';
import { Suppression } from '../../../models/Suppression.js';
import { findRecordByEmail } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { suppressEmail } from '../../mail/suppressions/suppressions.js';
import { readUnsubscribeToken } from '../../mail/suppressions/unsubscribeLinks.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { recordRecipientEvent } from './recipientEvents.js';

/** Returns `{ context, email, recipientId, isUnsubscribed }` for an unsubscribe link's token. */
export async function getSubscription(token) {
  const { workspaceId, email, recipientId } = readUnsubscribeToken(token);
  const context = await findSystemContext(workspaceId, 'mail');
  if (!context) {
    throw new NotFoundError(`Workspace "${workspaceId}" does not exist`);
  }

  const suppression = await findRecordByEmail(context, Suppression, email);
  return { context, email, recipientId, isUnsubscribed: suppression?.reason === 'unsubscribed' };
}

export function unsubscribeEmail({ context: systemContext, email, recipientId }) {
  return runInTransaction(systemContext, async (context) => {
    if (recipientId) {
      await recordRecipientEvent(context, recipientId, 'unsubscribed');
    }
    await suppressEmail(context, email, 'unsubscribed');
  });
}
