import { Router } from 'express';
import * as controller from '../controllers/sequencesController.js';

export const sequencesRouter = Router().get('/sequences/:id/results', controller.getResults);
