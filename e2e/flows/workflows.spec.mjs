import {
  addMemberClient,
  createAdminClient,
  generateEmail,
  listMails,
} from '../support/apiClient.mjs';
import {
  chooseOption,
  fillField,
  getText,
  openSetting,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';

async function selectValue(page, fieldLabel, optionName) {
  await pressButton(page, new RegExp(`^${fieldLabel}(:|$)`));
  await chooseOption(page, optionName);
}

async function addAction(page, typeName, fillInputs) {
  await pressButton(page, 'Add action');
  await pressSheetButton(page, typeName);
  await fillInputs();
  await pressSheetButton(page, 'Done');
}

test('runs a workflow with all five actions that was built in the editor', async ({ page }) => {
  const admin = await createAdminClient();
  const rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
  await admin.createRecord('templates', { kind: 'workflow', subject: 'Welcome', body: 'Hello' });
  await signIn(page, admin);
  await openSetting(page, 'Workflows');

  await pressButton(page, 'Build your own');
  await fillField(page, 'Name', 'Welcome freight leads');
  await pressButton(page, 'Add condition');
  await selectValue(page, 'Field', 'Company');
  await fillField(page, 'Value', 'freight');
  await pressSheetButton(page, 'Done');
  await addAction(page, 'Assign', () => selectValue(page, 'Teammate', 'Jonas Weber'));
  await addAction(page, 'Add tag', () => fillField(page, 'Tag', 'enterprise'));
  await addAction(page, 'Send template email', () => selectValue(page, 'Template', 'Welcome'));
  await addAction(page, 'Create task', () => fillField(page, 'Task', 'Call the lead'));
  await addAction(page, 'Set field', async () => {
    await selectValue(page, 'Field', 'Status');
    await selectValue(page, 'Value', 'Contacted');
  });
  await pressButton(page, 'Save workflow');
  await expect.poll(() => admin.getData('/workflows')).toHaveLength(1);

  const email = generateEmail();
  await admin.createRecord('leads', { lastName: 'Lund', company: 'Lund Bakery' });
  const lead = await admin.createRecord('leads', {
    lastName: 'Beltrán',
    company: 'Andes Freight',
    email,
  });

  await pressButton(page, /^Run history of Welcome freight leads: Ran once/);
  await expect(getText(page, 'Done')).toHaveCount(5);
  await pressButton(page, /Beltrán/);
  await expect(getText(page, 'Changed by a workflow')).toBeAttached();
  await expect(getText(page, 'Welcome freight leads')).toBeAttached();
  expect(await admin.getData(`/leads/${lead.id}`)).toMatchObject({
    ownerId: rep.member.id,
    status: 'contacted',
    tags: ['enterprise'],
  });
  await expect.poll(() => listMails(email)).toMatchObject([{ subject: 'Welcome' }]);
});

test('clears a built-in field and a custom field', async ({ page }) => {
  const admin = await createAdminClient();
  const region = await admin.createRecord('custom-fields', {
    entity: 'leads',
    name: 'Region',
    type: 'text',
  });
  await signIn(page, admin);
  await openSetting(page, 'Workflows');
  await pressButton(page, 'Build your own');
  await fillField(page, 'Name', 'Drop personal details');
  for (const fieldLabel of ['Phone', 'Region']) {
    await addAction(page, 'Set field', async () => {
      await selectValue(page, 'Field', fieldLabel);
      await page.getByRole('switch', { name: 'Clear this field' }).click();
    });
  }
  await pressButton(page, 'Save workflow');
  await expect.poll(() => admin.getData('/workflows')).toHaveLength(1);

  const { id } = await admin.createRecord('leads', {
    lastName: 'Lund',
    phone: '555 0100',
    customFields: { [region.id]: 'North' },
  });

  await expect.poll(() => admin.getData('/workflow-runs')).toMatchObject([{ status: 'succeeded' }]);
  const { phone, customFields } = await admin.getData(`/leads/${id}`);
  expect({ phone, customFields }).toEqual({ phone: null, customFields: {} });
});

test('retries a failed run with the corrected action', async ({ page }) => {
  const admin = await createAdminClient();
  await admin.createRecord('workflows', {
    name: 'Advance new leads',
    trigger: 'lead_created',
    actions: [{ type: 'set_field', field: 'status', value: 'qualified' }],
  });
  const lead = await admin.createRecord('leads', { lastName: 'Lund' });
  await signIn(page, admin);
  await openSetting(page, 'Workflows');

  await pressButton(page, /1 failure$/);
  await pressButton(page, 'Edit workflow');
  await pressButton(page, /^1\. Set field/);
  await selectValue(page, 'Value', 'Contacted');
  await pressSheetButton(page, 'Done');
  await pressButton(page, 'Save workflow');
  await pressButton(page, 'Retry');

  await expect(getText(page, 'Finished')).toBeVisible();
  expect(await admin.getData(`/leads/${lead.id}`)).toMatchObject({ status: 'contacted' });
});

test('saves every recipe as it is', async ({ page }) => {
  const [firstPresetName, ...otherPresetNames] = [
    /^Call hot/,
    /^Keep big/,
    /^Escalate/,
    /^Check in/,
  ];
  const admin = await createAdminClient();
  await signIn(page, admin);
  await openSetting(page, 'Workflows');

  await pressButton(page, firstPresetName);
  await pressButton(page, 'Save workflow');
  for (const presetName of otherPresetNames) {
    await pressButton(page, 'New workflow');
    await pressSheetButton(page, presetName);
    await pressButton(page, 'Save workflow');
  }

  await expect.poll(() => admin.getData('/workflows')).toHaveLength(4);
});
