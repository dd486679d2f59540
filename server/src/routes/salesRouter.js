import { Router } from 'express';
import * as controller from '../controllers/salesController.js';

export const salesRouter = Router()
  .get('/pipeline', controller.getPipeline)
  .get('/opportunities/:id/history', controller.getOpportunityHistory)
  .get('/forecast', controller.getForecast);
