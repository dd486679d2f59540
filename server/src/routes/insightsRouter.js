import { Router } from 'express';
import * as controller from '../controllers/insightsController.js';

export const insightsRouter = Router()
  .get('/dashboard/sales', controller.getSalesDashboard)
  .get('/dashboard/support', controller.getSupportDashboard)
  .get('/dashboard/marketing', controller.getMarketingDashboard)
  .get('/duplicates', controller.listLikelyDuplicates)
  .get('/search', controller.searchRecords)
  .get('/contacts/:id/summary', controller.getContactSummary);
