import { insightsRouter } from '../routes/insightsRouter.js';
import { reportsRouter } from '../routes/reportsRouter.js';
import { reviewRouter } from '../routes/reviewRouter.js';
import { companySummaryEntity } from '../services/insights/customerSummaries/entities.js';
import {
  markPersonCompanyChanged,
  summaryChangeListeners,
} from '../services/insights/customerSummaries/summaryChanges.js';

export const insightsFeature = {
  entities: [companySummaryEntity],
  workspaceRouters: [insightsRouter, reportsRouter, reviewRouter],
  eventListeners: [
    { eventName: 'campaign_clicked', handleEvent: markPersonCompanyChanged },
    { eventName: 'campaign_event_removed', handleEvent: markPersonCompanyChanged },
  ],
  changeListeners: summaryChangeListeners,
};
