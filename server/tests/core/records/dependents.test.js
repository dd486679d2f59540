import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { createCustomFieldFixture } from '../../helpers/customFieldFixtures.js';
import { createSequenceFixture } from '../../helpers/sequenceFixtures.js';
import { createEmailAction, createWorkflowFixture } from '../../helpers/workflowFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

// Each returns the values of a workflow, and a function that removes a record that they name.

async function prepareTemplate() {
  const action = await createEmailAction(admin);
  return {
    values: { actions: [action] },
    removeRecord: () => admin.submitDelete('templates', { id: action.templateId }),
  };
}

async function prepareCustomField() {
  const customField = await createCustomFieldFixture(admin);
  return {
    values: { actions: [{ type: 'set_field', field: `customFields.${customField.id}`, value: 1 }] },
    removeRecord: () => admin.submitDelete('custom-fields', customField),
  };
}

async function prepareMember() {
  const { member } = await addMemberClient(admin, 'rep');
  return {
    values: { actions: [{ type: 'assign', memberId: member.id }] },
    removeRecord: () => readData(admin.http.patch(`/members/${member.id}`).send({ active: false })),
  };
}

async function prepareStage() {
  const [stage] = await admin.getData('/stages');
  const condition = { field: 'stageId', operator: 'not_equals', value: stage.id };
  return {
    values: { trigger: 'stage_changed', conditions: [condition] },
    removeRecord: () => admin.submitDelete('stages', stage),
  };
}

async function prepareSequence() {
  const sequence = await createSequenceFixture(admin);
  return {
    values: { actions: [{ type: 'enroll', sequenceId: sequence.id }] },
    removeRecord: () => admin.submitDelete('sequences', sequence),
  };
}

test.each([
  ['sequence', prepareSequence],
  ['template', prepareTemplate],
  ['custom field', prepareCustomField],
  ['member', prepareMember],
  ['stage', prepareStage],
])('disables a workflow that loses its %s, and notifies the admins', async (_name, prepareCase) => {
  const { values, removeRecord } = await prepareCase();
  const { id } = await createWorkflowFixture(admin, values);

  await removeRecord();

  expect(await admin.getData(`/workflows/${id}`)).toHaveProperty('enabled', false);
  expect(await admin.getData('/notifications')).toMatchObject([
    { kind: 'workflow_disabled', parentId: id },
  ]);
});

test('keeps a workflow enabled that names another record', async () => {
  const { removeRecord } = await prepareTemplate();
  const { id } = await createWorkflowFixture(admin, (await prepareTemplate()).values);

  await removeRecord();

  expect(await admin.getData(`/workflows/${id}`)).toHaveProperty('enabled', true);
});

test('notifies nobody of a workflow that was already disabled', async () => {
  const { values, removeRecord } = await prepareTemplate();
  await createWorkflowFixture(admin, { ...values, enabled: false });

  await removeRecord();

  expect(await admin.getData('/notifications')).toEqual([]);
});
