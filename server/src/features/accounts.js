import { millisecondsInHour } from 'date-fns/constants';
import { reassignmentQueue } from '../queues/reassignmentQueue.js';
import { workspacePurgeQueue } from '../queues/workspacePurgeQueue.js';
import { accountDeletionRouter } from '../routes/accountDeletionRouter.js';
import { apiKeysRouter } from '../routes/apiKeysRouter.js';
import { authRouter } from '../routes/authRouter.js';
import { invitationsRouter } from '../routes/invitationsRouter.js';
import { logosRouter } from '../routes/logosRouter.js';
import { membersRouter } from '../routes/membersRouter.js';
import { planRouter, storeNotificationsRouter } from '../routes/planRouter.js';
import { profileRouter } from '../routes/profileRouter.js';
import { twoStepRouter } from '../routes/twoStepRouter.js';
import { workspacesRouter } from '../routes/workspacesRouter.js';
import { apiKeyEntity } from '../services/accounts/apiKeys/entities.js';
import { enforceMemberLimit } from '../services/accounts/plan/memberLimit.js';
import { refreshPlayPurchases } from '../services/accounts/plan/purchases.js';
import { endExpiredPlans } from '../services/accounts/plan/workspacePlan.js';
import { invitationEntity, memberEntity } from '../services/accounts/workspaces/entities.js';

export const accountsFeature = {
  entities: [memberEntity, invitationEntity, apiKeyEntity],
  publicRouters: [logosRouter, accountDeletionRouter, storeNotificationsRouter],
  accountRouters: [authRouter, profileRouter, twoStepRouter, workspacesRouter, invitationsRouter],
  workspaceRouters: [membersRouter, apiKeysRouter, planRouter],
  changeListeners: [{ entityNames: ['members', 'invitations'], handleChanges: enforceMemberLimit }],
  queues: [reassignmentQueue, workspacePurgeQueue],
  schedules: [
    {
      name: 'refresh-play-purchases',
      intervalMs: millisecondsInHour,
      runTask: refreshPlayPurchases,
    },
    { name: 'end-expired-plans', intervalMs: millisecondsInHour, runTask: endExpiredPlans },
  ],
};
