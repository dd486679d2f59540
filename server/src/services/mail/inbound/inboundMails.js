import { InboundMail } from '../../../models/InboundMail.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { countRecords, findRecord, updateRecords } from '../../core/records/recordStore.js';
import { acquireWorkspaceLock, runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { parseMail } from './mailParsing.js';
import { routeMail } from './mailRouting.js';

export const INBOUND_MAIL_QUEUE_NAME = 'inbound-mail';

/** @param {{ mailbox: string, envelopeSender: string, content: Buffer }} values */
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
  return InboundMail.findAll({
    attributes: ['id', 'workspaceId'],
    where: { status: 'queued' },
    order: ['createdAt'],
    raw: true,
  });
}

async function applyInboundMail(context, { id, mailbox }, mail) {
  // Threading and the auto-response limit read what the previous mail wrote.
  await acquireWorkspaceLock(context, INBOUND_MAIL_QUEUE_NAME);

  const { messageId } = mail;
  const isRepeat =
    messageId !== null &&
    (await countRecords(context, InboundMail, { mailbox, mailMessageId: messageId })) > 0;
  const [processedMail] = await updateRecords(
    context,
    InboundMail,
    { id, status: 'queued' },
    { status: 'processed', content: null, mailMessageId: isRepeat ? null : messageId },
  );

  if (processedMail && !isRepeat) {
    await routeMail(context, mailbox, mail);
  }
}

export async function processInboundMail({ id, workspaceId }) {
  const systemContext = await findSystemContext(workspaceId, 'mail');
  const inboundMail =
    systemContext && (await findRecord(systemContext, InboundMail, { id, status: 'queued' }));
  if (!inboundMail) {
    return;
  }

  const mail = await parseMail(inboundMail);
  await runInTransaction({ ...systemContext, isAutomatedMail: mail.isAutomated }, (context) =>
    applyInboundMail(context, inboundMail, mail),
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
