import { COMPANY_RENAME_TASK } from '../services/customers/companies/companies.js';
import { companyEntity, companyMergeEntity } from '../services/customers/companies/entities.js';
import {
  CONTACT_RECORD_LINK_TASK,
  linkContactRecords,
  linkMatchingPeople,
  PEOPLE_LINK_TASK,
} from '../services/customers/companies/linkListeners.js';
import { contactEntity, contactMergeEntity } from '../services/customers/contacts/entities.js';

export const customersFeature = {
  entities: [contactEntity, contactMergeEntity, companyEntity, companyMergeEntity],
  batchTasks: [COMPANY_RENAME_TASK, PEOPLE_LINK_TASK, CONTACT_RECORD_LINK_TASK],
  changeListeners: [
    { entityNames: ['companies'], handleChanges: linkMatchingPeople },
    { entityNames: ['contacts'], handleChanges: linkContactRecords },
  ],
};
