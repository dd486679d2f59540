import { millisecondsInHour } from 'date-fns/constants';
import { batchTaskQueue } from '../queues/batchTaskQueue.js';
import { bulkJobQueue } from '../queues/bulkJobQueue.js';
import { pruneSchedule } from '../queues/pruneSchedule.js';
import { attachmentsRouter } from '../routes/attachmentsRouter.js';
import { bulkJobsRouter } from '../routes/bulkJobsRouter.js';
import { docsRouter } from '../routes/docsRouter.js';
import { healthRouter } from '../routes/healthRouter.js';
import { recordsRouter } from '../routes/recordsRouter.js';
import { syncRouter } from '../routes/syncRouter.js';
import { RECORD_BULK_ACTIONS } from '../services/core/bulkJobs/bulkActions.js';
import { FIELD_DELETION_TASK } from '../services/core/customFields/customFieldDeletion.js';
import { customFieldEntity } from '../services/core/customFields/entities.js';
import { OPTION_RENAME_TASK } from '../services/core/customFields/optionRenames.js';
import { deleteUnusedUploads } from '../services/core/files/attachments.js';
import { insertHistoryEntries } from '../services/core/history/recordHistory.js';
import { MERGE_TASK } from '../services/core/merges/batchedMerge.js';
import { notificationEntity } from '../services/core/notifications/entities.js';
import { applyLossHandlers } from '../services/core/records/dependents.js';
import { savedViewEntity } from '../services/core/savedViews/entities.js';
import { activityEntity } from '../services/core/timeline/entities.js';

export const coreFeature = {
  entities: [activityEntity, notificationEntity, customFieldEntity, savedViewEntity],
  publicRouters: [healthRouter, docsRouter],
  workspaceRouters: [attachmentsRouter, bulkJobsRouter, syncRouter, recordsRouter],
  changeListeners: [{ handleChanges: insertHistoryEntries }, { handleChanges: applyLossHandlers }],
  bulkActions: RECORD_BULK_ACTIONS,
  batchTasks: [MERGE_TASK, OPTION_RENAME_TASK, FIELD_DELETION_TASK],
  queues: [batchTaskQueue, bulkJobQueue],
  schedules: [
    pruneSchedule,
    { name: 'delete-unused-uploads', intervalMs: millisecondsInHour, runTask: deleteUnusedUploads },
  ],
};
