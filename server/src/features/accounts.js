import { mailQueue } from '../queues/mailQueue.js';
import { pruneSchedule } from '../queues/pruneSchedule.js';
import { reassignmentQueue } from '../queues/reassignmentQueue.js';
import { workspacePurgeQueue } from '../queues/workspacePurgeQueue.js';
import { authRouter } from '../routes/authRouter.js';
import { docsRouter } from '../routes/docsRouter.js';
import { healthRouter } from '../routes/healthRouter.js';
import { invitationsRouter } from '../routes/invitationsRouter.js';
import { membersRouter } from '../routes/membersRouter.js';
import { profileRouter } from '../routes/profileRouter.js';
import { workspacesRouter } from '../routes/workspacesRouter.js';
import { invitationEntity, memberEntity } from '../services/accounts/workspaces/entities.js';

export const accountsFeature = {
  entities: [memberEntity, invitationEntity],
  publicRouters: [healthRouter, docsRouter],
  accountRouters: [authRouter, profileRouter, workspacesRouter, invitationsRouter],
  workspaceRouters: [membersRouter],
  queues: [mailQueue, reassignmentQueue, workspacePurgeQueue],
  schedules: [pruneSchedule],
};
