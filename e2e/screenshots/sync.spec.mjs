import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import { getButton, getText, pressButton, pressSheetButton, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import {
  convertLeadOffline,
  editLeadField,
  openLoadedLeads,
  submitConversion,
} from '../support/offline.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Wolfeschlegel von Hohenzollern';

test('banner and pending changes', async ({ page }) => {
  const admin = await createAdminClient();
  await admin.createRecord('leads', { firstName: 'Priya', lastName: 'Raman', phone: '555 0100' });
  const deletedLead = await admin.createRecord('leads', { lastName: LONG_NAME });
  await signIn(page, admin);
  await openLoadedLeads(page, LONG_NAME);

  await page.context().setOffline(true);
  await editLeadField(page, 'Priya Raman', 'Phone', '555 0142');
  await editLeadField(page, LONG_NAME, 'Company', 'Fjord Cycles');
  await captureScreen(page, 'sync/banner-offline');
  await pressButton(page, 'Offline — 2 changes pending');
  await captureScreen(page, 'sync/changes-pending');

  await admin.submitItem('leads', 'delete', { id: deletedLead.id });
  await page.context().setOffline(false);
  await expect(getButton(page, '1 change couldn’t be saved')).toBeVisible();
  await captureScreen(page, 'sync/changes-rejected');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'sync/changes-discard');
  await pressSheetButton(page, 'Discard change');
  await captureScreen(page, 'sync/changes-empty');
});

test('a lead that a colleague converted', async ({ page }) => {
  const admin = await createAdminClient();
  const manager = await addMemberClient(admin, 'manager', 'Maya Okafor');
  const values = { firstName: 'Priya', lastName: 'Raman', status: 'qualified' };
  const lead = await admin.createRecord('leads', values);
  await signIn(page, admin);
  await convertLeadOffline(page, 'Priya Raman', '500');

  await submitConversion(manager, lead);
  await page.context().setOffline(false);
  await expect(getButton(page, '1 change couldn’t be saved')).toBeVisible();
  await captureScreen(page, 'sync/conversion-rejected');
  await pressButton(page, '1 change couldn’t be saved');
  await captureScreen(page, 'sync/changes-converted');
});

test('notifications', async ({ page }) => {
  const admin = await createAdminClient();
  const otherMember = await addMemberClient(admin, 'admin', 'Maya Okafor');
  await signIn(page, admin);
  await pressButton(page, /^Notifications/);
  await expect(getText(page, 'You’re all caught up')).toBeVisible();
  await captureScreen(page, 'sync/notifications-empty');

  const memberId = admin.member.id;
  const contact = await otherMember.createRecord('contacts', { name: 'Elin Lund' });
  await otherMember.createRecord('leads', { lastName: 'Aiko Kimura', ownerId: memberId });
  const [readNotification] = await admin.getData('/notifications');
  await admin.updateRecord('notifications', readNotification, { read: true });
  await otherMember.createRecord('leads', { lastName: LONG_NAME, ownerId: memberId });
  await otherMember.createRecord('activities', {
    parentType: 'contact',
    parentId: contact.id,
    kind: 'task',
    body: 'Send the revised quote',
    assigneeId: memberId,
  });
  await otherMember.createRecord('tickets', {
    contactId: contact.id,
    subject: 'Invoice shows the wrong address',
    assigneeId: memberId,
  });
  await expect(getText(page, '3 unread')).toBeVisible();
  await captureScreen(page, 'sync/notifications');

  await page.evaluate(() => {
    window.platform.notifications.state.permissionStatus = 'denied';
  });
  await pressButton(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Deals', exact: true }).click();
  await captureScreen(page, 'sync/notification-settings');
});
