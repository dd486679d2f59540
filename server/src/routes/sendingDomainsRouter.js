import { Router } from 'express';
import * as controller from '../controllers/sendingDomainsController.js';
import { requirePermission } from '../middleware/authentication.js';

const requireAdmin = requirePermission('workspace.manage');

export const sendingDomainsRouter = Router()
  .post('/sending-domains', requireAdmin, controller.createSendingDomain)
  .post('/sending-domains/:id/verify', requireAdmin, controller.verifySendingDomain);
