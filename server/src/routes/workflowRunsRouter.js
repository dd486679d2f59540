import { Router } from 'express';
import * as controller from '../controllers/workflowRunsController.js';

export const workflowRunsRouter = Router().post('/workflow-runs/:id/retry', controller.retryRun);
