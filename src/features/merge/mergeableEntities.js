import { getLeadName } from '../leads/leadPresentation';

const PERSON_FIELDS = ['company', 'jobTitle', 'email', 'phone', 'address', 'ownerId'];

export const MERGEABLE_ENTITIES = {
  leads: {
    command: 'lead-merges',
    getName: getLeadName,
    hasOtherAddresses: true,
    fields: ['firstName', 'lastName', ...PERSON_FIELDS, 'status', 'source'],
  },
  contacts: {
    command: 'contact-merges',
    getName: (contact) => contact.name,
    hasOtherAddresses: true,
    fields: ['name', ...PERSON_FIELDS],
  },
  companies: {
    command: 'company-merges',
    getName: (company) => company.name,
    fields: ['name', 'domain', 'phone', 'address', 'ownerId'],
  },
};
