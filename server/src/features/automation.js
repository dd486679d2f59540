import { workflowQueue } from '../queues/workflowQueue.js';
import { workflowRunsRouter } from '../routes/workflowRunsRouter.js';
import { applyDeliveryStatusToRun } from '../services/automation/workflows/emailSteps.js';
import { workflowEntity, workflowRunEntity } from '../services/automation/workflows/entities.js';
import { TRIGGER_NAMES } from '../services/automation/workflows/triggers.js';
import { startWorkflowRuns } from '../services/automation/workflows/workflowRuns.js';
import { disableWorkflowsWithCondition } from '../services/automation/workflows/workflows.js';

export const automationFeature = {
  entities: [workflowEntity, workflowRunEntity],
  workspaceRouters: [workflowRunsRouter],
  queues: [workflowQueue],
  eventListeners: [
    ...TRIGGER_NAMES.map((trigger) => ({
      eventName: trigger,
      handleEvent: (context, record) => startWorkflowRuns(context, trigger, record),
    })),
    { eventName: 'custom_field_deleted', handleEvent: disableWorkflowsWithCondition },
    { eventName: 'delivery_status_changed', handleEvent: applyDeliveryStatusToRun },
  ],
};
