import { addSeconds } from 'date-fns/addSeconds';
import { secondsInHour } from 'date-fns/constants';
import { BatchTask } from '../../../models/BatchTask.js';
import { notifyResponsibleMembers } from '../notifications/notifications.js';
import { findRecord, updateRecords } from '../records/recordStore.js';

const FIRST_RETRY_DELAY_SECONDS = 15;
const MAX_RETRY_DELAY_SECONDS = secondsInHour;
const NOTIFICATION_FAILURE_COUNT = 5;

/** Postpones the task with exponential backoff. It is never dropped, as its edit is half applied. */
export async function recordBatchFailure(context, id) {
  const task = await findRecord(context, BatchTask, { id }, { lock: true });
  if (!task) {
    return;
  }

  const failureCount = task.failureCount + 1;
  const delaySeconds = Math.min(
    FIRST_RETRY_DELAY_SECONDS * 2 ** task.failureCount,
    MAX_RETRY_DELAY_SECONDS,
  );
  const nextAttemptAt = addSeconds(context.editedAt, delaySeconds);
  await updateRecords(context, BatchTask, { id }, { failureCount, nextAttemptAt });

  if (failureCount === NOTIFICATION_FAILURE_COUNT) {
    await notifyResponsibleMembers(
      context,
      { memberIds: [task.actor.member?.id], permission: 'settings.manage' },
      { kind: 'batch_task_failing', title: context.workspace.name },
    );
  }
}
