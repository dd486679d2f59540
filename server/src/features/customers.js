import { companyEntity, companyMergeEntity } from '../services/customers/companies/entities.js';
import {
  linkContactRecords,
  linkMatchingPeople,
} from '../services/customers/companies/linkListeners.js';
import { contactEntity, contactMergeEntity } from '../services/customers/contacts/entities.js';

export const customersFeature = {
  entities: [contactEntity, contactMergeEntity, companyEntity, companyMergeEntity],
  changeListeners: [
    { entityNames: ['companies'], handleChanges: linkMatchingPeople },
    { entityNames: ['contacts'], handleChanges: linkContactRecords },
  ],
};
