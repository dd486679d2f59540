import { Router } from 'express';
import * as controller from '../controllers/ticketsController.js';

export const ticketsRouter = Router()
  .get('/tickets/counts', controller.getTicketCounts)
  .put('/availability', controller.updateAvailability)
  .post('/tickets/:id/read', controller.markTicketRead)
  .post('/tickets/:id/survey', controller.sendSurvey);
