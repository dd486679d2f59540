import { Op } from 'sequelize';
import { Survey } from '../../../models/Survey.js';
import { Ticket } from '../../../models/Ticket.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { createInternalNote } from './internalNotes.js';
import { addContactNames, buildTicketListQuery } from './ticketList.js';
import { createTicket, deleteTicket, updateTicket } from './tickets.js';
import { UNRESOLVED_TICKET_STATUSES } from './ticketStatus.js';

function buildSurveyListQuery({ answered, answeredFrom, ...fieldFilters }) {
  if (!answered && !answeredFrom) {
    return { where: fieldFilters };
  }
  const answeredAt = answeredFrom ? { [Op.gte]: answeredFrom } : { [Op.ne]: null };
  return {
    where: { ...fieldFilters, answeredAt },
    sort: { field: 'answeredAt', direction: 'DESC' },
  };
}

export const ticketEntity = {
  name: 'tickets',
  schemaName: 'Ticket',
  model: Ticket,
  parentType: 'ticket',
  permissions: {
    read: 'tickets.read',
    create: 'tickets.edit',
    update: 'tickets.edit',
    delete: 'tickets.edit',
  },
  ownerField: 'assigneeId',
  openCondition: { status: UNRESOLVED_TICKET_STATUSES },
  buildListQuery: buildTicketListQuery,
  addDerivedFields: addContactNames,
  operations: { create: createTicket, update: updateTicket, delete: deleteTicket },
};

export const ticketMessageEntity = {
  name: 'ticket-messages',
  schemaName: 'TicketMessage',
  model: TicketMessage,
  permissions: { read: 'tickets.read', create: 'tickets.edit' },
  operations: { create: createInternalNote },
};

export const surveyEntity = {
  name: 'surveys',
  schemaName: 'Survey',
  model: Survey,
  permissions: { read: 'tickets.read' },
  buildListQuery: buildSurveyListQuery,
};
