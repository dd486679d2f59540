import { generateEmail } from './accountFixtures.js';
import { createHttpClient, readData } from './apiClient.js';
import { waitForMailJobs } from './mailFixtures.js';
import { createContactFixture, createOpportunityFixture } from './salesFixtures.js';
import { mailRecorder } from './testServer.js';

export const RACK_LINE = {
  name: 'Pallet rack',
  quantity: '2.5',
  unitPrice: '100.00',
  discountPercent: '10',
  taxPercent: '19',
};

export async function createQuoteFixture(client, values = {}) {
  const contact = await createContactFixture(client, { email: generateEmail() });
  const opportunity = await createOpportunityFixture(client, { contactId: contact.id });
  return client.createRecord('quotes', {
    opportunityId: opportunity.id,
    lineItems: [RACK_LINE],
    ...values,
  });
}

/** Returns the sent `quote`, the customer's `mail`, and the `path` of its link. */
export async function sendQuoteFixture(client, draft) {
  const quote = await readData(client.http.post(`/quotes/${draft.id}/send`));
  await waitForMailJobs(client);

  const mail = mailRecorder.listMails(quote.heading.recipientEmail).at(-1);
  return { quote, mail, path: mail.text.match(/\/public\/quotes\/\w+/)[0] };
}

export function postAnswer(path, answer) {
  return createHttpClient().post(path).type('form').send(answer);
}
