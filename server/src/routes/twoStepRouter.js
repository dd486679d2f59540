import { Router } from 'express';
import * as controller from '../controllers/twoStepController.js';
import { requireMember, requirePermission, requireUser } from '../middleware/authentication.js';
import { limitAuthRequests } from '../middleware/rateLimit.js';

const requireLimitedUser = [limitAuthRequests, requireUser];
const requireAdmin = [requireMember, requirePermission('workspace.manage')];

export const twoStepRouter = Router()
  .post('/me/two-step/setup', requireLimitedUser, controller.startTwoStepSetup)
  .post('/me/two-step/enable', requireLimitedUser, controller.enableTwoStep)
  .post('/me/two-step/disable', requireLimitedUser, controller.disableTwoStep)
  .post('/me/two-step/recovery-codes', requireLimitedUser, controller.replaceRecoveryCodes)
  .get('/two-step-statuses', requireAdmin, controller.listTwoStepStatuses)
  .post('/members/:id/reset-two-step', requireAdmin, controller.resetMemberTwoStep);
