import { Router } from 'express';
import * as controller from '../controllers/membersController.js';
import { requirePermission } from '../middleware/authentication.js';

const requireAdmin = requirePermission('workspace.manage');

export const membersRouter = Router()
  .patch('/members/:id', requireAdmin, controller.updateMember)
  .get('/members/:id/open-records', requireAdmin, controller.countOpenRecords)
  .get('/members/:id/reassignment', requireAdmin, controller.getReassignmentStatus)
  .post('/members/:id/reassign', requireAdmin, controller.reassignOpenRecords);
