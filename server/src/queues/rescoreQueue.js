import {
  findRescoreRequests,
  RESCORE_QUEUE_NAME,
  rescoreLeads,
} from '../services/sales/leads/rescoring.js';
import { createYieldFunction } from './jobQueue.js';

export const rescoreQueue = {
  name: RESCORE_QUEUE_NAME,
  concurrency: 1,
  handleJob: (job) => rescoreLeads(job.data, createYieldFunction(job)),
  findPendingRows: findRescoreRequests,
};
