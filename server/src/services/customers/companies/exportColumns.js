import { joinListItems } from '../../core/text/spreadsheetText.js';

export const COMPANY_EXPORT_COLUMNS = {
  Name: (company) => company.name,
  Domain: (company) => company.domain,
  Phone: (company) => company.phone,
  Address: (company) => company.address,
  Owner: (company, { getTitle }) => getTitle(company.ownerId),
  Tags: (company) => joinListItems(company.tags),
  Created: (company) => company.createdAt,
  ID: (company) => company.id,
};
