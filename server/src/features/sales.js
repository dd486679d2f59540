import { salesRouter } from '../routes/salesRouter.js';
import { activityEntity } from '../services/core/timeline/entities.js';
import { contactEntity } from '../services/customers/contacts/entities.js';
import {
  leadConversionEntity,
  opportunityEntity,
  stageChangeEntity,
  stageEntity,
} from '../services/sales/opportunities/entities.js';

export const salesFeature = {
  entities: [
    stageEntity,
    contactEntity,
    opportunityEntity,
    stageChangeEntity,
    leadConversionEntity,
    activityEntity,
  ],
  workspaceRouters: [salesRouter],
};
