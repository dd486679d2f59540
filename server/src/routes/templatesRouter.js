import { Router } from 'express';
import * as controller from '../controllers/templatesController.js';

export const templatesRouter = Router().post('/templates/preview', controller.previewTemplate);
