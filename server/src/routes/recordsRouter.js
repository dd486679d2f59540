import { Router } from 'express';
import * as controller from '../controllers/recordsController.js';

export const recordsRouter = Router()
  .get('/:entityName', controller.listRecords)
  .post('/:entityName', controller.createRecord)
  .get('/:entityName/:id', controller.getRecord)
  .patch('/:entityName/:id', controller.updateRecord)
  .delete('/:entityName/:id', controller.deleteRecord);
