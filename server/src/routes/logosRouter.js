import { Router } from 'express';
import * as controller from '../controllers/logosController.js';

export const logosRouter = Router().get('/public/logos/:workspaceSlug', controller.getLogo);
