import { Router } from 'express';
import * as controller from '../controllers/salesController.js';

export const salesRouter = Router()
  .get('/dashboard/sales', controller.getSalesDashboard)
  .get('/pipeline', controller.getPipeline)
  .get('/forecast', controller.getForecast)
  .get('/search', controller.searchRecords)
  .get('/contacts/:id/summary', controller.getContactSummary);
