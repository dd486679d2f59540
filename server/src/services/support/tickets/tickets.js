import { Op } from 'sequelize';
import { Contact } from '../../../models/Contact.js';
import { Ticket } from '../../../models/Ticket.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { normalizeRecordValues } from '../../core/records/normalization.js';
import {
  findRecords,
  getRecord,
  insertRecord,
  pickChangedValues,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { moveToTrash } from '../../core/trash/trashing.js';
import { queryRows } from '../../core/records/transactions.js';
import { getAssignableMember } from '../../core/workspaces/memberLookup.js';
import {
  addContactCompanyChange,
  addContactCompanyIds,
} from '../../customers/companies/companyLinks.js';
import { calculateInitialTimes, deriveTimeChanges } from './dueTimes.js';
import { allocateAssigneeId } from './ticketAssignment.js';
import { markUnassignedNotificationsRead, notifyOfAssignment } from './ticketNotifications.js';
import { assertTicketTransition, REOPENABLE_TICKET_STATUSES } from './ticketStatus.js';

const NEW_TICKET_DEFAULTS = {
  type: 'inquiry',
  priority: 'normal',
  status: 'new',
  source: 'manual',
};

async function allocateTicketNumber(context) {
  const [{ number }] = await queryRows(
    context,
    `INSERT INTO ticket_counters AS stored VALUES ($workspaceId, 1)
     ON CONFLICT (workspace_id) DO UPDATE SET last_number = stored.last_number + 1
     RETURNING last_number AS number`,
  );
  return number;
}

async function assertReferencesValid(context, { contactId, assigneeId }) {
  if (contactId) {
    await getRecord(context, Contact, contactId);
  }
  if (assigneeId) {
    await getAssignableMember(context, assigneeId, 'tickets.edit', 'assigneeId');
  }
}

/** Inserts a ticket without publishing "ticket_created", so that the caller can add a message. */
export async function insertTicket(context, input) {
  const values = { ...NEW_TICKET_DEFAULTS, ...normalizeRecordValues(Ticket, input) };
  await assertReferencesValid(context, values);
  const [linkedValues] = await addContactCompanyIds(context, [values]);
  const { priority, createdAt: openedAt = context.editedAt } = values;

  return insertRecord(context, Ticket, {
    ...linkedValues,
    ...calculateInitialTimes(context.workspace, { openedAt, priority }),
    number: await allocateTicketNumber(context),
    assigneeId: values.assigneeId ?? (await allocateAssigneeId(context)),
  });
}

export async function publishTicketCreation(context, ticket) {
  await notifyOfAssignment(context, ticket);
  await publishEvent(context, 'ticket_created', ticket);
}

export async function createTicket(context, input) {
  const ticket = await insertTicket(context, input);
  await publishTicketCreation(context, ticket);
  return ticket;
}

async function hasLaterCustomerReply(context, ticket) {
  const messages = await findRecords(
    context,
    TicketMessage,
    { ticketId: ticket.id, direction: 'in', at: { [Op.gt]: context.editedAt } },
    { attributes: ['mail'] },
  );
  return messages.some((message) => !message.mail.isAutomated);
}

/** @param {{ teamKind?: string }} [options] The notification kind if it reopens without an assignee. */
export async function updateTicket(context, ticket, input, { teamKind } = {}) {
  const changes = pickChangedValues(ticket, normalizeRecordValues(Ticket, input));
  if (changes.status) {
    assertTicketTransition(ticket, changes.status);
  }
  // A reply reopens the ticket also when an earlier offline edit reaches the server after it.
  if (
    REOPENABLE_TICKET_STATUSES.includes(changes.status) &&
    (await hasLaterCustomerReply(context, ticket))
  ) {
    delete changes.status;
  }
  await assertReferencesValid(context, changes);

  const needsAssignee =
    ticket.status === 'resolved' && changes.status && !{ ...ticket, ...changes }.assigneeId;
  if (needsAssignee) {
    changes.assigneeId = await allocateAssigneeId(context);
  }

  const savedTicket = await saveRecordChanges(context, Ticket, ticket, {
    ...(await addContactCompanyChange(context, ticket, changes)),
    ...deriveTimeChanges(context, ticket, changes),
    ...(changes.status === 'resolved' && { isUnread: false }),
  });

  if (changes.assigneeId || needsAssignee) {
    await notifyOfAssignment(context, savedTicket, teamKind);
  }
  if (!ticket.assigneeId && (changes.assigneeId || changes.status === 'resolved')) {
    await markUnassignedNotificationsRead(context, ticket);
  }
  if (changes.status === 'resolved') {
    await publishEvent(context, 'ticket_resolved', savedTicket);
  }
  return savedTicket;
}

/** Passes through "open" where the transition needs it. */
export async function moveTicketToStatus(context, ticket, status) {
  if (ticket.status === status) {
    return ticket;
  }
  const openTicket = await updateTicket(context, ticket, { status: 'open' });
  return updateTicket(context, openTicket, { status });
}

export async function deleteTicket(context, ticket) {
  await moveToTrash(context, Ticket, ticket);
}
