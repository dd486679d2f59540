import { Router } from 'express';
import * as controller from '../controllers/authController.js';
import { requireUser } from '../middleware/authentication.js';
import { replayByCredentials } from '../middleware/idempotency.js';
import { limitAuthRequests, limitSessionRequests } from '../middleware/rateLimit.js';

export const authRouter = Router()
  .post('/auth/register', limitAuthRequests, replayByCredentials, controller.registerUser)
  .post('/auth/login', limitAuthRequests, controller.logInUser)
  .post('/auth/refresh', limitSessionRequests, controller.refreshSession)
  .post('/auth/logout', limitSessionRequests, controller.endSession)
  .post('/auth/logout-all', requireUser, controller.logOutEverywhere)
  .post('/auth/logout-others', requireUser, controller.logOutOtherSessions)
  .post('/auth/change-password', limitAuthRequests, requireUser, controller.changePassword)
  .post('/auth/verify-email', limitAuthRequests, requireUser, controller.verifyEmail)
  .post(
    '/auth/resend-verification',
    limitAuthRequests,
    requireUser,
    controller.resendVerificationCode,
  )
  .post('/auth/forgot-password', limitAuthRequests, controller.requestPasswordReset)
  .post('/auth/reset-password', limitAuthRequests, replayByCredentials, controller.resetPassword);
