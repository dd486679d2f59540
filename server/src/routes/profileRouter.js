import { Router } from 'express';
import * as controller from '../controllers/profileController.js';
import { requireUser } from '../middleware/authentication.js';
import { limitAuthRequests } from '../middleware/rateLimit.js';

export const profileRouter = Router()
  .get('/me', requireUser, controller.getProfile)
  .patch('/me', requireUser, controller.updateProfile)
  .post('/me/delete', limitAuthRequests, requireUser, controller.deleteAccount);
