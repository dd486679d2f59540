import { PERSON_EXPORT_COLUMNS } from '../../core/people/exportColumns.js';
import { joinListItems } from '../../core/text/spreadsheetText.js';

export const CONTACT_EXPORT_COLUMNS = {
  Name: (contact) => contact.name,
  Email: (contact) => contact.email,
  Phone: (contact) => contact.phone,
  Company: (contact) => contact.company,
  Created: (contact) => contact.createdAt,
  Owner: (contact, { getTitle }) => getTitle(contact.ownerId),
  Tags: (contact) => joinListItems(contact.tags),
  ...PERSON_EXPORT_COLUMNS,
};
