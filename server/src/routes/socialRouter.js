import { Router } from 'express';
import * as controller from '../controllers/socialController.js';
import { requirePermission } from '../middleware/authentication.js';

const requireAdmin = requirePermission('workspace.manage');
const requireReader = requirePermission('marketing.read');
const requireEditor = requirePermission('marketing.edit');

export const socialRouter = Router()
  .get('/social-providers', requireReader, controller.listProviders)
  .post('/social-authorizations', requireAdmin, controller.authorizeConnection)
  .post('/social-connections/:id/page', requireAdmin, controller.choosePage)
  .post('/social-connections/:id/disconnect', requireAdmin, controller.disconnectPage)
  .post('/social-posts/:id/publish', requireEditor, controller.publishPost)
  .post('/social-posts/:id/unschedule', requireEditor, controller.unschedulePost)
  .get('/social-posts/:id/leads', requireReader, controller.listPostLeads);
