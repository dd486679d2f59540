import * as bulkJobs from '../services/core/bulkJobs/bulkJobs.js';
import { sendData } from './responses.js';

export async function listBulkJobs({ context }, response) {
  sendData(response, await bulkJobs.listBulkJobs(context));
}

export async function createBulkJob({ context, body }, response) {
  sendData(response, await bulkJobs.createBulkJob(context, body));
}

export async function startBulkJob({ context, params, body }, response) {
  sendData(response, await bulkJobs.startBulkJob(context, params.id, body));
}

export async function stopBulkJob({ context, params }, response) {
  sendData(response, await bulkJobs.stopBulkJob(context, params.id));
}
