import { Router } from 'express';
import * as controller from '../controllers/landingPagesController.js';
import { requirePermission } from '../middleware/authentication.js';

const requireEditor = requirePermission('marketing.edit');

export const landingPagesRouter = Router()
  .post('/landing-pages/:id/publish', requireEditor, controller.publishLandingPage)
  .post('/landing-pages/:id/unpublish', requireEditor, controller.unpublishLandingPage)
  .post(
    '/landing-page-previews',
    requirePermission('marketing.read'),
    controller.previewLandingPage,
  );
