import { addMinutes } from 'date-fns/addMinutes';
import { Op } from 'sequelize';
import { Ticket } from '../../../models/Ticket.js';
import { notifyMembers } from '../../core/notifications/notifications.js';
import { findRecords, updateRecords } from '../../core/records/recordStore.js';
import { takeRowBatch } from '../../core/records/rowBatches.js';
import { BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { listAssignableMembers } from '../../core/workspaces/memberLookup.js';
import { runWorkspaceRounds } from '../../core/workspaces/workspaceRounds.js';
import { DUE_SOON_MINUTES } from './dueTimes.js';
import { buildTicketNotification, selectHandlerIds } from './ticketNotifications.js';

function buildFirstReplyReminder(currentTime) {
  return {
    kind: 'ticket_reply_due_soon',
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

/** An unassigned ticket notifies the whole team. Returns whether other tickets remain. */
async function sendReminderBatch(context, { kind, condition, notifiedValues }) {
  const tickets = await findRecords(context, Ticket, condition, {
    attributes: ['id', 'subject', 'assigneeId'],
    order: ['dueAt', 'id'],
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

async function sendReminders(reminder) {
  const rows = await Ticket.findAll({
    attributes: ['workspaceId'],
    where: reminder.condition,
    group: ['workspaceId'],
    raw: true,
  });

  const workspaceIds = rows.map((row) => row.workspaceId);
  await runWorkspaceRounds(workspaceIds, (context) => sendReminderBatch(context, reminder));
}

/** Sends one notification for each due time; a recalculated due time gets a new one. */
export async function notifyTicketsDueSoon() {
  const currentTime = new Date();
  await sendReminders(buildFirstReplyReminder(currentTime));
  await sendReminders(buildResolutionReminder(currentTime));
}
