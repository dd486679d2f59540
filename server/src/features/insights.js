import { insightsRouter } from '../routes/insightsRouter.js';
import { reportsRouter } from '../routes/reportsRouter.js';

export const insightsFeature = {
  workspaceRouters: [insightsRouter, reportsRouter],
};
