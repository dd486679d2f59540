import { serializeRecord } from '../services/records/visibleRecords.js';
import { workflowRunEntity } from '../services/workflows/entities.js';
import * as runRetry from '../services/workflows/runRetry.js';
import { sendData } from './responses.js';

export async function retryRun({ context, params }, response) {
  const run = await runRetry.retryRun(context, params.id);
  sendData(response, await serializeRecord(context, workflowRunEntity, run));
}
