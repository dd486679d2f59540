import { getLeadName } from '../leads/leadPresentation';

export const MERGEABLE_ENTITIES = {
  leads: {
    command: 'lead-merges',
    getName: getLeadName,
    fields: ['firstName', 'lastName', 'company', 'email', 'phone', 'status', 'source', 'ownerId'],
  },
  contacts: {
    command: 'contact-merges',
    getName: (contact) => contact.name,
    fields: ['name', 'company', 'email', 'phone'],
  },
};
