import { Notification } from '../../../models/Notification.js';
import { Workflow } from '../../../models/Workflow.js';
import { notifyMember } from '../../core/notifications/notifications.js';
import { findRecord, findRecordByKey } from '../../core/records/recordStore.js';
import { acquireWorkspaceLock } from '../../core/records/transactions.js';
import { listAssignableMembers } from '../../core/workspaces/memberLookup.js';

/** A broken workflow fails for every record, so an admin has at most one unread notification of it. */
export async function notifyOfFailedAction(context, workflowId) {
  await acquireWorkspaceLock(context, `workflow-failure:${workflowId}`);
  const workflow = await findRecordByKey(context, Workflow, { id: workflowId });
  if (!workflow) {
    return;
  }
  const notification = { kind: 'workflow_failed', parentType: 'workflow', parentId: workflowId };

  for (const { id: memberId } of await listAssignableMembers(context, 'settings.manage')) {
    if (!(await findRecord(context, Notification, { ...notification, memberId, read: false }))) {
      await notifyMember(context, memberId, { ...notification, title: workflow.name });
    }
  }
}
