import { reportsRouter } from '../routes/reportsRouter.js';

export const insightsFeature = {
  workspaceRouters: [reportsRouter],
};
