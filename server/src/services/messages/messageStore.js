import { ValidationError } from '../../errors.js';
import { Activity } from '../../models/Activity.js';
import { Attachment } from '../../models/Attachment.js';
import { TicketMessage } from '../../models/TicketMessage.js';
import { insertActivity, lockEditableParent } from '../activities/activities.js';
import { findRecord, findRecords, insertRecord, updateRecords } from '../records/recordStore.js';
import { lockUnusedAttachments } from './attachments.js';

// A message is a TicketMessage row on a ticket, or an Activity row of kind "email" on any other
// parent. This module is the only one that selects between the two tables.

export function assertMessageNotEmpty({ body, attachmentIds = [] }) {
  if (body.trim() === '' && attachmentIds.length === 0) {
    throw new ValidationError(
      'BODY_REQUIRED',
      'body',
      'body must not be blank without attachmentIds',
    );
  }
}

/** Returns the foreign key by which attachments and outgoing mails refer to `message`. */
export function buildMessageKey(message) {
  return message.ticketId ? { ticketMessageId: message.id } : { activityId: message.id };
}

export async function findMessage(context, where) {
  return (
    (await findRecord(context, TicketMessage, where)) ??
    findRecord(context, Activity, { ...where, kind: 'email' })
  );
}

/** Lists a parent's received and sent emails, newest first. Internal notes are never included. */
export function listRecentEmails(context, { type, record }, limit) {
  const direction = ['in', 'out'];
  const options = {
    attributes: ['direction', 'mail', 'mailMessageId'],
    order: [
      ['at', 'DESC'],
      ['direction', 'DESC'],
    ],
    limit,
  };
  return type === 'ticket'
    ? findRecords(context, TicketMessage, { ticketId: record.id, direction }, options)
    : findRecords(context, Activity, { parentType: type, parentId: record.id, direction }, options);
}

export function lockMessageParent(context, message) {
  const reference = message.ticketId
    ? { parentType: 'ticket', parentId: message.ticketId }
    : message;
  return lockEditableParent(context, reference);
}

function insertMessageRow(context, parent, values) {
  if (parent.type !== 'ticket') {
    return insertActivity(context, parent, { ...values, kind: 'email' });
  }
  return insertRecord(context, TicketMessage, {
    ...values,
    ticketId: parent.record.id,
    at: context.editedAt,
    byMemberId: context.member?.id ?? null,
  });
}

/** @param {import('../activities/activities.js').Parent} parent */
export async function insertMessage(context, parent, { attachmentIds = [], ...values }) {
  if (attachmentIds.length === 0) {
    return insertMessageRow(context, parent, values);
  }

  const attachments = await lockUnusedAttachments(context, attachmentIds);
  const message = await insertMessageRow(context, parent, { ...values, attachments });
  await updateRecords(context, Attachment, { id: attachmentIds }, buildMessageKey(message));
  return message;
}

export async function updateMessage(context, message, values) {
  const model = message.ticketId ? TicketMessage : Activity;
  const [savedMessage] = await updateRecords(context, model, { id: message.id }, values);
  return savedMessage;
}
