export const CONTACT_EXPORT_COLUMNS = {
  Name: (contact) => contact.name,
  Email: (contact) => contact.email,
  Phone: (contact) => contact.phone,
  Company: (contact) => contact.company,
  Created: (contact) => contact.createdAt,
};
