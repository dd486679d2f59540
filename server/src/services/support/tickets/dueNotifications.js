import { addMinutes } from 'date-fns/addMinutes';
import { Op } from 'sequelize';
import { Ticket } from '../../../models/Ticket.js';
import { notifyMember } from '../../core/notifications/notifications.js';
import { findRecords, updateRecords } from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE, runInTransaction } from '../../core/records/transactions.js';
import { listAssignableMembers } from '../../core/workspaces/memberLookup.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { buildTicketNotification } from './tickets.js';

const DUE_SOON_MINUTES = 30;

/** Nobody is responsible for an unassigned ticket, so all who could answer it are notified. */
async function notifyWorkspaceMembers(context, dueSoonCondition) {
  const tickets = await findRecords(context, Ticket, dueSoonCondition, {
    lock: true,
    limit: BULK_BATCH_SIZE,
  });
  const supportMembers = await listAssignableMembers(context, 'tickets.edit');

  for (const ticket of tickets) {
    const assignee = supportMembers.find((member) => member.id === ticket.assigneeId);
    for (const member of assignee ? [assignee] : supportMembers) {
      await notifyMember(context, member.id, buildTicketNotification(ticket, 'ticket_due_soon'));
    }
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
    dueAt: { [Op.lte]: addMinutes(new Date(), DUE_SOON_MINUTES) },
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
