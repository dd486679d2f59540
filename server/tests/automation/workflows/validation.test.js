import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createCustomFieldFixture } from '../../helpers/customFieldFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import {
  buildWorkflowValues,
  createEmailAction,
  createWorkflowFixture,
} from '../../helpers/workflowFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function submitWorkflow(values) {
  return admin.submitCreate('workflows', buildWorkflowValues(values));
}

test.each([
  [{ field: 'priority', operator: 'equals', value: 'high' }, 'field'],
  [{ field: `customFields.${randomUUID()}`, operator: 'present' }, 'field'],
  [{ field: 'rating', operator: 'at_most', value: 2 }, 'field'],
  [{ field: 'company', operator: 'at_least', value: 3 }, 'operator'],
  [{ field: 'company', operator: 'contains', value: ' ' }, 'value'],
  [{ field: 'score', operator: 'at_least', value: 'high' }, 'value'],
  [{ field: 'source', operator: 'equals', value: 'radio' }, 'value'],
])('rejects the lead condition %j at its %s', async (condition, property) => {
  const result = await submitWorkflow({ conditions: [condition] });

  expect(result.error.details).toMatchObject([{ field: `conditions.0.${property}` }]);
});

test.each([
  [{ type: 'add_tag' }, 'tag'],
  [{ type: 'create_task', body: 'Call', dueInHours: -1 }, 'dueInHours'],
  [{ type: 'send_email', templateId: randomUUID() }, 'templateId'],
  [{ type: 'set_field', field: 'score', value: 100 }, 'field'],
  [{ type: 'set_field', field: 'status', value: 'won' }, 'value'],
])('rejects the lead action %j at its %s', async (action, property) => {
  const result = await submitWorkflow({ actions: [action] });

  expect(result.error.details).toMatchObject([{ field: `actions.0.${property}` }]);
});

test('rejects a condition that can never match at its trigger', async () => {
  const conditions = [{ field: 'status', operator: 'equals', value: 'won' }];

  const { error } = await submitWorkflow({ trigger: 'stage_changed', conditions });

  expect(error).toMatchObject({
    code: 'WORKFLOW_NEVER_RUNS',
    details: [{ field: 'conditions.0' }],
  });
});

test('rejects a workflow without actions', async () => {
  expect((await submitWorkflow({ actions: [] })).error.code).toBe('VALIDATION_FAILED');
});

test('rejects the assignment of leads to an agent', async () => {
  const { member } = await addMemberClient(admin, 'agent');

  const result = await submitWorkflow({ actions: [{ type: 'assign', memberId: member.id }] });

  expect(result.error.code).toBe('MEMBER_NOT_ASSIGNABLE');
});

test('validates the stored conditions against a new trigger', async () => {
  const conditions = [{ field: 'score', operator: 'at_least', value: 50 }];
  const workflow = await createWorkflowFixture(admin, { conditions });

  const result = await admin.submitUpdate('workflows', workflow, { trigger: 'ticket_created' });

  expect(result.error.code).toBe('WORKFLOW_FIELD_UNAVAILABLE');
});

test('allows disabling a workflow whose template is deleted', async () => {
  const action = await createEmailAction(admin);
  const workflow = await createWorkflowFixture(admin, { actions: [action] });
  await admin.submitDelete('templates', { id: action.templateId });

  const result = await admin.submitUpdate('workflows', workflow, { enabled: false });

  expect(result.record.enabled).toBe(false);
});

test("disables a workflow when its condition's custom field is deleted", async () => {
  const customField = await createCustomFieldFixture(admin);
  const conditions = [{ field: `customFields.${customField.id}`, operator: 'absent' }];
  const workflow = await createWorkflowFixture(admin, { conditions });
  await createWorkflowFixture(admin);

  await admin.submitDelete('custom-fields', customField);

  expect(await admin.getData('/workflows', { enabled: false })).toMatchObject([
    { id: workflow.id },
  ]);
});

test('deletes a workflow together with its runs', async () => {
  const workflow = await createWorkflowFixture(admin);
  await createLeadFixture(admin);

  await admin.submitDelete('workflows', workflow);

  expect(await admin.getData('/workflows')).toEqual([]);
  expect(await admin.getData('/workflow-runs')).toEqual([]);
});

test('forbids a manager to create a workflow', async () => {
  const manager = await addMemberClient(admin, 'manager');

  const result = await manager.submitCreate('workflows', buildWorkflowValues());

  expect(result.error.status).toBe(403);
});

test('forbids a manager to read runs', async () => {
  const manager = await addMemberClient(admin, 'manager');

  expect((await manager.http.get('/workflow-runs')).status).toBe(403);
});

test('forbids a manager to retry a run', async () => {
  const manager = await addMemberClient(admin, 'manager');

  expect((await manager.http.post(`/workflow-runs/${randomUUID()}/retry`)).status).toBe(403);
});
