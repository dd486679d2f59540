import { Router } from 'express';
import * as controller from '../controllers/webhookEndpointsController.js';
import { requirePermission } from '../middleware/authentication.js';

const requireAdmin = requirePermission('workspace.manage');

export const webhookEndpointsRouter = Router()
  .post('/webhook-endpoints', requireAdmin, controller.createEndpoint)
  .get('/webhook-endpoints/:id/deliveries', requireAdmin, controller.listDeliveries)
  .post('/webhook-endpoints/:id/test', requireAdmin, controller.sendTestEvent)
  .post('/webhook-deliveries/:id/resend', requireAdmin, controller.resendDelivery);
