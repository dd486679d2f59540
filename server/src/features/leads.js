import { rescoreQueue } from '../queues/rescoreQueue.js';
import { publicFormsRouter } from '../routes/publicFormsRouter.js';
import { captureSourceEntity } from '../services/sales/capture/entities.js';
import {
  leadEntity,
  routingRuleEntity,
  scoringRuleEntity,
} from '../services/sales/leads/entities.js';
import { markLeadContacted } from '../services/sales/leads/leads.js';

export const leadsFeature = {
  entities: [leadEntity, scoringRuleEntity, routingRuleEntity, captureSourceEntity],
  publicRouters: [publicFormsRouter],
  queues: [rescoreQueue],
  eventListeners: [{ eventName: 'lead_contacted', handleEvent: markLeadContacted }],
};
