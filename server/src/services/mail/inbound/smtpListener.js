import { once } from 'node:events';
import { uniqBy } from 'es-toolkit';
import { SMTPServer } from 'smtp-server';
import { logger } from '../../../config/logger.js';
import { settings } from '../../../config/settings.js';
import { toStorableText } from '../../core/records/normalization.js';
import { findMailbox, MAX_MAIL_BYTE_COUNT } from '../mailboxes/mailboxes.js';
import { findLoggingMailbox } from '../mailboxes/memberMailboxes.js';
import { storeInboundMail } from './inboundMails.js';
import { isMailboxEnabled } from './mailRouting.js';
import { readTlsCredentials, reloadTlsCredentials } from './smtpCertificate.js';

// Each client can hold one whole message in memory.
const MAX_CLIENT_COUNT = 100;
// The minimum of RFC 5321. A sender delivers to further recipients in another transaction.
const MAX_RECIPIENT_COUNT = 100;
const CLOSE_TIMEOUT_MS = 5000;

class SmtpError extends Error {
  constructor(responseCode, message) {
    super(message);
    this.responseCode = responseCode;
  }
}

/** An unexpected error becomes a transient reply, so that the sending server tries again. */
function toSmtpError(error) {
  if (error instanceof SmtpError) {
    return error;
  }
  logger.warn({ err: error }, 'Cannot receive inbound mail');
  return new SmtpError(451, 'Temporary failure; try again later');
}

async function getMailbox({ address }) {
  const { context, mailbox, memberId } =
    (await findMailbox(address)) ?? (await findLoggingMailbox(address)) ?? {};
  if (!mailbox) {
    throw new SmtpError(550, 'Unknown recipient');
  }
  if (!(await isMailboxEnabled(context, mailbox))) {
    throw new SmtpError(550, 'Mailbox disabled');
  }
  return { context, mailbox, memberId };
}

async function readContent(stream) {
  const chunks = [];
  // SMTP allows a reply only after the whole message, so the excess is read and discarded.
  for await (const chunk of stream) {
    if (!stream.sizeExceeded) {
      chunks.push(chunk);
    }
  }
  if (stream.sizeExceeded) {
    throw new SmtpError(552, `Message exceeds ${MAX_MAIL_BYTE_COUNT} bytes`);
  }
  return Buffer.concat(chunks);
}

/** Addresses that differ only in their "+tag" name one mailbox. */
async function listDistinctMailboxes(recipients) {
  const mailboxes = await Promise.all(recipients.map(getMailbox));
  return uniqBy(mailboxes, ({ context, mailbox, memberId }) =>
    [context.workspaceId, mailbox, memberId].join(),
  );
}

async function receiveMail(stream, { envelope, remoteAddress, hostNameAppearsAs }) {
  const values = {
    content: await readContent(stream),
    envelopeSender: envelope.mailFrom.address,
    clientAddress: remoteAddress,
    heloName: toStorableText(hostNameAppearsAs || ''),
  };

  for (const { context, mailbox, memberId } of await listDistinctMailboxes(envelope.rcptTo)) {
    await storeInboundMail(context, { ...values, mailbox, memberId });
  }
}

function replyWhenSettled(promise, callback) {
  promise.then(
    () => callback(),
    (error) => callback(toSmtpError(error)),
  );
}

/** Accepts mail for workspace addresses only, and answers 250 once the raw message is stored. */
export async function startSmtpListener() {
  const credentials = settings.inboundSmtpCertFile && (await readTlsCredentials());

  const smtpServer = new SMTPServer({
    ...credentials,
    minVersion: 'TLSv1.2',
    // Without a certificate, STARTTLS would use the library's published key.
    disabledCommands: credentials ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    name: settings.mailDomain,
    size: MAX_MAIL_BYTE_COUNT,
    maxClients: MAX_CLIENT_COUNT,
    maxRecipients: MAX_RECIPIENT_COUNT,
    closeTimeout: CLOSE_TIMEOUT_MS,
    greetingDelay: 0,
    disableReverseLookup: true,
    async onConnect(_session, callback) {
      if (credentials) {
        await reloadTlsCredentials(smtpServer);
      }
      callback();
    },
    onRcptTo: (recipient, _session, callback) => replyWhenSettled(getMailbox(recipient), callback),
    onData: (stream, session, callback) => replyWhenSettled(receiveMail(stream, session), callback),
  });
  smtpServer.on('error', (error) => logger.warn({ err: error }, 'SMTP listener error'));
  await once(smtpServer.listen(settings.inboundSmtpPort, settings.host), 'listening');

  return function stopSmtpListener() {
    return new Promise((resolve) => smtpServer.close(resolve));
  };
}
