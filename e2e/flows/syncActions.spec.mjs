import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import { fillField, getButton, getText, openTab, pressButton, signIn } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { tapTwice } from '../support/gestures.mjs';
import { convertLeadOffline, submitConversion } from '../support/offline.mjs';

let admin;
let rep;
let lead;

test.beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
  lead = await rep.createRecord('leads', { lastName: 'Raman', status: 'qualified' });
});

test('two taps on Mark won win the deal, and Reopen restores its close date', async ({ page }) => {
  const { id, title, closeDate } = await submitConversion(rep, lead);
  const getOpportunity = () => rep.getData(`/opportunities/${id}`);
  await signIn(page, rep);
  await openTab(page, 'Pipeline');
  await getText(page, title).click();

  await tapTwice(getButton(page, 'Mark won'));

  await expect.poll(getOpportunity).toMatchObject({ status: 'won' });
  await pressButton(page, /^Reopen/);
  await expect.poll(getOpportunity).toMatchObject({ status: 'open', closeDate });
});

test('two taps on a task’s checkbox complete only that task', async ({ page }) => {
  const task = { parentType: 'lead', parentId: lead.id, kind: 'task' };
  await rep.createRecord('activities', { ...task, body: 'Call', dueAt: '2099-01-15T09:00:00Z' });
  await rep.createRecord('activities', { ...task, body: 'Quote', dueAt: '2099-01-15T10:00:00Z' });
  await signIn(page, rep);
  await openTab(page, 'Today');
  await pressButton(page, 'All tasks');

  await tapTwice(page.getByRole('checkbox', { name: 'Call' }));

  await expect
    .poll(() => rep.getData('/activities', { kind: 'task', done: true }))
    .toMatchObject([{ body: 'Call' }]);
  await expect(page.getByRole('checkbox', { name: 'Quote' })).not.toBeChecked();
});

test('editing a pending conversion yields one deal with the new amount', async ({ page }) => {
  await signIn(page, rep);
  await convertLeadOffline(page, 'Raman', '500');

  await pressButton(page, 'Offline — 1 change pending');
  await pressButton(page, 'Edit');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('500');
  await fillField(page, 'Amount', '5000');
  await pressButton(page, 'Create deal');

  await expect(getText(page, '$5,000')).toBeVisible();
  await expect(getButton(page, 'Offline — 1 change pending')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => rep.getData('/opportunities')).toMatchObject([{ amount: '5000.00' }]);
});

test('converting a lead that a colleague converted offers their deal', async ({ page }) => {
  await signIn(page, rep);
  await convertLeadOffline(page, 'Raman', '500');
  const { title } = await submitConversion(admin, lead);

  await page.context().setOffline(false);

  await expect(getText(page, 'Ada Lovell already converted this lead.')).toBeVisible();
  await pressButton(page, 'Open deal');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});
