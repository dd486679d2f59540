import { Router } from 'express';
import * as controller from '../controllers/ticketsController.js';

export const ticketsRouter = Router()
  .get('/tickets/counts', controller.getTicketCounts)
  .post('/tickets/:id/survey', controller.sendSurvey);
