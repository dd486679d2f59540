import { json, Router } from 'express';
import * as controller from '../controllers/planController.js';
import { requirePermission } from '../middleware/authentication.js';

const requireAdmin = requirePermission('workspace.manage');

export const planRouter = Router()
  .get('/plan', requireAdmin, controller.getPlan)
  .post('/plan/receipts', requireAdmin, controller.submitReceipt);

export const storeNotificationsRouter = Router().post(
  '/public/app-store/notifications',
  json(),
  controller.receiveAppStoreNotification,
);
