import { PERSON_EXPORT_COLUMNS } from '../../core/people/exportColumns.js';
import { formatEnumValue, joinListItems } from '../../core/text/spreadsheetText.js';

export const LEAD_EXPORT_COLUMNS = {
  'First name': (lead) => lead.firstName,
  'Last name': (lead) => lead.lastName,
  Email: (lead) => lead.email,
  Phone: (lead) => lead.phone,
  Company: (lead) => lead.company,
  Status: (lead) => formatEnumValue(lead.status),
  'Disqualify reason': (lead) => lead.disqualifyReason,
  Score: (lead) => lead.score,
  Source: (lead) => formatEnumValue(lead.source),
  Owner: (lead, { getTitle }) => getTitle(lead.ownerId),
  Tags: (lead) => joinListItems(lead.tags),
  Created: (lead) => lead.createdAt,
  ...PERSON_EXPORT_COLUMNS,
};
