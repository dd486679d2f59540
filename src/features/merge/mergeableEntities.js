import { getLeadName } from '../leads/leadPresentation';

/** `referenceFields` names, for each other entity, its field that holds this entity's id. */
export const MERGEABLE_ENTITIES = {
  leads: {
    command: 'lead-merges',
    getName: getLeadName,
    fields: ['firstName', 'lastName', 'company', 'email', 'phone', 'status', 'source', 'ownerId'],
    referenceFields: { activities: 'parentId', contacts: 'leadId', opportunities: 'leadId' },
  },
  contacts: {
    command: 'contact-merges',
    getName: (contact) => contact.name,
    fields: ['name', 'company', 'email', 'phone'],
    referenceFields: { activities: 'parentId', opportunities: 'contactId', tickets: 'contactId' },
  },
};
