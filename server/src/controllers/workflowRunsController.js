import { serializeRecord } from '../services/records/visibleRecords.js';
import { workflowRunEntity } from '../services/workflows/entities.js';
import * as workflowRuns from '../services/workflows/workflowRuns.js';
import { sendData } from './responses.js';

export async function retryRun({ context, params }, response) {
  const run = await workflowRuns.retryRun(context, params.id);
  sendData(response, await serializeRecord(context, workflowRunEntity, run));
}
