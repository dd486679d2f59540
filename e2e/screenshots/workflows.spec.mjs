import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import {
  chooseOption,
  getButton,
  getText,
  openSetting,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

const LONG_NAME = 'Welcome every wholesale and enterprise lead from the website';

test('workflow list and editor', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openSetting(page, 'Workflows');
  await expect(getText(page, 'Prepare large contracts')).toBeVisible();
  await captureScreen(page, 'workflows/list');
  await pressButton(page, /^Prepare large contracts/);
  await captureScreen(page, 'workflows/editor');
  await pressButton(page, /^Amount is at least/);
  await captureScreen(page, 'workflows/condition');
  await pressSheetButton(page, 'Done');
  await pressButton(page, 'Add action');
  await captureScreen(page, 'workflows/action-types');
  await pressSheetButton(page, 'Create task');
  await captureScreen(page, 'workflows/action');
});

test('field action', async ({ page }) => {
  await signIn(page, await createAdminClient());
  await openSetting(page, 'Workflows');
  await pressButton(page, 'Build your own');
  await captureScreen(page, 'workflows/editor-new');
  await pressButton(page, 'Add action');
  await pressSheetButton(page, 'Set field');

  await pressButton(page, 'Field');
  await chooseOption(page, 'Status');
  await captureScreen(page, 'workflows/set-status');
  await pressButton(page, 'Field: Status');
  await chooseOption(page, 'Phone');
  await captureScreen(page, 'workflows/set-clearable-field');
});

test('no workflows, and a failed run', async ({ page }) => {
  const admin = await createAdminClient();
  await signIn(page, admin);
  await openSetting(page, 'Workflows');
  await expect(getButton(page, 'Build your own')).toBeVisible();
  await captureScreen(page, 'workflows/empty');

  const createTemplate = (subject) =>
    admin.createRecord('templates', { kind: 'workflow', subject, body: 'Hello' });
  const [template, deletedTemplate] = [
    await createTemplate('Welcome'),
    await createTemplate('Old'),
  ];
  await admin.createRecord('workflows', {
    name: LONG_NAME,
    trigger: 'lead_created',
    actions: [
      { type: 'add_tag', tag: 'enterprise' },
      { type: 'send_email', templateId: template.id },
      { type: 'send_email', templateId: deletedTemplate.id },
      // A new lead cannot become qualified, so this action fails.
      { type: 'set_field', field: 'status', value: 'qualified' },
      { type: 'create_task', body: 'Call the lead', dueInHours: 24 },
    ],
  });
  await admin.createRecord('leads', {
    firstName: 'Maximiliana',
    lastName: 'Wolkenstein de la Cruz',
  });
  await pressButton(page, /1 failure$/);
  await captureScreen(page, 'workflows/runs');
  await admin.submitItem('templates', 'delete', { id: deletedTemplate.id });
  await pressButton(page, 'Edit workflow');
  await captureScreen(page, 'workflows/editor-invalid');
});
