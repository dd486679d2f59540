import { subDays } from 'date-fns/subDays';
import { HeldMail } from '../../../models/HeldMail.js';
import { InboundMail } from '../../../models/InboundMail.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { assertPermission, hasPermission } from '../../core/access/permissions.js';
import { getVisibleRecord } from '../../core/access/visibleRecords.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { notifyResponsibleMembers } from '../../core/notifications/notifications.js';
import { deleteRowsInBatches } from '../../core/records/bulkDeletion.js';
import { toStorableText, truncateName } from '../../core/records/normalization.js';
import {
  countRecords,
  deleteRecords,
  insertRecord,
  updateRecords,
} from '../../core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { INBOUND_MAIL_QUEUE_NAME } from './inboundMails.js';

// A held mail is the summary that reviewers read. The inbound mail of the same id keeps the raw message.

const HELD_MAIL_TTL_DAYS = 30;
const MAX_EXCERPT_LENGTH = 2000;
const REVIEW_PERMISSION = 'leads.assign';

export function insertHeldMail(context, { id, mailbox, reason, author, subject, body }) {
  return insertRecord(context, HeldMail, {
    id,
    mailbox,
    reason,
    name: truncateName(author.name),
    address: author.address,
    subject: truncateName(subject),
    excerpt: toStorableText(body.slice(0, MAX_EXCERPT_LENGTH)),
  });
}

/** holdMail without its notification. */
export async function storeHeldMail(context, mail, reason) {
  const id = mail.inboundMailId;
  await updateRecords(context, InboundMail, { id }, { status: 'held' });
  return insertHeldMail(context, { ...mail, id, reason });
}

/** Agents review the support mailbox only. */
export function buildHeldMailVisibilityCondition(context) {
  return hasPermission(context, REVIEW_PERMISSION) ? {} : { mailbox: 'support' };
}

/**
 * Puts `mail` on the review list. Reviewers are notified when the list was empty.
 * @param {import('./mailRouting.js').ReceivedMail} mail
 * @param {string} reason A HeldMailReason of the contract.
 */
export async function holdMail(context, mail, reason) {
  const heldMail = await storeHeldMail(context, mail, reason);

  if ((await countRecords(context, HeldMail, { mailbox: mail.mailbox })) === 1) {
    await notifyResponsibleMembers(
      context,
      { permission: REVIEW_PERMISSION },
      { kind: 'mail_held', title: heldMail.subject || (heldMail.address ?? '') },
    );
  }
}

/** Processes the mail again, as a person's. It still gets no automatic answer. */
export function releaseHeldMail(requestContext, id) {
  const entity = findEntity('held-mails');
  assertPermission(requestContext, entity.permissions.delete);

  return runInTransaction(requestContext, async (context) => {
    const heldMail = await getVisibleRecord(context, entity, id, { lock: true });
    await publishEvent(context, 'held_mail_released', heldMail);
    await deleteRecords(context, HeldMail, { id });
    await updateRecords(
      context,
      InboundMail,
      { id, status: 'held' },
      { status: 'queued', isReleased: true, mailMessageId: null },
    );
    enqueueJobAfterCommit(context, INBOUND_MAIL_QUEUE_NAME, heldMail);
  });
}

export async function deleteHeldMail(context, { id }) {
  await deleteRecords(context, HeldMail, { id });
  await updateRecords(context, InboundMail, { id }, { status: 'processed', content: null });
}

/** Held mail is in the change feed, whose transactions must stay within one workspace. */
export async function deleteExpiredHeldMails() {
  const expiredBefore = subDays(new Date(), HELD_MAIL_TTL_DAYS);
  const rows = await queryRows(
    {},
    'SELECT DISTINCT workspace_id AS "workspaceId" FROM held_mails WHERE created_at < $expiredBefore',
    { expiredBefore },
  );

  for (const { workspaceId } of rows) {
    await deleteRowsInBatches(
      'held_mails',
      'workspace_id = $workspaceId AND created_at < $expiredBefore',
      { workspaceId, expiredBefore },
    );
  }
  await deleteRowsInBatches(
    'inbound_mails',
    `status = 'held' AND NOT EXISTS (
       SELECT 1 FROM held_mails
       WHERE workspace_id = inbound_mails.workspace_id AND id = inbound_mails.id
     )`,
  );
}
