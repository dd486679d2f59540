import { Router } from 'express';
import * as controller from '../controllers/mailboxesController.js';

export const mailboxesRouter = Router()
  .post('/forwarding-tests', controller.sendForwardingTest)
  .post('/held-mails/:id/release', controller.releaseHeldMail)
  .get('/mail-settings', controller.getMailSettings)
  .patch('/mail-settings', controller.updateMailSettings)
  .post('/mail-settings/logging-address', controller.replaceLoggingAddress);
