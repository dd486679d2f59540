import { serializeRecord } from '../services/core/access/visibleRecords.js';
import { workflowRunEntity } from '../services/automation/workflows/entities.js';
import * as runRetry from '../services/automation/workflows/runRetry.js';
import { sendData } from './responses.js';

export async function retryRun({ context, params }, response) {
  const run = await runRetry.retryRun(context, params.id);
  sendData(response, await serializeRecord(context, workflowRunEntity, run));
}
