import { Router } from 'express';
import * as controller from '../controllers/publicPagesController.js';
import { setLandingPagePolicy } from '../middleware/landingPagePolicy.js';

export const publicPagesRouter = Router()
  .get('/p/:workspaceSlug/:slug', setLandingPagePolicy, controller.showLandingPage)
  .get('/p/:workspaceSlug/:slug/thanks', setLandingPagePolicy, controller.showThankYouPage)
  .use(controller.sendNotFoundPage);
