import { createAdminClient, generateEmail, listMails } from '../support/apiClient.mjs';
import { getButton, pressButton } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { sendInboundMail, waitForMail } from '../support/mail.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

async function captureMail(page, { html }, name) {
  await page.setContent(html);
  await captureScreen(page, `emails/${name}`);
}

async function resolveWithSurvey(admin, ticket) {
  await admin.updateRecord('tickets', ticket, { status: 'open' });
  await admin.updateRecord('tickets', ticket, { status: 'resolved' });
  await admin.sendRequest('POST', `/tickets/${ticket.id}/survey`);
}

test('account emails', async ({ page, request }) => {
  const admin = await createAdminClient();
  const { email } = admin.user;
  await captureMail(page, await waitForMail(email), 'verification-code');

  await request.post(`${process.env.VITE_API_URL}/auth/forgot-password`, { data: { email } });
  await expect.poll(() => listMails(email)).toHaveLength(2);
  await captureMail(page, (await listMails(email)).at(-1), 'password-reset');

  const invitation = { email: generateEmail(), role: 'rep' };
  await admin.sendRequest('POST', '/invitations', invitation);
  await captureMail(page, await waitForMail(invitation.email), 'invitation');
});

test('landing page', async ({ page }) => {
  const admin = await createAdminClient();
  const { id } = await admin.createRecord('landing-pages', {
    title: 'Spring trade offer',
    slug: 'spring',
    content: '# Save 15% this spring\n\nWe send a **tailored quote** within a day.',
    thankYouText: 'Your quote is on its way.',
  });
  const { url } = await admin.sendRequest('POST', `/landing-pages/${id}/publish`);

  await page.goto(url);
  await captureScreen(page, 'public/landing-page');
  await page.getByLabel('Last name').fill('Kimura');
  await page.getByLabel('Email').fill('aiko@example');
  await pressButton(page, 'Send');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'public/landing-page-error');
  await page.getByLabel('Email').fill(generateEmail());
  await pressButton(page, 'Send');
  await expect(page.getByText('Your quote is on its way.')).toBeVisible();
  await captureScreen(page, 'public/landing-page-thanks');

  await admin.updateRecord('capture-sources', { id }, { enabled: false });
  await page.goto(url);
  await expect(getButton(page, 'Send')).toBeHidden();
  await captureScreen(page, 'public/landing-page-closed');

  await page.goto(`${url}-missing`);
  await captureScreen(page, 'public/not-found');
});

test('landing page with custom fields and no content', async ({ page }) => {
  const admin = await createAdminClient();
  const fields = ['email'];
  for (const values of [
    { name: 'Industry', type: 'choice', options: ['Hotels', 'Retail'] },
    { name: 'Visit on', type: 'date' },
  ]) {
    const field = await admin.createRecord('custom-fields', { entity: 'leads', ...values });
    fields.push(`customFields.${field.id}`);
  }
  const { id } = await admin.createRecord('landing-pages', {
    title: 'Open day',
    slug: 'open-day',
    fields: [...fields, 'message'],
  });
  const { url } = await admin.sendRequest('POST', `/landing-pages/${id}/publish`);

  await page.goto(url);
  await captureScreen(page, 'public/landing-page-fields');
});

test('campaign email and unsubscribe page', async ({ page }) => {
  const admin = await createAdminClient();
  await admin.sendRequest('PATCH', `/workspaces/${admin.workspace.id}`, {
    postalAddress: '1 Harbor Way, Portland, ME 04101',
  });
  const email = generateEmail();
  await admin.createRecord('leads', { firstName: 'Elin', lastName: 'Lund', email });
  const { id } = await admin.createRecord('campaigns', {
    name: 'Spring update',
    subject: 'Our spring prices',
    body: '# New this spring\n\nHi {{firstName}},\n\n- **Next-day delivery**\n- Refill drums',
  });
  await admin.sendRequest('POST', `/campaigns/${id}/send`, {});
  const mail = await waitForMail(email);
  await captureMail(page, mail, 'campaign');

  await page.goto(/<(.+)>/.exec(mail.headerLines['list-unsubscribe'])[1]);
  await captureScreen(page, 'public/unsubscribe');
  await pressButton(page, 'Unsubscribe');
  await expect(getButton(page, 'Unsubscribe')).toBeHidden();
  await captureScreen(page, 'public/unsubscribed');
});

test('workflow email', async ({ page }) => {
  const admin = await createAdminClient();
  const email = generateEmail();
  const template = await admin.createRecord('templates', {
    kind: 'workflow',
    subject: 'Welcome',
    body: 'Hi {{firstName}},\n\nThanks for your interest. We will call you **within a day**.',
  });
  await admin.createRecord('workflows', {
    name: 'Welcome new leads',
    trigger: 'lead_created',
    actions: [{ type: 'send_email', templateId: template.id }],
  });

  await admin.createRecord('leads', { firstName: 'Elin', lastName: 'Lund', email });
  await captureMail(page, await waitForMail(email), 'workflow');
});

test('expired survey page', async ({ page, request }) => {
  const admin = await createAdminClient();
  const email = generateEmail();
  const contact = await admin.createRecord('contacts', { name: 'Mei Lund', email });
  const ticket = await admin.createRecord('tickets', {
    subject: 'Late pallet',
    contactId: contact.id,
  });
  await resolveWithSurvey(admin, ticket);
  const [surveyUrl, token] = /http\S+\/surveys\/(\w+)/.exec((await waitForMail(email)).text);
  await request.post(`${process.env.E2E_DEV_TOOLS_URL}/surveys/${token}/expire`);

  await page.goto(surveyUrl);
  await expect(page.getByText('This survey has expired')).toBeVisible();
  await captureScreen(page, 'public/survey-expired');
});

test('support emails and survey page', async ({ page }) => {
  const admin = await createAdminClient();
  const email = generateEmail();
  await admin.createRecord('templates', {
    kind: 'auto_response',
    name: 'Confirmation',
    subject: 'We got your message',
    body: 'Hi {{firstName}},\n\nThanks for writing about “{{ticketSubject}}”. We reply within a day.',
  });
  await sendInboundMail({
    from: { name: 'Mei Lund', address: email },
    to: admin.workspace.supportAddress,
    subject: 'Pallet arrived damaged',
    text: 'Two boxes were crushed.',
  });
  await captureMail(page, await waitForMail(email), 'auto-response');

  const [ticket] = await admin.getData('/tickets');
  await resolveWithSurvey(admin, ticket);
  await expect.poll(() => listMails(email)).toHaveLength(2);
  const surveyMail = (await listMails(email)).at(-1);
  await captureMail(page, surveyMail, 'survey');

  await page.goto(/http\S+rating=5/.exec(surveyMail.text)[0]);
  await captureScreen(page, 'public/survey');
  await pressButton(page, 'Send feedback');
  await expect(getButton(page, 'Send feedback')).toBeHidden();
  await captureScreen(page, 'public/survey-answered');

  await page.goto(`${process.env.VITE_API_URL}/public/surveys/unknown`);
  await captureScreen(page, 'public/survey-invalid');
});
