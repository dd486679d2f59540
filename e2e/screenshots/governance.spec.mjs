import { readFile } from 'node:fs/promises';
import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import {
  fillField,
  getButton,
  getText,
  openSetting,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

const EMAIL = 'priya@northfield.example';

async function createOpportunity(admin) {
  const contact = await admin.createRecord('contacts', { name: 'Priya Raman', email: EMAIL });
  return admin.createRecord('opportunities', {
    contactId: contact.id,
    title: 'Warehouse fit-out',
    amount: '18400.00',
    closeDate: '2099-03-31',
  });
}

test('the trash and the audit log', async ({ page }) => {
  const admin = await createAdminClient();
  const manager = await addMemberClient(admin, 'manager', 'Jonas Weber');
  const opportunity = await createOpportunity(admin);
  const leadValues = { firstName: 'Elin', lastName: 'Lund', email: 'elin@fjord.example' };
  const lead = await admin.createRecord('leads', leadValues);
  const company = await admin.createRecord('companies', {
    name: 'Kestrel Aviation',
    domain: 'kestrel.example',
  });
  await manager.submitItem('companies', 'delete', { id: company.id });
  await manager.submitItem('leads', 'delete', { id: lead.id });
  await admin.createRecord('leads', { ...leadValues, company: 'Fjord Cycles' });
  await signIn(page, admin);
  const { id: stageId } = (await admin.getData('/stages')).at(-1);
  await manager.updateRecord('opportunities', opportunity, { amount: '15900.00', stageId });
  await manager.submitItem('opportunities', 'delete', { id: opportunity.id });

  await openTab(page, 'More');
  await pressButton(page, /^Trash/);
  await expect(getButton(page, 'Restore all 3')).toBeVisible();
  await captureScreen(page, 'governance/trash');
  await pressButton(page, 'Restore Elin Lund');
  await expect(getButton(page, 'Restore and merge')).toBeVisible();
  await captureScreen(page, 'governance/trash-duplicate');
  await pressSheetButton(page, 'Restore without the address');
  await expect(getButton(page, 'Restore all 2')).toBeVisible();
  await pressButton(page, 'Back');

  await openSetting(page, /^Audit log/);
  await expect(getText(page, '$15,900.00')).toBeVisible();
  await captureScreen(page, 'governance/audit-log');
  await pressButton(page, /Deal deleted/);
  await captureScreen(page, 'governance/audit-event');
  await pressSheetButton(page, 'Show only this record');
  await expect(getButton(page, 'Remove Warehouse fit-out')).toBeVisible();
});

test('an export and an erasure', async ({ page }) => {
  const admin = await createAdminClient();
  const { contactId: parentId } = await createOpportunity(admin);
  const body = 'Prefers a call before 10.';
  await admin.createRecord('activities', { parentType: 'contact', parentId, kind: 'note', body });
  await admin.createRecord('leads', { firstName: 'Priya', lastName: 'Raman', email: EMAIL });
  await signIn(page, admin);

  await openSetting(page, /^Privacy requests/);
  await pressButton(page, 'Find a person');
  await fillField(page, 'Their email address', EMAIL);
  await pressSheetButton(page, 'Find their data');
  await expect(getButton(page, 'Erase')).toBeVisible();
  await captureScreen(page, 'governance/personal-data');

  await pressButton(page, 'Export');
  const pendingDownload = page.waitForEvent('download');
  await pressSheetButton(page, /Readable page/);
  const exportHtml = await readFile(await (await pendingDownload).path(), 'utf8');

  await pressButton(page, 'Erase');
  await captureScreen(page, 'governance/erase-confirmation');
  await pressSheetButton(page, 'Erase for good');
  await expect(getText(page, 'Erased')).toBeVisible();
  await captureScreen(page, 'governance/privacy-requests');

  await pressButton(page, 'Back');
  await pressButton(page, /^Audit log/);
  await pressButton(page, /Lead added by/);
  await pressSheetButton(page, 'Open lead');
  await expect(getText(page, /data was erased on/)).toBeVisible();
  await captureScreen(page, 'governance/erased-lead');

  await page.goto('about:blank');
  await page.setContent(exportHtml);
  await captureScreen(page, 'governance/export-page');
});
