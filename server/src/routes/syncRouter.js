import { Router } from 'express';
import * as controller from '../controllers/syncController.js';

export const syncRouter = Router()
  .get('/sync/state', controller.getSyncState)
  .post('/outbox', controller.processOutbox);
