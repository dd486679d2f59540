import { contactEntity, contactMergeEntity } from '../services/customers/contacts/entities.js';

export const customersFeature = {
  entities: [contactEntity, contactMergeEntity],
};
