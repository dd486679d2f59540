import { Router } from 'express';
import * as controller from '../controllers/apiKeysController.js';
import { requirePermission } from '../middleware/authentication.js';

const requireAdmin = requirePermission('workspace.manage');

export const apiKeysRouter = Router()
  .post('/api-keys', requireAdmin, controller.createApiKey)
  .delete('/api-keys/:id', requireAdmin, controller.revokeApiKey);
