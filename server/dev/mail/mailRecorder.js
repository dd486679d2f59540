import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const LOOPBACK_ADDRESS = '127.0.0.1';

async function parseMail(stream, envelope) {
  const mail = await simpleParser(stream);
  return {
    envelopeSender: envelope.mailFrom.address,
    recipients: envelope.rcptTo.map((recipient) => recipient.address.toLowerCase()),
    from: mail.from?.value[0],
    replyTo: mail.replyTo?.value[0],
    messageId: mail.messageId,
    subject: mail.subject,
    text: mail.text,
    html: mail.html || null,
    headerLines: Object.fromEntries(mail.headerLines.map(({ key, line }) => [key, line])),
    attachments: mail.attachments.map(({ filename, size }) => ({ filename, size })),
    receivedAt: new Date().toISOString(),
  };
}

/** Starts an SMTP relay on loopback that keeps every message in memory and delivers none. */
export async function startMailRecorder() {
  const mails = [];
  const refusalsByRecipient = new Map();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(refusalsByRecipient.get(address.toLowerCase())),
    onData(stream, { envelope }, callback) {
      parseMail(stream, envelope).then((mail) => {
        mails.push(mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) =>
    console.warn(`Mail recorder connection failed: ${error.message}`),
  );
  const listener = smtpServer.listen(0, LOOPBACK_ADDRESS);
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${listener.address().port}`,

    /** Lists the messages to `recipientAddress`, or all messages, oldest first. */
    listMails: (recipientAddress) =>
      mails.filter(
        (mail) => !recipientAddress || mail.recipients.includes(recipientAddress.toLowerCase()),
      ),

    refuseRecipient(address, responseCode, message) {
      refusalsByRecipient.set(
        address.toLowerCase(),
        Object.assign(new Error(message), { responseCode }),
      );
    },

    acceptRecipient(address) {
      refusalsByRecipient.delete(address.toLowerCase());
    },
  };
}
