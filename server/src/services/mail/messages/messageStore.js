import { addMilliseconds } from 'date-fns/addMilliseconds';
import { ValidationError } from '../../../errors.js';
import { Activity } from '../../../models/Activity.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { insertActivity, lockEditableParent } from '../../core/timeline/activities.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import {
  findRecord,
  findRecordByKey,
  findRecords,
  generateRecordId,
  insertRecord,
  updateRecords,
} from '../../core/records/recordStore.js';
import { findVisibleParent } from '../../core/access/successors.js';
import { serializeRecord } from '../../core/access/visibleRecords.js';
import { attachUploads } from '../../core/files/attachments.js';

// A message is a TicketMessage row on a ticket, or an Activity row of kind "email" on any other
// parent. These functions select between the two tables.

const RECENT_EMAIL_COUNT = 20;

export function assertMessageNotEmpty({ body, attachmentIds = [] }) {
  if (body.trim() === '' && attachmentIds.length === 0) {
    throw new ValidationError(
      'BODY_REQUIRED',
      'body',
      'body must not be blank without attachmentIds',
    );
  }
}

/** Returns the foreign key by which an outgoing mail refers to `message`. */
export function buildMessageKey(message) {
  return message.ticketId ? { ticketMessageId: message.id } : { activityId: message.id };
}

function getMessageModel(message) {
  return message.ticketId ? TicketMessage : Activity;
}

export async function findMessage(context, where, options) {
  return (
    (await findRecord(context, TicketMessage, where, options)) ??
    findRecord(context, Activity, { ...where, kind: 'email' }, options)
  );
}

/** Lists a parent's received and sent emails, newest first. Internal notes are never included. */
export function listRecentEmails(context, { type, record }) {
  const direction = ['in', 'out'];
  const options = {
    attributes: ['direction', 'mail', 'mailMessageId'],
    order: [['at', 'DESC']],
    limit: RECENT_EMAIL_COUNT,
  };
  return type === 'ticket'
    ? findRecords(context, TicketMessage, { ticketId: record.id, direction }, options)
    : findRecords(context, Activity, { parentType: type, parentId: record.id, direction }, options);
}

function getParentReference(message) {
  return message.ticketId ? { parentType: 'ticket', parentId: message.ticketId } : message;
}

export function lockMessageParent(context, message) {
  return lockEditableParent(context, getParentReference(message));
}

/** Locks the message's parent first, as a reassignment, a merge and a deletion do. */
export async function lockMessage(context, where) {
  const message = await findMessage(context, where);
  if (!message) {
    return null;
  }

  const options = { lock: true };
  await findVisibleParent(context, getParentReference(message), options);
  return findRecordByKey(context, getMessageModel(message), { id: message.id }, options);
}

/** One transaction can add a mail and its automatic answers, so times are made distinct. */
async function getNextMessageTime(context, ticketId) {
  const lastMessage = await findRecord(
    context,
    TicketMessage,
    { ticketId, updatedAt: context.editedAt },
    { attributes: ['at'], order: [['at', 'DESC']] },
  );
  return lastMessage ? addMilliseconds(lastMessage.at, 1) : context.editedAt;
}

async function insertMessageRow(context, parent, values) {
  if (parent.type !== 'ticket') {
    return insertActivity(context, parent, { ...values, kind: 'email' });
  }

  const at = await getNextMessageTime(context, parent.record.id);
  return insertRecord(context, TicketMessage, {
    ...values,
    ticketId: parent.record.id,
    at,
    createdAt: at,
    byMemberId: context.actor.member?.id ?? null,
  });
}

/** @param {import('../../core/timeline/activities.js').Parent} parent */
export async function insertMessage(context, parent, { attachmentIds = [], ...values }) {
  const id = values.id ?? generateRecordId();
  const parentEntity = parent.type === 'ticket' ? 'ticket-messages' : 'activities';

  const attachments = await attachUploads(context, { parentEntity, parentId: id }, attachmentIds);
  return insertMessageRow(context, parent, { ...values, id, attachments });
}

export function serializeMessage(context, message) {
  return serializeRecord(
    context,
    findEntity(message.ticketId ? 'ticket-messages' : 'activities'),
    message,
  );
}

export async function updateMessage(context, message, values) {
  const model = getMessageModel(message);
  const [savedMessage] = await updateRecords(context, model, { id: message.id }, values);
  return savedMessage;
}
