import { Router } from 'express';
import * as controller from '../controllers/profileController.js';
import { requireUser } from '../middleware/authentication.js';

export const profileRouter = Router().get('/me', requireUser, controller.getProfile);
