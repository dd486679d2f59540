import { beforeEach, expect, test } from 'vitest';
import { generateEmail } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  createAudience,
  createSenderClient,
  POSTAL_ADDRESS,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';

const CONTENT = { subject: 'Hi {{firstName}}', body: '**Hello** {{name}}' };

let admin;

beforeEach(async () => {
  admin = await createSenderClient();
});

async function receiveMessage(leadValues, campaignValues) {
  const [lead] = await createAudience(admin, 1, leadValues);
  await sendCampaignFixture(admin, campaignValues);
  return mailRecorder.listMails(lead.email)[0];
}

test.each(['html', 'text'])(
  'has the greeting, postal address and unsubscribe link in its %s part',
  async (part) => {
    const mail = await receiveMessage();

    expect(mail[part]).toContain('Hello Priya');
    expect(mail[part]).toContain(POSTAL_ADDRESS);
    expect(mail[part]).toContain('/public/unsubscribe/');
  },
);

test("has the workspace's bounce address as its envelope sender", async () => {
  const mail = await receiveMessage();

  expect(mail.envelopeSender).toMatch(`bounces-${admin.workspace.slug}@`);
});

test("keeps markup in a lead's name as text", async () => {
  const mail = await receiveMessage({ firstName: '<b>[x](/other)</b> {{email}}' });

  expect(mail.html).toContain('Hello &lt;b&gt;[x](/other)&lt;/b&gt; {{email}}');
  expect(mail.html).not.toContain('<b>');
});

test("omits a lead's name that holds a URL", async () => {
  const mail = await receiveMessage({ firstName: 'See https://other.example' });

  expect(mail.html).not.toContain('other.example');
});

test("keeps a line break in a lead's name out of the headers", async () => {
  const mail = await receiveMessage({ firstName: 'Priya\r\nX-Extra: 1' });

  expect(mail.headerLines).not.toHaveProperty('x-extra');
});

test.each(['subject', 'html', 'text'])('keeps a non-ASCII name intact in its %s', async (part) => {
  const mail = await receiveMessage({ firstName: 'Tomás 木村 🎉' });

  expect(mail[part]).toContain('Tomás 木村 🎉');
});

test('keeps body lines that look like a MIME boundary or the end of the message', async () => {
  const body = 'First\n--=_campaign--\n.\nLast';

  const mail = await receiveMessage({}, { body });

  expect(mail.text).toContain(body);
});

test.each(['date', 'from', 'to', 'message-id', 'mime-version'])('has a %s header', async (name) => {
  expect((await receiveMessage()).headerLines).toHaveProperty(name);
});

test('leaves a mailto link untracked', async () => {
  const mail = await receiveMessage({}, { body: '[Write](mailto:sales@shop.example)' });

  expect(mail.html).toContain('href="mailto:sales@shop.example"');
});

test("previews unsaved content with the member's name", async () => {
  const preview = await readData(admin.http.post('/campaign-previews').send(CONTENT));

  expect(preview.subject).toBe('Hi Ada');
  expect(preview.html).toContain('<strong>Hello</strong> Ada Admin');
});

test('sends a test to the sender only', async () => {
  const [lead] = await createAudience(admin, 1);

  await readData(admin.http.post('/campaign-tests').send(CONTENT));

  expect(mailRecorder.listMails(admin.user.email)).toMatchObject([
    { subject: '[Test] Hi Ada', recipients: [admin.user.email] },
  ]);
  expect(mailRecorder.listMails(lead.email)).toEqual([]);
});

test('reports a test that the relay refuses', async () => {
  mailRecorder.refuseRecipient(admin.user.email, 451, 'Try again later');

  const response = await admin.http.post('/campaign-tests').send(CONTENT);

  expect(response.body.error.code).toBe('MAIL_RELAY_FAILED');
});

test('greets a lead whose name is its email address with the fallback', async () => {
  const email = generateEmail();
  await createLeadFixture(admin, { lastName: email, email });

  await sendCampaignFixture(admin, { subject: 'Hi {{name|there}}' });

  expect(mailRecorder.listMails(email)[0].subject).toBe('Hi there');
});
