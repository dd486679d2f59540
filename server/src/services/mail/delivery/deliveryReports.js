import { subDays } from 'date-fns/subDays';
import { maxBy } from 'es-toolkit';
import { Op } from 'sequelize';
import { Activity } from '../../../models/Activity.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { findRecords } from '../../core/records/recordStore.js';
import { buildDelivery, listDeliveries, saveDeliveries } from '../messages/messageDeliveries.js';
import { isOwnMessageId } from '../messages/messageIds.js';
import { lockMessage } from '../messages/messageStore.js';
import { suppressEmail } from '../suppressions/suppressions.js';
import { isHardBounce } from './deliveryFailures.js';
import { restoreMessageIds } from './relayMessageIds.js';

/**
 * Identifies the mail that a report concerns. The events "bounce_received" and
 * "complaint_received" carry it when that mail is not a message on a record.
 * @typedef {object} ReportedMail
 * @property {string | null} email
 * @property {string[]} messageIds Only ids that this server issued. Empty when the report omits
 *   the returned message, or the relay replaced its Message-ID.
 * @property {string | null} subject
 * @property {Date} sentAfter Bounds a match by `email`.
 */

// Mail servers stop retrying after about five days. A person can complain later.
const BOUNCE_WINDOW_DAYS = 7;
const COMPLAINT_WINDOW_DAYS = 30;

/** Header folding changes whitespace. */
function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

async function findMessageByAddress(context, { email, subject, sentAfter }) {
  const where = {
    recipientDeliveries: { [Op.contains]: [{ address: email }] },
    at: { [Op.gte]: sentAfter },
  };
  const messages = [
    ...(await findRecords(context, TicketMessage, where)),
    ...(await findRecords(context, Activity, where)),
  ];
  return maxBy(
    messages.filter(
      ({ mail }) =>
        subject === null || removeWhitespace(mail.subject) === removeWhitespace(subject),
    ),
    (message) => message.at.getTime(),
  );
}

/** @param {ReportedMail} reportedMail */
async function lockReportedMessage(context, reportedMail) {
  const { messageIds } = reportedMail;
  if (messageIds.length > 0) {
    return lockMessage(context, { mailMessageId: messageIds, direction: 'out' });
  }
  const message = await findMessageByAddress(context, reportedMail);
  return message && lockMessage(context, { id: message.id });
}

/** A report can name a forwarding target or no address, which is unambiguous for one recipient. */
function findRecipientAddress(message, email) {
  const addresses = listDeliveries(message).map(({ address }) => address);
  return addresses.length === 1 ? addresses[0] : addresses.find((address) => address === email);
}

async function applyBounce(context, reportedMail, failure) {
  const message = await lockReportedMessage(context, reportedMail);
  if (!message) {
    await publishEvent(context, 'bounce_received', { ...reportedMail, failure });
    return;
  }

  const address = findRecipientAddress(message, reportedMail.email);
  if (!address) {
    return;
  }
  await saveDeliveries(context, message, [buildDelivery(address, 'failed', failure)]);
  if (isHardBounce(failure)) {
    await suppressEmail(context, address, 'bounced');
  }
}

async function applyComplaint(context, reportedMail) {
  const message = await lockReportedMessage(context, reportedMail);
  if (!message) {
    await publishEvent(context, 'complaint_received', reportedMail);
    return;
  }

  const address = findRecipientAddress(message, reportedMail.email);
  if (address) {
    await suppressEmail(context, address, 'complained');
  }
}

/**
 * Anyone can mail a report, so one about mail that the workspace never sent changes nothing.
 * @param {import('./reportParsing.js').DeliveryReport} report
 */
export async function applyDeliveryReport(context, report) {
  const { failures, complaint, subject } = report;
  const messageIds = (await restoreMessageIds(context, report.messageIds)).filter(isOwnMessageId);

  for (const { email, ...failure } of failures) {
    const sentAfter = subDays(context.editedAt, BOUNCE_WINDOW_DAYS);
    await applyBounce(context, { email, messageIds, subject, sentAfter }, failure);
  }
  if (complaint) {
    const sentAfter = subDays(context.editedAt, COMPLAINT_WINDOW_DAYS);
    await applyComplaint(context, { email: complaint.email, messageIds, subject, sentAfter });
  }
}
