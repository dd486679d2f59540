import { sequenceQueue } from '../queues/sequenceQueue.js';
import { workflowQueue } from '../queues/workflowQueue.js';
import { sequencesRouter } from '../routes/sequencesRouter.js';
import { workflowRunsRouter } from '../routes/workflowRunsRouter.js';
import { SEQUENCE_EMAIL_PRECONDITION } from '../services/automation/sequences/emailPrecondition.js';
import { ENROLL_BULK_ACTION } from '../services/automation/sequences/enrollments.js';
import { enrollmentEntity, sequenceEntity } from '../services/automation/sequences/entities.js';
import {
  applyDeliveryStatus,
  applyPersonMerges,
  applyReplies,
  applySuppressions,
  applyTaskCompletions,
  resumeConfirmedEnrollments,
  stopClosedLeadEnrollments,
  stopRestoredEnrollments,
} from '../services/automation/sequences/listeners.js';
import { ENROLLMENT_DELETION_TASK } from '../services/automation/sequences/sequences.js';
import { releaseHeldEmails } from '../services/automation/workflows/emailConsent.js';
import {
  applyDeliveryStatusToRun,
  WORKFLOW_EMAIL_PRECONDITION,
} from '../services/automation/workflows/emailSteps.js';
import { workflowEntity, workflowRunEntity } from '../services/automation/workflows/entities.js';
import { TRIGGER_NAMES } from '../services/automation/workflows/triggers.js';
import { startWorkflowRuns } from '../services/automation/workflows/workflowEvents.js';
import { RUN_DELETION_TASK } from '../services/automation/workflows/workflowRuns.js';

export const automationFeature = {
  entities: [workflowEntity, workflowRunEntity, sequenceEntity, enrollmentEntity],
  batchTasks: [RUN_DELETION_TASK, ENROLLMENT_DELETION_TASK],
  bulkActions: [ENROLL_BULK_ACTION],
  workspaceRouters: [workflowRunsRouter, sequencesRouter],
  queues: [workflowQueue, sequenceQueue],
  mailPreconditions: [SEQUENCE_EMAIL_PRECONDITION, WORKFLOW_EMAIL_PRECONDITION],
  eventListeners: [
    ...TRIGGER_NAMES.map((trigger) => ({
      eventName: trigger,
      handleEvent: (context, record) => startWorkflowRuns(context, trigger, record),
    })),
    { eventName: 'delivery_status_changed', handleEvent: applyDeliveryStatusToRun },
    { eventName: 'delivery_status_changed', handleEvent: applyDeliveryStatus },
  ],
  changeListeners: [
    { entityNames: ['activities', 'ticket-messages'], handleChanges: applyReplies },
    { entityNames: ['activities'], handleChanges: applyTaskCompletions },
    { entityNames: ['suppressions'], handleChanges: applySuppressions },
    { entityNames: ['leads'], handleChanges: stopClosedLeadEnrollments },
    { entityNames: ['leads', 'contacts'], handleChanges: resumeConfirmedEnrollments },
    { entityNames: ['leads'], handleChanges: releaseHeldEmails },
    { entityNames: ['sequence-enrollments'], handleChanges: applyPersonMerges },
    { entityNames: ['sequence-enrollments'], handleChanges: stopRestoredEnrollments },
  ],
};
