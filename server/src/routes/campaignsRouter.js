import { Router } from 'express';
import * as controller from '../controllers/campaignsController.js';
import { requirePermission } from '../middleware/authentication.js';

const requireReader = requirePermission('marketing.read');
const requireEditor = requirePermission('marketing.edit');

export const campaignsRouter = Router()
  .post('/campaigns/:id/send', requireEditor, controller.sendCampaign)
  .post('/campaigns/:id/unschedule', requireEditor, controller.unscheduleCampaign)
  .post('/campaigns/:id/retry', requireEditor, controller.retryCampaign)
  .get('/campaigns/:id/recipients', requireReader, controller.listRecipients)
  .post(
    '/campaign-pauses/:id/resume',
    requirePermission('settings.manage'),
    controller.resumeCampaigns,
  )
  .post('/campaign-audience', requireReader, controller.countAudience)
  .post('/campaign-previews', requireReader, controller.previewCampaign)
  .post('/campaign-tests', requireEditor, controller.sendTestMessage);
