import { formatEnumValue, joinListItems } from '../../core/text/spreadsheetText.js';

export const OPPORTUNITY_EXPORT_COLUMNS = {
  Title: (opportunity) => opportunity.title,
  Amount: (opportunity) => opportunity.amount,
  Currency: (_opportunity, { workspace }) => workspace.currency,
  Stage: (opportunity, { getTitle }) => getTitle(opportunity.stageId),
  Status: (opportunity) => formatEnumValue(opportunity.status),
  'Close date': (opportunity) => opportunity.closeDate,
  'Lost reason': (opportunity) => opportunity.lostReason,
  Owner: (opportunity, { getTitle }) => getTitle(opportunity.ownerId),
  Contact: (opportunity, { getTitle }) => getTitle(opportunity.contactId),
  'Contact email': (opportunity, { findRecord }) => findRecord(opportunity.contactId)?.email,
  'Contact phone': (opportunity, { findRecord }) => findRecord(opportunity.contactId)?.phone,
  Company: (opportunity, { findRecord, getTitle }) =>
    getTitle(opportunity.companyId) ?? findRecord(opportunity.contactId)?.company,
  Tags: (opportunity) => joinListItems(opportunity.tags),
  Created: (opportunity) => opportunity.createdAt,
  'Contact ID': (opportunity) => opportunity.contactId,
  ID: (opportunity) => opportunity.id,
};
