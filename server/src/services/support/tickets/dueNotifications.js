import { addMinutes } from 'date-fns/addMinutes';
import { Op } from 'sequelize';
import { Ticket } from '../../../models/Ticket.js';
import { findRecords, updateRecords } from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE, runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { DUE_SOON_MINUTES } from './dueTimes.js';
import { notifyTicketHandlers } from './ticketNotifications.js';

async function notifyWorkspaceMembers(context, dueSoonCondition) {
  const tickets = await findRecords(context, Ticket, dueSoonCondition, {
    lock: true,
    limit: BULK_BATCH_SIZE,
  });

  for (const ticket of tickets) {
    await notifyTicketHandlers(context, ticket, 'ticket_due_soon');
  }
  await updateRecords(
    context,
    Ticket,
    { id: tickets.map((ticket) => ticket.id) },
    { dueSoonNotified: true },
  );
}

/** Sends one notification for each due time; a recalculated due time gets a new one. */
export async function notifyTicketsDueSoon() {
  const dueSoonCondition = {
    status: { [Op.ne]: 'resolved' },
    dueSoonNotified: false,
    pausedAt: null,
    [Op.or]: [
      { remindAt: { [Op.lte]: new Date() } },
      { remindAt: null, dueAt: { [Op.lte]: addMinutes(new Date(), DUE_SOON_MINUTES) } },
    ],
  };
  const rows = await Ticket.findAll({
    attributes: ['workspaceId'],
    where: dueSoonCondition,
    group: ['workspaceId'],
    raw: true,
  });

  for (const { workspaceId } of rows) {
    const systemContext = await findSystemContext(workspaceId, 'maintenance');
    if (systemContext) {
      await runInTransaction(systemContext, (context) =>
        notifyWorkspaceMembers(context, dueSoonCondition),
      );
    }
  }
}
