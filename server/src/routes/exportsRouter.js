import { Router } from 'express';
import * as controller from '../controllers/exportsController.js';

export const exportsRouter = Router().get('/exports/:entityName', controller.exportRecords);
