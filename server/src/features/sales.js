import { salesRouter } from '../routes/salesRouter.js';
import { activityEntity } from '../services/activities/entities.js';
import { contactEntity } from '../services/contacts/entities.js';
import {
  leadConversionEntity,
  opportunityEntity,
  stageChangeEntity,
  stageEntity,
} from '../services/opportunities/entities.js';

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
