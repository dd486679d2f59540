import { reportsRouter } from '../routes/reportsRouter.js';

export const reportsFeature = { workspaceRouters: [reportsRouter] };
