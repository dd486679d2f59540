import { vi } from 'vitest';
import { queryWorkspace } from './syncFixtures.js';

const RUN_TIMEOUT_MS = 30_000;

export function buildWorkflowValues(values = {}) {
  return {
    name: 'Welcome new leads',
    trigger: 'lead_created',
    actions: [{ type: 'add_tag', tag: 'automated' }],
    ...values,
  };
}

export function createWorkflowFixture(admin, values) {
  return admin.createRecord('workflows', buildWorkflowValues(values));
}

/** Creates a template and returns the action that sends it. */
export async function createEmailAction(admin) {
  const template = await admin.createRecord('templates', {
    kind: 'workflow',
    subject: 'Welcome, {{firstName|there}}',
    body: 'Thanks for getting in touch.',
  });
  return { type: 'send_email', templateId: template.id };
}

/** Lists the job data of the events and runs that a worker has yet to finish. */
export function listWorkflowJobs(admin) {
  return queryWorkspace(
    admin,
    `SELECT id, workspace_id AS "workspaceId" FROM workflow_events WHERE workspace_id = $workspaceId
     UNION ALL
     SELECT id, workspace_id FROM workflow_runs
     WHERE workspace_id = $workspaceId AND status = 'queued'`,
  );
}

/** Waits until no run is queued, and returns all runs, oldest first. */
export async function waitForRuns(admin) {
  await vi.waitUntil(async () => (await listWorkflowJobs(admin)).length === 0, RUN_TIMEOUT_MS);
  return (await admin.getData('/workflow-runs', { limit: 500 })).reverse();
}
