import { Router } from 'express';
import * as controller from '../controllers/confirmationsController.js';

export const confirmationsRouter = Router()
  .get('/public/confirmations/:token', controller.showConfirmationPage)
  .post('/public/confirmations/:token', controller.confirmConsent)
  .use(controller.sendInvalidLinkPage);
