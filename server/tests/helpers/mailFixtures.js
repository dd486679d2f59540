import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished } from 'vitest';
import { sendInboundMail } from '../../dev/mail/inboundSender.js';
import { InboundMail } from '../../src/models/InboundMail.js';
import { OutgoingMail } from '../../src/models/OutgoingMail.js';
import { getQueue } from '../../src/queues/jobQueue.js';
import { MAIL_QUEUE_NAME } from '../../src/services/mail/outgoing/outgoingMail.js';
import { readData } from './apiClient.js';
import { mailRecorder } from './testServer.js';

/** Waits until the workspace's received mail is processed and its outgoing mail is not queued. */
export async function waitForMailJobs({ workspace }) {
  const where = { workspaceId: workspace.id, status: 'queued' };
  await expect.poll(() => InboundMail.count({ where })).toBe(0);
  await expect.poll(() => OutgoingMail.count({ where })).toBe(0);
}

/** Keeps automatic mail queued, as a relay outage does, until deliverAutomaticMail. */
export async function pauseAutomaticMail() {
  await getQueue(MAIL_QUEUE_NAME).pause();
  onTestFinished(() => getQueue(MAIL_QUEUE_NAME).resume());
}

export async function deliverAutomaticMail(client) {
  await getQueue(MAIL_QUEUE_NAME).resume();
  await waitForMailJobs(client);
}

/** Sends `message` over SMTP, by default to the support address, and waits for its effects. */
export async function receiveMail(client, message) {
  await sendInboundMail({
    to: client.workspace.supportAddress,
    subject: 'Pallet arrived damaged',
    text: 'Two cartons were crushed.',
    ...message,
  });
  await waitForMailJobs(client);
}

/** Returns a file of fixtures/inboundMail, with every occurrence of each key of `replacements` replaced. */
export function readMailFixture(name, replacements = {}) {
  const rawMail = readFileSync(
    new URL(`../fixtures/inboundMail/${name}.eml`, import.meta.url),
    'utf8',
  );
  return Object.entries(replacements).reduce(
    (text, [oldText, newText]) => text.replaceAll(oldText, newText),
    rawMail,
  );
}

/** Sends `raw` as a forwarder does, by default to the support address, and waits for its effects. */
export async function receiveRawMail(client, raw, to = client.workspace.supportAddress) {
  await sendInboundMail({ envelope: { from: 'forwarder@biz.example', to }, raw });
  await waitForMailJobs(client);
}

export function postMessage(client, parentType, parent, values = {}) {
  return client.http.post('/messages').send({
    id: randomUUID(),
    parentType,
    parentId: parent.id,
    body: 'Replacements leave today.',
    ...values,
  });
}

/** Returns the stored `message` after its delivery attempt, and the `mail` that the relay got. */
export async function sendMessageFixture(client, parentType, parent, values) {
  const { id } = await readData(postMessage(client, parentType, parent, values));
  await waitForMailJobs(client);

  const message = await client.getData(
    `/${parentType === 'ticket' ? 'ticket-messages' : 'activities'}/${id}`,
  );
  return { message, mail: mailRecorder.listMails(message.mail.address).at(-1) };
}

export function createTemplateFixture(client, values = {}) {
  return client.createRecord('templates', {
    kind: 'auto_response',
    subject: 'We have request #{{ticketNumber}}',
    body: 'Hi {{firstName|there}}, we will reply soon.',
    ...values,
  });
}

/** Builds the RFC 3464 report that a mail server returns for a recorded `mail`. */
export function buildDeliveryReport(
  mail,
  {
    action = 'failed',
    status = '5.1.1',
    recipient = mail.recipients[0],
    reportAddress = mail.envelopeSender,
  } = {},
) {
  const lines = [
    'From: MAILER-DAEMON@example.com',
    'Subject: Undelivered Mail Returned to Sender',
    `Message-ID: <${randomUUID()}@example.com>`,
    'Content-Type: multipart/report; report-type=delivery-status; boundary=part',
    '',
    '--part',
    'Content-Type: text/plain',
    '',
    'Your message could not be delivered.',
    '--part',
    'Content-Type: message/delivery-status',
    '',
    'Reporting-MTA: dns; mail.example.com',
    '',
    `Final-Recipient: rfc822; ${recipient}`,
    `Action: ${action}`,
    `Status: ${status}`,
    `Diagnostic-Code: smtp; ${status}`,
    ' Not delivered',
    '',
    '--part',
    'Content-Type: message/rfc822',
    '',
    `Message-ID: ${mail.messageId}`,
    `Subject: ${mail.subject}`,
    '',
    mail.text,
    '--part--',
  ];
  return { envelope: { from: '', to: reportAddress }, raw: lines.join('\r\n') };
}

/** Builds the RFC 5965 report that a mailbox provider sends about a recorded `mail`. */
export function buildComplaint(mail, feedbackType = 'abuse') {
  const lines = [
    'From: feedback@provider.example',
    `Message-ID: <${randomUUID()}@provider.example>`,
    'Content-Type: multipart/report; report-type=feedback-report; boundary=part',
    '',
    '--part',
    'Content-Type: message/feedback-report',
    '',
    `Feedback-Type: ${feedbackType}`,
    '',
    '--part',
    'Content-Type: text/rfc822-headers',
    '',
    `To: ${mail.recipients[0]}`,
    `Message-ID: ${mail.messageId}`,
    '',
    '--part--',
  ];
  return { envelope: { from: '', to: mail.envelopeSender }, raw: lines.join('\r\n') };
}
