import { createAdminClient, generateEmail } from './apiClient.mjs';
import { chooseOption, fillField, openTab, pressButton, pressSheetButton } from './app.mjs';
import { waitForMail } from './mail.mjs';

/** Creates a workspace with a product, and a deal whose contact has `email`. */
export async function createQuoteWorkspace() {
  const admin = await createAdminClient();
  const email = generateEmail();
  const contact = await admin.createRecord('contacts', {
    name: 'Samuel Adeyemi',
    company: 'Kestrel Aviation',
    email,
  });
  const opportunity = await admin.createRecord('opportunities', {
    title: 'Hangar racking',
    amount: '42000',
    closeDate: '2099-01-15',
    contactId: contact.id,
  });
  await admin.createRecord('products', {
    name: 'Heavy pallet rack',
    unitPrice: '1150.00',
    taxPercent: '19',
  });
  return { admin, email, opportunity };
}

export async function openNewQuote(page) {
  await openTab(page, 'Pipeline');
  await pressButton(page, /^Hangar racking/);
  await pressButton(page, 'Create a quote');
}

export async function fillRackLine(page) {
  await pressButton(page, 'Add item');
  await pressButton(page, /^Product/);
  await chooseOption(page, 'Heavy pallet rack');
  await fillField(page, 'Quantity', '24');
  await fillField(page, 'Discount', '10');
}

/** Returns the customer's `mail` and the `url` in it. */
export async function sendOpenQuote(page, email) {
  await pressButton(page, 'Send to Samuel');
  await pressSheetButton(page, 'Send quote');
  const mail = await waitForMail(email);
  return { mail, url: /http\S+/.exec(mail.text)[0] };
}
