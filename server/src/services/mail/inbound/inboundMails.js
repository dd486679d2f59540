import { InboundMail } from '../../../models/InboundMail.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { getContentSize, loadContent } from '../../core/files/fileContents.js';
import { runWithFileMemory } from '../../core/files/transfers.js';
import { queryPendingRows } from '../../core/records/pendingRows.js';
import { countRecords, findRecord, updateRecords } from '../../core/records/recordStore.js';
import { acquireWorkspaceLock, runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { loadOwnAddresses } from '../mailboxes/ownAddresses.js';
import { decodeHeaders, decodeMail } from '../parsing/mailContent.js';
import { parseMail } from '../parsing/mailParsing.js';
import { authenticateSender } from '../parsing/senderAuthentication.js';
import { dispatchMail, routeMail } from './mailRouting.js';

export const INBOUND_MAIL_QUEUE_NAME = 'inbound-mail';

/** @param values The raw message as `content`, its mailbox, and what the SMTP session showed. */
export function storeInboundMail(systemContext, values) {
  return runInTransaction(systemContext, async (context) => {
    const { workspaceId, transaction } = context;
    const inboundMail = await InboundMail.create(
      { ...values, workspaceId },
      { transaction, returning: false },
    );
    enqueueJobAfterCommit(context, INBOUND_MAIL_QUEUE_NAME, inboundMail);
  });
}

export function findQueuedInboundMails() {
  return queryPendingRows(
    "SELECT id, workspace_id, created_at FROM inbound_mails WHERE status = 'queued'",
  );
}

async function applyInboundMail(context, mail, routeReceivedMail) {
  // Threading and the auto-response limit read what the previous mail wrote.
  await acquireWorkspaceLock(context, INBOUND_MAIL_QUEUE_NAME);

  const { inboundMailId: id, mailbox, messageId } = mail;
  const isRepeat =
    messageId !== null &&
    (await countRecords(context, InboundMail, { mailbox, mailMessageId: messageId })) > 0;
  const [processedMail] = await updateRecords(
    context,
    InboundMail,
    { id, status: 'queued' },
    { status: 'processed', mailMessageId: isRepeat ? null : messageId },
  );

  if (processedMail && !isRepeat) {
    await routeReceivedMail(context, mail);
  }
  // Held mail keeps its raw message.
  await updateRecords(context, InboundMail, { id, status: 'processed' }, { content: null });
}

/** @returns {Promise<import('./mailRouting.js').ReceivedMail>} */
async function readInboundMail(context, inboundMail, decodeRawMail) {
  const { id, mailbox, memberId, content: rawMail, envelopeSender, isReleased } = inboundMail;
  const ownAddresses = await loadOwnAddresses(context);
  const authentication = await authenticateSender(inboundMail, ownAddresses.domains);
  const delivery = { rawMail, mailbox, memberId, envelopeSender, authentication, ownAddresses };

  return {
    ...(await parseMail(await decodeRawMail(rawMail), delivery)),
    ...(isReleased && { kind: 'uncertain', isAutomated: false, isSuspectedSpam: false }),
    inboundMailId: id,
    mailbox,
    mailboxMemberId: memberId,
  };
}

async function handleQueuedMail({ id, workspaceId }, decodeRawMail, routeReceivedMail) {
  const systemContext = await findSystemContext(workspaceId, 'mail');
  const options = { attributes: { exclude: ['content'] } };
  const inboundMail =
    systemContext &&
    (await findRecord(systemContext, InboundMail, { id, status: 'queued' }, options));
  if (!inboundMail) {
    return;
  }

  const byteCount = await getContentSize(systemContext, InboundMail, id);
  await runWithFileMemory(workspaceId, byteCount, async () => {
    const content = await loadContent(systemContext, InboundMail, id);
    const mail = await readInboundMail(systemContext, { ...inboundMail, content }, decodeRawMail);
    const isAutomatedMail = mail.kind !== 'personal' || mail.authentication === 'failed';
    await runInTransaction({ ...systemContext, isAutomatedMail }, (context) =>
      applyInboundMail(context, mail, routeReceivedMail),
    );
  });
}

export function processInboundMail(mailKey) {
  return handleQueuedMail(mailKey, decodeMail, routeMail);
}

/** For mail that cannot be processed: makes a ticket from its headers, with the original attached. */
export function recoverInboundMail(mailKey) {
  return handleQueuedMail(mailKey, decodeHeaders, (context, mail) =>
    dispatchMail(context, mail.mailbox === 'log' ? 'log' : 'support', mail),
  );
}

/** Keeps the raw message; setting the status back to "queued" processes it again. */
export async function markInboundMailFailed({ id, workspaceId }, error) {
  await updateRecords(
    { workspaceId },
    InboundMail,
    { id, status: 'queued' },
    { status: 'failed', lastError: error.message },
  );
}
