import { Router } from 'express';
import * as controller from '../controllers/profileController.js';
import { requireUser } from '../middleware/authentication.js';
import { limitAuthRequests } from '../middleware/rateLimit.js';

const requireLimitedUser = [limitAuthRequests, requireUser];

export const profileRouter = Router()
  .get('/me', requireUser, controller.getProfile)
  .patch('/me', requireUser, controller.updateProfile)
  .get('/me/sessions', requireUser, controller.listSessions)
  .delete('/me/sessions/:id', requireUser, controller.logOutSession)
  .post('/me/email-change', requireLimitedUser, controller.requestEmailChange)
  .post('/me/email-change/resend', requireLimitedUser, controller.resendEmailChangeCode)
  .post('/me/email-change/confirm', requireLimitedUser, controller.confirmEmailChange)
  .post('/me/delete', requireLimitedUser, controller.deleteAccount);
