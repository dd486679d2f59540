import {
  findRescoreRequests,
  RESCORE_QUEUE_NAME,
  rescoreLeads,
} from '../services/sales/leads/rescoring.js';

export const rescoreQueue = {
  name: RESCORE_QUEUE_NAME,
  concurrency: 1,
  handleJob: (job) => rescoreLeads(job.data),
  findPendingRows: findRescoreRequests,
};
