import { Router } from 'express';
import * as controller from '../controllers/healthController.js';

export const healthRouter = Router().get('/health', controller.getHealth);
