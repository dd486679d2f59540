import { formatEnumValue, joinListItems } from '../../core/text/spreadsheetText.js';

export const TICKET_EXPORT_COLUMNS = {
  Number: (ticket) => ticket.number,
  Subject: (ticket) => ticket.subject,
  Type: (ticket) => formatEnumValue(ticket.type),
  Priority: (ticket) => formatEnumValue(ticket.priority),
  Status: (ticket) => formatEnumValue(ticket.status),
  Assignee: (ticket, { getTitle }) => getTitle(ticket.assigneeId),
  Contact: (ticket, { getTitle }) => getTitle(ticket.contactId),
  'Contact email': (ticket, { findRecord }) => findRecord(ticket.contactId)?.email,
  Tags: (ticket) => joinListItems(ticket.tags),
  Created: (ticket) => ticket.createdAt,
  Due: (ticket) => ticket.dueAt,
  'First response': (ticket) => ticket.firstResponseAt,
  Resolved: (ticket) => ticket.resolvedAt,
};

export const SURVEY_EXPORT_COLUMNS = {
  'Ticket number': (survey, { findRecord }) => findRecord(survey.ticketId)?.number,
  Ticket: (survey, { getTitle }) => getTitle(survey.ticketId),
  Rating: (survey) => survey.rating,
  Comment: (survey) => survey.comment,
  Sent: (survey) => survey.sentAt,
  Answered: (survey) => survey.answeredAt,
};
