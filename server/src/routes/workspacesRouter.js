import { Router } from 'express';
import * as controller from '../controllers/workspacesController.js';
import {
  requireCurrentWorkspace,
  requireMember,
  requirePermission,
  requireUser,
} from '../middleware/authentication.js';

const requireWorkspaceMember = [requireMember, requireCurrentWorkspace];
const requireWorkspaceAdmin = [requireWorkspaceMember, requirePermission('settings.manage')];

export const workspacesRouter = Router()
  .post('/workspaces', requireUser, controller.createWorkspace)
  .patch('/workspaces/:id', requireWorkspaceMember, controller.updateWorkspace)
  .post('/workspaces/:id/leave', requireWorkspaceMember, controller.leaveWorkspace)
  .post('/workspaces/:id/delete', requireWorkspaceAdmin, controller.deleteWorkspace);
