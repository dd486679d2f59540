import { literal, Op } from 'sequelize';
import { ConflictError } from '../../../errors.js';
import { Ticket } from '../../../models/Ticket.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { assertPermission } from '../../core/access/permissions.js';
import { findRecords, getRecord, updateRecords } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { PERSONAL_MESSAGE_SQL } from './ticketList.js';
import { moveTicketToStatus, updateTicket } from './tickets.js';

const CHECKED_MESSAGE_COUNT = 20;

/** Compares ids, not times: an offline note or a merge adds messages with earlier times. */
async function assertMessagesSeen(context, ticket, seenMessageIds) {
  const messages = await findRecords(
    context,
    TicketMessage,
    { [Op.and]: [{ ticketId: ticket.id }, literal(PERSONAL_MESSAGE_SQL)] },
    {
      attributes: ['id', 'byMemberId'],
      order: [['createdAt', 'DESC']],
      limit: CHECKED_MESSAGE_COUNT,
    },
  );

  const seenIds = new Set(seenMessageIds.map((id) => id.toLowerCase()));
  const unseenMessage = messages.find(
    ({ id, byMemberId }) => byMemberId !== context.actor.member?.id && !seenIds.has(id),
  );
  if (unseenMessage) {
    throw new ConflictError(
      'MESSAGE_NOT_SEEN',
      `seenMessageIds lacks message "${unseenMessage.id}" of ticket "${ticket.id}"`,
    );
  }
}

/** Runs in the reply's transaction with `ticket` locked, so a refusal sends nothing. */
export async function recordTicketReply(context, { ticket, seenMessageIds, ticketStatus }) {
  if (seenMessageIds) {
    await assertMessagesSeen(context, ticket, seenMessageIds);
  }

  const answeredTicket = await updateTicket(context, ticket, {
    status: ticket.status === 'new' ? 'open' : ticket.status,
    // The author takes an unassigned ticket, so that the customer's answer notifies them.
    assigneeId: ticket.assigneeId ?? context.actor.member?.id ?? null,
    firstResponseAt: ticket.firstResponseAt ?? context.editedAt,
    isUnread: false,
  });
  if (ticketStatus) {
    await moveTicketToStatus(context, answeredTicket, ticketStatus);
  }
}

export function markTicketRead(requestContext, id) {
  assertPermission(requestContext, 'tickets.edit');

  return runInTransaction(requestContext, async (context) => {
    await getRecord(context, Ticket, id);
    await updateRecords(context, Ticket, { id, isUnread: true }, { isUnread: false });
  });
}
