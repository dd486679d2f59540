import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import {
  chooseOption,
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const TAG_ACTION = { type: 'add_tag', tag: 'hot' };
const TASK_ACTION = { type: 'create_task', body: 'Call', dueInHours: 24 };
const DELETED_TEMPLATE_ACTION = { type: 'send_email', templateId: randomUUID() };

async function renderEditor(workflowValues) {
  const workspace = await createTestWorkspace();
  const customField = workspace.saveRecord('custom-fields', {
    entity: 'leads',
    name: 'Partner',
    type: 'boolean',
  });
  const { id } = workspace.saveRecord('workflows', {
    name: 'Hot leads',
    trigger: 'lead_created',
    conditions: [],
    actions: [TAG_ACTION],
    enabled: true,
    ...workflowValues,
  });
  const app = await renderScreen(workspace, 'WorkflowForm', { id });
  return { ...workspace, ...app, customField };
}

/** Returns the changes that reached the server. */
async function saveWorkflow({ listOutboxItems }) {
  await pressButton('Save workflow');
  await waitFor(() => expect(listOutboxItems()).toHaveLength(1));
  return listOutboxItems()[0].payload;
}

async function startCondition(fieldLabel) {
  await pressButton('Add condition');
  await pressButton('Field');
  await chooseOption(fieldLabel);
}

test('offers only the fields of the trigger’s record type', async () => {
  await renderEditor({ trigger: 'ticket_created' });

  await pressButton('Add condition');
  await pressButton('Field');

  expect(screen.getByRole('radio', { name: 'Priority' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Score|Partner/ })).toBeNull();
});

test('does not offer a status that the trigger determines', async () => {
  await renderEditor({ trigger: 'stage_changed' });

  await pressButton('Add condition');
  await pressButton('Field');

  expect(screen.getByRole('radio', { name: 'Amount' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Status' })).toBeNull();
});

test('explains a stored condition that can never match', async () => {
  const conditions = [{ field: 'status', operator: 'equals', value: 'won' }];

  await renderEditor({ trigger: 'stage_changed', conditions });

  expect(await screen.findByText(/never true with this trigger/)).toBeOnTheScreen();
});

test('saves a notification of the owner without empty values', async () => {
  const workspace = await renderEditor({ trigger: 'survey_answered' });

  await pressButton('Add action');
  await pressButton(/^Notify/);
  await pressButton('Done');

  expect((await saveWorkflow(workspace)).actions).toEqual([TAG_ACTION, { type: 'notify' }]);
});

test('offers only the operators of the field’s type', async () => {
  await renderEditor();
  await startCondition('Score');

  await pressButton(/^Comparison/);

  expect(screen.getByRole('radio', { name: 'is at most' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'contains' })).toBeNull();
});

test('saves false as the value of a condition on a custom boolean field', async () => {
  const workspace = await renderEditor();

  await startCondition('Partner');
  await pressButton('Value');
  await chooseOption('No');
  await pressButton('Done');

  expect((await saveWorkflow(workspace)).conditions).toEqual([
    { field: `customFields.${workspace.customField.id}`, operator: 'equals', value: false },
  ]);
});

test.each([
  { trigger: 'lead_created', fieldLabel: 'Score', text: '0', expectedValue: 0 },
  { trigger: 'stage_changed', fieldLabel: 'Amount', text: '1,400.5', expectedValue: '1400.50' },
])(
  'saves the $fieldLabel "$text" as $expectedValue',
  async ({ trigger, fieldLabel, text, expectedValue }) => {
    const workspace = await renderEditor({ trigger });

    await startCondition(fieldLabel);
    await fillField('Value', text);
    await pressButton('Done');

    expect((await saveWorkflow(workspace)).conditions).toMatchObject([{ value: expectedValue }]);
  },
);

test('saves no value for a unary operator', async () => {
  const workspace = await renderEditor();

  await startCondition('Email');
  await pressButton(/^Comparison/);
  await chooseOption('is empty');
  await pressButton('Done');

  expect((await saveWorkflow(workspace)).conditions).toEqual([
    { field: 'email', operator: 'absent' },
  ]);
});

test('rejects text as the value of a number field', async () => {
  await renderEditor();

  await startCondition('Score');
  await fillField('Value', 'high');
  await pressButton('Done');

  expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
});

test('saves the actions in their new order', async () => {
  const workspace = await renderEditor({ actions: [TAG_ACTION, TASK_ACTION] });

  await pressButton('Options for action 2');
  await pressButton('Move up');

  expect((await saveWorkflow(workspace)).actions).toEqual([TASK_ACTION, TAG_ACTION]);
});

test('requires at least one action', async () => {
  await renderEditor();

  await pressButton('Options for action 1');
  await pressButton('Remove');
  await pressButton('Save workflow');

  expect(await screen.findByText('Add at least one action.')).toBeOnTheScreen();
});

test('removes only the entries that do not fit a new trigger', async () => {
  const tagCondition = { field: 'tags', operator: 'equals', value: 'vip' };
  const workspace = await renderEditor({
    conditions: [{ field: 'score', operator: 'at_least', value: 60 }, tagCondition],
    actions: [{ type: 'set_field', field: 'status', value: 'contacted' }, TAG_ACTION],
  });

  await pressButton(/When a lead is created/);
  await chooseOption('When a ticket is created');
  await pressButton('Change trigger');

  expect(await saveWorkflow(workspace)).toMatchObject({
    trigger: 'ticket_created',
    conditions: [tagCondition],
    actions: [TAG_ACTION],
  });
});

test.each([
  [/template was deleted/, DELETED_TEMPLATE_ACTION],
  [/can no longer take these/, { type: 'assign', memberId: randomUUID() }],
  [/field was deleted/, { type: 'set_field', field: 'customFields.deleted', value: 1 }],
  [/needs a reason/, { type: 'set_field', field: 'status', value: 'disqualified' }],
])('refuses to save an action marked %s', async (expectedMessage, action) => {
  await renderEditor({ actions: [action] });

  await pressButton('Save workflow');

  expect(await screen.findByText('Fix or remove the marked actions.')).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('turns off a workflow that names a deleted template', async () => {
  const workspace = await renderEditor({ actions: [DELETED_TEMPLATE_ACTION] });

  await pressControl('switch', 'Turned on');

  expect(await saveWorkflow(workspace)).toMatchObject({ enabled: false });
});

describe('an email action', () => {
  async function startEmailAction() {
    await pressButton('Add action');
    await pressButton(/Send template email/);
  }

  async function saveTemplate(name) {
    await fillField('Name', name);
    await fillField('Subject', 'Hello');
    await pressButton('Save template');
  }

  test('takes the workspace’s first template once it is written', async () => {
    await renderEditor();
    await startEmailAction();

    await saveTemplate('Warm welcome');

    expect(
      await screen.findByRole('button', { name: /^2\. Send template email/ }),
    ).toHaveTextContent(/Warm welcome/);
  });

  test('takes a template that is written in place of an existing one', async () => {
    const { saveRecord, syncNow } = await renderEditor();
    saveRecord('templates', {
      kind: 'workflow',
      name: 'Old',
      subject: 'Old',
      body: 'Hello',
      enabled: true,
    });
    await syncNow();
    await startEmailAction();

    await pressButton('Write a template');
    await saveTemplate('Warm welcome');

    expect(await screen.findByText('Warm welcome')).toBeOnTheScreen();
  });

  test('is not added when the template editor is closed', async () => {
    await renderEditor();
    await startEmailAction();

    await pressButton('Close');

    await screen.findByText('1. Add tag');
    expect(screen.queryByText(/Send template email/)).toBeNull();
  });
});

describe('clearing a field', () => {
  const CLEAR_LABEL = 'Clear this field';

  async function startFieldChange(fieldLabel) {
    await pressButton('Add action');
    await pressButton(/Set field/);
    await pressButton('Field');
    await chooseOption(fieldLabel);
  }

  test.each(['Phone', 'Partner'])('saves null as the value of %s', async (fieldLabel) => {
    const workspace = await renderEditor();
    await startFieldChange(fieldLabel);

    await pressControl('switch', CLEAR_LABEL);
    await pressButton('Done');

    expect((await saveWorkflow(workspace)).actions).toEqual([
      TAG_ACTION,
      { type: 'set_field', field: expect.any(String), value: null },
    ]);
  });

  test('is not offered for a required field', async () => {
    await renderEditor();

    await startFieldChange('Status');

    expect(screen.queryByRole('switch', { name: CLEAR_LABEL })).toBeNull();
  });

  test('is still selected when the action is opened again', async () => {
    await renderEditor({ actions: [{ type: 'set_field', field: 'phone', value: null }] });

    await pressButton(/Clear Phone/);

    expect(screen.getByRole('switch', { name: CLEAR_LABEL })).toBeChecked();
  });

  test('does not supply the reason that a status needs', async () => {
    await renderEditor({
      actions: [
        { type: 'set_field', field: 'disqualifyReason', value: null },
        { type: 'set_field', field: 'status', value: 'disqualified' },
      ],
    });

    expect(await screen.findByText(/needs a reason/)).toBeOnTheScreen();
  });
});
