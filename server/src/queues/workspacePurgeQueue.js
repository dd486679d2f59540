import {
  findDeletedWorkspaces,
  purgeWorkspace,
  WORKSPACE_PURGE_QUEUE_NAME,
} from '../services/accounts/workspaces/workspacePurge.js';
import { createYieldFunction } from './jobQueue.js';

export const workspacePurgeQueue = {
  name: WORKSPACE_PURGE_QUEUE_NAME,
  concurrency: 1,
  handleJob: (job) => purgeWorkspace(job.data.id, createYieldFunction(job)),
  findPendingRows: findDeletedWorkspaces,
};
