import { addMinutes } from 'date-fns/addMinutes';
import { Op } from 'sequelize';
import { Ticket } from '../../../models/Ticket.js';
import { findRecords, updateRecords } from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE, runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { DUE_SOON_MINUTES } from './dueTimes.js';
import { notifyTicketHandlers } from './ticketNotifications.js';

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

async function sendWorkspaceReminders(context, { kind, condition, notifiedValues }) {
  const tickets = await findRecords(context, Ticket, condition, {
    lock: true,
    limit: BULK_BATCH_SIZE,
  });

  for (const ticket of tickets) {
    await notifyTicketHandlers(context, ticket, kind);
  }
  await updateRecords(context, Ticket, { id: tickets.map((ticket) => ticket.id) }, notifiedValues);
}

async function sendReminders(reminder) {
  const rows = await Ticket.findAll({
    attributes: ['workspaceId'],
    where: reminder.condition,
    group: ['workspaceId'],
    raw: true,
  });

  for (const { workspaceId } of rows) {
    const systemContext = await findSystemContext(workspaceId, 'maintenance');
    if (systemContext) {
      await runInTransaction(systemContext, (context) => sendWorkspaceReminders(context, reminder));
    }
  }
}

/** Sends one notification for each due time; a recalculated due time gets a new one. */
export async function notifyTicketsDueSoon() {
  const currentTime = new Date();
  await sendReminders(buildFirstReplyReminder(currentTime));
  await sendReminders(buildResolutionReminder(currentTime));
}
