import { addMinutes } from 'date-fns/addMinutes';
import { literal, Op } from 'sequelize';
import { Ticket } from '../../../models/Ticket.js';
import { startScheduledBatchTasks } from '../../core/batchTasks/batchTasks.js';
import { notifyMembers } from '../../core/notifications/notifications.js';
import { findRecords, updateRecords } from '../../core/records/recordStore.js';
import { takeRowBatch } from '../../core/records/rowBatches.js';
import { BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { listAssignableMembers } from '../../core/workspaces/memberLookup.js';
import { DUE_SOON_MINUTES } from './dueTimes.js';
import { buildTicketNotification, selectHandlerIds } from './ticketNotifications.js';

function buildFirstReplyReminder(currentTime) {
  return {
    kind: 'ticket_reply_due_soon',
    dueField: 'firstReplyDueAt',
    condition: {
      status: { [Op.ne]: 'resolved' },
      firstReplyNotified: false,
      firstResponseAt: null,
      firstReplyRemindAt: { [Op.lte]: currentTime },
    },
    notifiedValues: { firstReplyNotified: true },
  };
}

function buildResolutionReminder(currentTime) {
  return {
    kind: 'ticket_due_soon',
    dueField: 'dueAt',
    condition: {
      status: { [Op.ne]: 'resolved' },
      dueSoonNotified: false,
      pausedAt: null,
      [Op.or]: [
        { remindAt: { [Op.lte]: currentTime } },
        { remindAt: null, dueAt: { [Op.lte]: addMinutes(currentTime, DUE_SOON_MINUTES) } },
      ],
    },
    notifiedValues: { dueSoonNotified: true },
  };
}

/**
 * Returns whether other tickets remain. Unassigned ones are last, because each notifies the whole
 * team and a few fill a batch.
 */
async function sendReminderBatch(context, { kind, dueField, condition, notifiedValues }) {
  const tickets = await findRecords(context, Ticket, condition, {
    attributes: ['id', 'subject', 'assigneeId'],
    order: [literal('assignee_id IS NULL'), dueField, 'id'],
    lock: true,
    limit: BULK_BATCH_SIZE,
  });
  const members = await listAssignableMembers(context, 'tickets.edit');
  const batch = takeRowBatch(tickets, (ticket) => 1 + selectHandlerIds(members, ticket).length);

  for (const ticket of batch) {
    const notification = buildTicketNotification(ticket, kind);
    await notifyMembers(context, selectHandlerIds(members, ticket), notification);
  }
  await updateRecords(context, Ticket, { id: batch.map((ticket) => ticket.id) }, notifiedValues);
  return batch.length < tickets.length;
}

const FIRST_REPLY_REMINDER_TASK = {
  name: 'send-first-reply-reminders',
  runBatch: (context) => sendReminderBatch(context, buildFirstReplyReminder(context.editedAt)),
};

const RESOLUTION_REMINDER_TASK = {
  name: 'send-resolution-reminders',
  runBatch: (context) => sendReminderBatch(context, buildResolutionReminder(context.editedAt)),
};

export const REMINDER_TASKS = [FIRST_REPLY_REMINDER_TASK, RESOLUTION_REMINDER_TASK];

async function startReminderTasks(definition, { condition }) {
  const rows = await Ticket.findAll({
    attributes: ['workspaceId'],
    where: condition,
    group: ['workspaceId'],
    raw: true,
  });

  const workspaceIds = rows.map((row) => row.workspaceId);
  await startScheduledBatchTasks(workspaceIds, definition);
}

/** Sends one notification for each due time; a recalculated due time gets a new one. */
export async function notifyTicketsDueSoon() {
  const currentTime = new Date();
  await startReminderTasks(FIRST_REPLY_REMINDER_TASK, buildFirstReplyReminder(currentTime));
  await startReminderTasks(RESOLUTION_REMINDER_TASK, buildResolutionReminder(currentTime));
}
