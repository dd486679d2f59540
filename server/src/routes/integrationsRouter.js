import { Router } from 'express';
import * as controller from '../controllers/integrationsController.js';
import { requirePermission } from '../middleware/authentication.js';

// A connection copies records to the vendor's account, so an API key cannot manage one.
const requireAdmin = requirePermission('workspace.manage');

export const integrationsRouter = Router()
  .get('/integration-providers', requireAdmin, controller.listProviders)
  .post('/integration-authorizations', requireAdmin, controller.authorizeIntegration)
  .post('/integrations', requireAdmin, controller.connectWithApiToken)
  .patch('/integrations/:id', requireAdmin, controller.updateIntegration)
  .post('/integrations/:id/sync', requireAdmin, controller.requestSync)
  .post('/integrations/:id/disconnect', requireAdmin, controller.disconnectIntegration)
  .get('/integrations/:id/write-back-preview', requireAdmin, controller.previewWriteBack)
  .get('/integrations/:id/skipped-records', requireAdmin, controller.listSkippedRecords);
