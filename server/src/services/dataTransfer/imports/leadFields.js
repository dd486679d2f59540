import { HEADER_ALIASES, splitWords } from './headerAliases.js';

/** @type {Record<string, import('./importers.js').ImportField>} */
export const LEAD_IMPORT_FIELDS = {
  firstName: { aliases: HEADER_ALIASES.firstName, isIdentifying: true },
  lastName: { aliases: HEADER_ALIASES.lastName, isIdentifying: true },
  fullName: { aliases: HEADER_ALIASES.fullName, isIdentifying: true },
  email: { aliases: HEADER_ALIASES.email, isIdentifying: true },
  phone: { aliases: HEADER_ALIASES.phone, isIdentifying: true },
  company: { aliases: HEADER_ALIASES.company, isIdentifying: true },
  status: { aliases: splitWords('status leadstatus') },
  disqualifyReason: {
    aliases: splitWords('disqualifyreason disqualifiedreason unqualifiedreason'),
  },
  owner: { aliases: HEADER_ALIASES.owner, permission: 'leads.assign' },
  tags: { aliases: HEADER_ALIASES.tags },
};
