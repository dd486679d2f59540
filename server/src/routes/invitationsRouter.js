import { Router } from 'express';
import * as controller from '../controllers/invitationsController.js';
import { requireMember, requirePermission, requireUser } from '../middleware/authentication.js';

const requireAdmin = [requireMember, requirePermission('settings.manage')];

export const invitationsRouter = Router()
  .post('/invitations', requireAdmin, controller.inviteMember)
  .post('/invitations/:id/resend', requireAdmin, controller.resendInvitation)
  .delete('/invitations/:id', requireAdmin, controller.revokeInvitation)
  .post('/invitations/:id/accept', requireUser, controller.acceptInvitation)
  .post('/invitations/:id/decline', requireUser, controller.declineInvitation);
