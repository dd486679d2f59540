import { expect } from 'vitest';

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

/** Waits until no run is queued, and returns all runs, oldest first. */
export async function waitForRuns(admin) {
  await expect.poll(() => admin.getData('/workflow-runs', { status: 'queued' })).toEqual([]);
  return (await admin.getData('/workflow-runs', { limit: 500 })).reverse();
}
