import { Router } from 'express';
import * as controller from '../controllers/alertLinksController.js';

export const alertLinksRouter = Router().get('/public/open', controller.showAlertLinkPage);
