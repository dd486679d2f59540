import { Router } from 'express';
import * as controller from '../controllers/bulkJobsController.js';

export const bulkJobsRouter = Router()
  .get('/bulk-jobs', controller.listBulkJobs)
  .post('/bulk-jobs', controller.createBulkJob)
  .post('/bulk-jobs/:id/start', controller.startBulkJob)
  .post('/bulk-jobs/:id/stop', controller.stopBulkJob);
