import { ValidationError } from '../../../errors.js';
import { OutgoingMail } from '../../../models/OutgoingMail.js';
import { Workspace } from '../../../models/Workspace.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { publishAccessChangeAfterCommit } from '../../core/access/accessEvents.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { WORKSPACE_PURGE_QUEUE_NAME } from './workspacePurge.js';

function assertNameMatches(workspace, typedName) {
  if (typedName.trim().normalize() !== workspace.name.normalize()) {
    throw new ValidationError(
      'WORKSPACE_NAME_MISMATCH',
      'name',
      `name must be "${workspace.name}", received "${typedName}"`,
    );
  }
}

/** Marks the workspace deleted, which ends all access to it, and enqueues the purge of its rows. */
export async function deleteWorkspace(requestContext, typedName) {
  assertNameMatches(requestContext.workspace, typedName);

  await runInTransaction(requestContext, async (context) => {
    const { workspace, transaction, editedAt } = context;
    await Workspace.update({ deletedAt: editedAt }, { where: { id: workspace.id }, transaction });
    // updateRecords would read each queued mail back, with its body.
    await OutgoingMail.update(
      { status: 'failed', lastError: 'The workspace was deleted' },
      { where: { workspaceId: workspace.id, status: 'queued' }, transaction },
    );

    publishAccessChangeAfterCommit(context, workspace.id);
    enqueueJobAfterCommit(context, WORKSPACE_PURGE_QUEUE_NAME, workspace);
  });
}
