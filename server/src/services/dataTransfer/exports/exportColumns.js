import { capitalize, lowerCase } from 'es-toolkit';
import { toComparableText } from '../../core/records/normalization.js';
import { joinListItems } from '../../core/text/spreadsheetText.js';

/** Turns "web_form" into "Web form". */
function formatEnumValue(value) {
  return value && capitalize(lowerCase(value));
}

/** For each entity, a function of `(record, lookups)` for each header, in column order. */
const CELL_FUNCTIONS_BY_ENTITY = {
  leads: {
    'First name': (lead) => lead.firstName,
    'Last name': (lead) => lead.lastName,
    Email: (lead) => lead.email,
    Phone: (lead) => lead.phone,
    Company: (lead) => lead.company,
    Status: (lead) => formatEnumValue(lead.status),
    'Disqualify reason': (lead) => lead.disqualifyReason,
    Score: (lead) => lead.score,
    Source: (lead) => formatEnumValue(lead.source),
    Owner: (lead, { getName }) => getName(lead.ownerId),
    Tags: (lead) => joinListItems(lead.tags),
    Created: (lead) => lead.createdAt,
  },
  contacts: {
    Name: (contact) => contact.name,
    Email: (contact) => contact.email,
    Phone: (contact) => contact.phone,
    Company: (contact) => contact.company,
    Created: (contact) => contact.createdAt,
  },
  opportunities: {
    Title: (opportunity) => opportunity.title,
    Amount: (opportunity) => opportunity.amount,
    Currency: (_opportunity, { workspace }) => workspace.currency,
    Stage: (opportunity, { getName }) => getName(opportunity.stageId),
    Status: (opportunity) => formatEnumValue(opportunity.status),
    'Close date': (opportunity) => opportunity.closeDate,
    'Lost reason': (opportunity) => opportunity.lostReason,
    Owner: (opportunity, { getName }) => getName(opportunity.ownerId),
    Contact: (opportunity, { getName }) => getName(opportunity.contactId),
    'Contact email': (opportunity, { findRecord }) => findRecord(opportunity.contactId)?.email,
    'Contact phone': (opportunity, { findRecord }) => findRecord(opportunity.contactId)?.phone,
    Company: (opportunity, { findRecord }) => findRecord(opportunity.contactId)?.company,
    Tags: (opportunity) => joinListItems(opportunity.tags),
    Created: (opportunity) => opportunity.createdAt,
  },
  tickets: {
    Number: (ticket) => ticket.number,
    Subject: (ticket) => ticket.subject,
    Type: (ticket) => formatEnumValue(ticket.type),
    Priority: (ticket) => formatEnumValue(ticket.priority),
    Status: (ticket) => formatEnumValue(ticket.status),
    Assignee: (ticket, { getName }) => getName(ticket.assigneeId),
    Contact: (ticket, { getName }) => getName(ticket.contactId),
    'Contact email': (ticket, { findRecord }) => findRecord(ticket.contactId)?.email,
    Tags: (ticket) => joinListItems(ticket.tags),
    Created: (ticket) => ticket.createdAt,
    Due: (ticket) => ticket.dueAt,
    'First response': (ticket) => ticket.firstResponseAt,
    Resolved: (ticket) => ticket.resolvedAt,
  },
  campaigns: {
    Name: (campaign) => campaign.name,
    Subject: (campaign) => campaign.subject,
    Status: (campaign) => formatEnumValue(campaign.state),
    Started: (campaign) => campaign.startedAt,
    Sent: (campaign) => campaign.sentCount,
    Bounced: (campaign) => campaign.bouncedCount,
    Opened: (campaign) => campaign.openedCount,
    Clicked: (campaign) => campaign.clickedCount,
    Unsubscribed: (campaign) => campaign.unsubscribedCount,
    Converted: (campaign) => campaign.convertedCount,
  },
  'campaign-recipients': {
    Email: (recipient) => recipient.email,
    'First name': (recipient) => recipient.firstName,
    'Last name': (recipient) => recipient.lastName,
    Company: (recipient) => recipient.company,
    Status: (recipient) => formatEnumValue(recipient.status),
    Sent: (recipient) => recipient.sentAt,
    Bounced: (recipient) => recipient.bouncedAt,
    Opened: (recipient) => recipient.openedAt,
    Clicked: (recipient) => recipient.clickedAt,
    Unsubscribed: (recipient) => recipient.unsubscribedAt,
    Converted: (recipient) => recipient.convertedAt,
  },
  'social-posts': {
    Text: (post) => post.body,
    Status: (post) => formatEnumValue(post.status),
    Scheduled: (post) => post.scheduledAt,
    Published: (post) => post.publishedAt,
    Link: (post) => post.externalUrl,
    Leads: (post) => post.leadCount,
  },
  surveys: {
    'Ticket number': (survey, { findRecord }) => findRecord(survey.ticketId)?.number,
    Ticket: (survey, { getName }) => getName(survey.ticketId),
    Rating: (survey) => survey.rating,
    Comment: (survey) => survey.comment,
    Sent: (survey) => survey.sentAt,
    Answered: (survey) => survey.answeredAt,
  },
  suppressions: {
    Email: (suppression) => suppression.email,
    Reason: (suppression) => formatEnumValue(suppression.reason),
    Created: (suppression) => suppression.createdAt,
  },
  'landing-pages': {
    Title: (page) => page.title,
    'Page address': (page) => page.slug,
    Published: (page) => page.published,
    Views: (page) => page.views,
    Submissions: (page) => page.submissions,
    Content: (page) => page.content,
    Created: (page) => page.createdAt,
  },
  activities: {
    'Record type': (activity) => formatEnumValue(activity.parentType),
    Record: (activity, { getName }) => getName(activity.parentId),
    'Record email': (activity, { findRecord }) => findRecord(activity.parentId)?.email,
    Type: (activity) => formatEnumValue(activity.event?.type ?? activity.kind),
    Text: (activity) => activity.body,
    Author: (activity, { getName }) => getName(activity.byMemberId),
    Date: (activity) => activity.at,
    Assignee: (activity, { getName }) => getName(activity.assigneeId),
    Due: (activity) => activity.dueAt,
    Done: (activity) => (activity.kind === 'task' ? activity.done : null),
  },
};

/** A custom field that has the name of a standard column gets a suffix. */
export function getCustomFieldHeader({ entity, name }) {
  const standardHeaders = Object.keys(CELL_FUNCTIONS_BY_ENTITY[entity]).map(toComparableText);
  return standardHeaders.includes(toComparableText(name)) ? `${name} (custom)` : name;
}

/** @returns {{ header: string, getCell: (record: object, lookups: object) => unknown }[]} */
export function listExportColumns(entityName, customFields) {
  return [
    ...Object.entries(CELL_FUNCTIONS_BY_ENTITY[entityName]).map(([header, getCell]) => ({
      header,
      getCell,
    })),
    ...customFields.map((customField) => ({
      header: getCustomFieldHeader(customField),
      getCell: (record) => record.customFields[customField.id],
    })),
  ];
}
