import { once } from 'node:events';
import { uniqBy } from 'es-toolkit';
import { SMTPServer } from 'smtp-server';
import { logger } from '../../../config/logger.js';
import { settings } from '../../../config/settings.js';
import { receiveFile } from '../../core/files/transfers.js';
import { toStorableText } from '../../core/records/normalization.js';
import { findMailbox, MAX_MAIL_BYTE_COUNT } from '../mailboxes/mailboxes.js';
import { findLoggingMailbox } from '../mailboxes/memberMailboxes.js';
import { storeInboundMail } from './inboundMails.js';
import { isMailboxEnabled } from './mailRouting.js';
import { readTlsCredentials, reloadTlsCredentials } from './smtpCertificate.js';

// More than the transfers that one workspace can have open and queued.
const MAX_CLIENT_COUNT = 500;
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

async function* readMessageChunks(stream) {
  // SMTP allows a reply only after the whole message, so the excess is read and discarded. After a
  // failed write, the library does the same with the rest.
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    if (!stream.sizeExceeded) {
      yield chunk;
    }
  }
  if (stream.sizeExceeded) {
    throw new SmtpError(552, `Message exceeds ${MAX_MAIL_BYTE_COUNT} bytes`);
  }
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
    envelopeSender: envelope.mailFrom.address,
    clientAddress: remoteAddress,
    heloName: toStorableText(hostNameAppearsAs || ''),
  };

  const mailboxes = await listDistinctMailboxes(envelope.rcptTo);

  async function storeContent(content) {
    for (const { context, mailbox, memberId } of mailboxes) {
      await storeInboundMail(context, { ...values, content, mailbox, memberId });
    }
  }

  // Anyone can send mail, so it does not count towards the members' own transfers.
  const key = `${mailboxes[0].context.workspaceId}:mail`;
  await receiveFile(key, (file) => file.writeFile(readMessageChunks(stream)), storeContent);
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
