import { Router } from 'express';
import * as controller from '../controllers/campaignLinksController.js';

// No rate limit applies: mailbox providers call from a few addresses, and each token is signed.
export const campaignLinksRouter = Router()
  .get('/public/opens/:token', controller.trackOpen)
  .get('/public/clicks/:token', controller.trackClick)
  .get('/public/unsubscribe/:token', controller.showUnsubscribePage)
  .post('/public/unsubscribe/:token', controller.unsubscribeEmail)
  .use(controller.sendInvalidLinkPage);
