export function retryWorkflowRun(api, runId) {
  return api.post(`/workflow-runs/${runId}/retry`);
}
