import { Op } from 'sequelize';
import { OutgoingMail } from '../../../models/OutgoingMail.js';
import { Survey } from '../../../models/Survey.js';
import { Ticket } from '../../../models/Ticket.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { defineMergeCommand } from '../../core/merges/mergeCommand.js';
import { createInternalNote } from './internalNotes.js';
import { addRowDetails, buildTicketListQuery } from './ticketList.js';
import { mergeTickets } from './ticketMerge.js';
import { splitTicket } from './ticketSplit.js';
import { createTicket, deleteTicket, updateTicket } from './tickets.js';
import { UNRESOLVED_TICKET_STATUSES } from './ticketStatus.js';
import { SURVEY_EXPORT_COLUMNS, TICKET_EXPORT_COLUMNS } from './exportColumns.js';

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
  untrackedFields: ['hasFailedDelivery', 'isUnread', 'remindAt', 'firstReplyRemindAt'],
  parentType: 'ticket',
  nouns: { one: 'ticket', other: 'tickets' },
  getTitle: (ticket) => ticket.subject,
  references: [
    { field: 'companyId', entity: 'companies', onDelete: 'setNull' },
    { field: 'contactId', entity: 'contacts', onDelete: 'restrict' },
    { field: 'assigneeId', entity: 'members', onDelete: 'restrict' },
  ],
  setFields: ['tags'],
  lifecycleFields: ['status'],
  permissions: {
    read: 'tickets.read',
    create: 'tickets.edit',
    update: 'tickets.edit',
    updateByField: { assigneeId: 'tickets.assign' },
    delete: 'tickets.edit',
  },
  ownerField: 'assigneeId',
  openCondition: { status: UNRESOLVED_TICKET_STATUSES },
  buildListQuery: buildTicketListQuery,
  addDerivedFields: addRowDetails,
  isSearchable: true,
  exportColumns: TICKET_EXPORT_COLUMNS,
  trash: { permission: 'trash.readTickets' },
  operations: { create: createTicket, update: updateTicket, delete: deleteTicket },
};

export const ticketMergeEntity = defineMergeCommand({
  name: 'ticket-merges',
  schemaName: 'TicketMerge',
  entityName: 'tickets',
  permission: 'tickets.edit',
  mergeRecords: mergeTickets,
});

export const ticketSplitEntity = {
  name: 'ticket-splits',
  schemaName: 'TicketSplit',
  result: { entityName: 'tickets', idField: 'ticketId' },
  newIdFields: ['ticketId'],
  payloadReferences: [
    { field: 'ticketMessageId', entity: 'ticket-messages' },
    { field: 'ticketId', entity: 'tickets' },
  ],
  permissions: { create: 'tickets.edit' },
  operations: { create: splitTicket },
};

export const ticketMessageEntity = {
  name: 'ticket-messages',
  schemaName: 'TicketMessage',
  model: TicketMessage,
  untrackedFields: [
    'attachments',
    'mail',
    'deliveryStatus',
    'deliveryError',
    'recipientDeliveries',
  ],
  references: [
    { field: 'ticketId', entity: 'tickets', onDelete: 'cascade' },
    { field: 'byMemberId', entity: 'members', onDelete: 'restrict' },
  ],
  internalTables: [
    {
      model: OutgoingMail,
      references: [{ field: 'ticketMessageId', entity: 'ticket-messages', onDelete: 'cascade' }],
    },
  ],
  permissions: { read: 'tickets.read', create: 'tickets.addNote' },
  operations: { create: createInternalNote },
};

export const surveyEntity = {
  name: 'surveys',
  schemaName: 'Survey',
  model: Survey,
  references: [{ field: 'ticketId', entity: 'tickets', onDelete: 'cascade' }],
  permissions: { read: 'tickets.read' },
  buildListQuery: buildSurveyListQuery,
  exportColumns: SURVEY_EXPORT_COLUMNS,
};
