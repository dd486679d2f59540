import { Router } from 'express';
import * as controller from '../controllers/exportsController.js';

export const exportsRouter = Router()
  .get('/exports/campaign-recipients', controller.exportCampaignRecipients)
  .get('/exports/:entityName', controller.exportRecords);
