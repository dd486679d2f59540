import {
  findPendingReassignments,
  REASSIGNMENT_QUEUE_NAME,
  runReassignment,
} from '../services/accounts/workspaces/reassignment.js';
import { createYieldFunction } from './jobQueue.js';

export const reassignmentQueue = {
  name: REASSIGNMENT_QUEUE_NAME,
  concurrency: 1,
  handleJob: (job) => runReassignment(job.data, createYieldFunction(job)),
  findPendingRows: findPendingReassignments,
};
