import { Op } from 'sequelize';
import { Contact } from '../../../models/Contact.js';
import { Ticket } from '../../../models/Ticket.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { getActingMember } from '../../core/access/actors.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { notifyMember } from '../../core/notifications/notifications.js';
import { normalizeRecordValues } from '../../core/records/normalization.js';
import {
  deleteRecords,
  findRecords,
  getRecord,
  insertRecord,
  pickChangedValues,
  saveRecordChanges,
  updateRecords,
} from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { getAssignableMember } from '../../core/workspaces/memberLookup.js';
import {
  addContactCompanyChange,
  addContactCompanyIds,
} from '../../customers/companies/companyLinks.js';
import {
  assertTicketTransition,
  calculateDueValues,
  deriveTimeChanges,
  REOPENABLE_TICKET_STATUSES,
} from './ticketStatus.js';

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

export function buildTicketNotification(ticket, kind) {
  return { kind, title: ticket.subject, parentType: 'ticket', parentId: ticket.id };
}

export function notifyAssignee(context, ticket, kind) {
  return notifyMember(context, ticket.assigneeId, buildTicketNotification(ticket, kind));
}

/** Inserts a ticket without publishing "ticket_created", so that the caller can add a message. */
export async function insertTicket(context, input) {
  const values = { ...NEW_TICKET_DEFAULTS, ...normalizeRecordValues(Ticket, input) };
  await assertReferencesValid(context, values);
  const [linkedValues] = await addContactCompanyIds(context, [values]);

  return insertRecord(context, Ticket, {
    ...linkedValues,
    ...calculateDueValues(context.editedAt, values.priority),
    number: await allocateTicketNumber(context),
  });
}

export async function publishTicketCreation(context, ticket) {
  await notifyAssignee(context, ticket, 'ticket_assigned');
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

export async function updateTicket(context, ticket, input) {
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

  const savedTicket = await saveRecordChanges(context, Ticket, ticket, {
    ...(await addContactCompanyChange(context, ticket, changes)),
    ...deriveTimeChanges(ticket, changes, context.editedAt),
  });

  if (changes.assigneeId) {
    await notifyAssignee(context, savedTicket, 'ticket_assigned');
  }
  if (changes.status === 'resolved') {
    await publishEvent(context, 'ticket_resolved', savedTicket);
  }
  return savedTicket;
}

/** The author takes an unassigned ticket, so that the customer's answer notifies someone. */
export async function recordTicketReply(context, ticket) {
  await updateTicket(context, ticket, {
    status: ticket.status === 'new' ? 'open' : ticket.status,
    assigneeId: ticket.assigneeId ?? getActingMember(context).id,
  });
  await updateRecords(
    context,
    Ticket,
    { id: ticket.id, firstResponseAt: null },
    { firstResponseAt: context.editedAt },
  );
}

export async function deleteTicket(context, ticket) {
  await deleteRecords(context, Ticket, { id: ticket.id });
}
