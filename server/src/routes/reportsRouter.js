import { Router } from 'express';
import * as controller from '../controllers/reportsController.js';

export const reportsRouter = Router()
  .get('/reports/:name', controller.getReport)
  .get('/reports/:name/trend', controller.getReportTrend)
  .get('/reports/:name/pdf', controller.getReportPdf);
