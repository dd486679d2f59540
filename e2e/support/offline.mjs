import { randomUUID } from 'node:crypto';
import { fillField, getButton, getText, openTab, pressButton } from './app.mjs';
import { expect } from './fixtures.mjs';

/** Unlike `setOffline`, this leaves the preview's own files reachable, as a phone's bundle is. */
export async function blockServer(page) {
  const { host } = new URL(process.env.VITE_API_URL);
  const isServerUrl = (url) => url.host === host;
  await page.route(isServerUrl, (route) => route.abort());
  await page.routeWebSocket(isServerUrl, (socket) => socket.close());
}

/** Starts on a tab, and ends on the Leads tab. */
export async function editLeadField(page, leadName, label, text) {
  await openTab(page, 'Leads');
  await getText(page, leadName).click();
  await pressButton(page, 'Edit lead');
  await fillField(page, label, text);
  await pressButton(page, 'Save lead');
  await pressButton(page, 'Back');
}

export async function openLoadedLeads(page, leadName) {
  await openTab(page, 'Leads');
  await expect(getText(page, leadName)).toBeVisible();
}

/** Starts on a tab, and ends offline on the new deal. */
export async function convertLeadOffline(page, leadName, amount) {
  await openTab(page, 'Leads');
  await getText(page, leadName).click();
  await pressButton(page, 'Convert');
  await expect(getButton(page, 'Stage: Discovery')).toBeVisible();
  await page.context().setOffline(true);

  await fillField(page, 'Amount', amount);
  await pressButton(page, 'Create deal');
  await expect(getButton(page, 'Mark won')).toBeVisible();
}

/** Converts the lead through the API, and returns the opportunity. */
export function submitConversion(client, lead) {
  return client.submitItem('lead-conversions', 'create', {
    leadId: lead.id,
    contactId: randomUUID(),
    opportunityId: randomUUID(),
    title: 'Warehouse fit-out',
    amount: '1000',
    closeDate: '2099-01-15',
  });
}
