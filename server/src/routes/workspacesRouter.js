import { Router } from 'express';
import * as controller from '../controllers/workspacesController.js';
import { requireMember, requireUser } from '../middleware/authentication.js';

export const workspacesRouter = Router()
  .post('/workspaces', requireUser, controller.createWorkspace)
  .patch('/workspaces/:id', requireMember, controller.updateWorkspace);
