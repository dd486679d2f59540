import { Router } from 'express';
import * as controller from '../controllers/recordsController.js';

export const recordsRouter = Router()
  .get('/:entityName', controller.listRecords)
  .get('/:entityName/:id', controller.getRecord);
