import { HEADER_ALIASES } from './headerAliases.js';

/** @type {Record<string, import('./importers.js').ImportField>} */
export const CONTACT_IMPORT_FIELDS = {
  name: { aliases: HEADER_ALIASES.fullName, isIdentifying: true },
  firstName: { aliases: HEADER_ALIASES.firstName, isIdentifying: true },
  lastName: { aliases: HEADER_ALIASES.lastName, isIdentifying: true },
  email: { aliases: HEADER_ALIASES.email, isIdentifying: true },
  phone: { aliases: HEADER_ALIASES.phone, isIdentifying: true },
  company: { aliases: HEADER_ALIASES.company, isIdentifying: true },
};
