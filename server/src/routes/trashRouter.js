import { Router } from 'express';
import * as controller from '../controllers/trashController.js';

export const trashRouter = Router()
  .get('/trash', controller.listTrashEntries)
  .post('/trash/restore', controller.restoreTrashEntries)
  .post('/trash/:id/restore', controller.restoreTrashEntry);
