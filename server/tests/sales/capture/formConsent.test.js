import { beforeEach, describe, expect, test } from 'vitest';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import { waitForMailJobs } from '../../helpers/mailFixtures.js';
import { publishPageFixture } from '../../helpers/marketingFixtures.js';
import { submitLeadMerge } from '../../helpers/mergeFixtures.js';
import { buildConversionItem, createLeadFixture } from '../../helpers/salesFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';

const WORDING = 'Send me <news> & offers';
const PRIVACY_URL = 'https://acme.example/privacy';
const CONSENT_VALUES = { consentText: WORDING, privacyUrl: PRIVACY_URL };

let admin;
let visitor;
let email;

beforeEach(async () => {
  admin = await createAdminClient();
  visitor = createHttpClient();
  email = generateEmail();
});

function postForm({ slug }, fields) {
  return visitor
    .post(`/public/forms/${slug}`)
    .type('form')
    .send({ email, ...fields });
}

async function getLead() {
  const [lead] = await admin.getData('/leads');
  return lead;
}

function countAudience() {
  return readData(admin.http.post('/campaign-audience').send({ segment: {} }));
}

describe('a page with a consent box', () => {
  let page;

  beforeEach(async () => {
    page = await publishPageFixture(admin, CONSENT_VALUES);
  });

  const getPageHtml = async () => (await visitor.get(new URL(page.url).pathname)).text;

  test('shows the unticked box and the privacy link', async () => {
    const html = await getPageHtml();

    expect(html).toMatch(/name="consent" value="[^"]+">\s*<span>Send me &lt;news&gt; &amp; offers/);
    expect(html).toContain(`href="${PRIVACY_URL}"`);
  });

  test('records the wording that the visitor saw, and the time', async () => {
    const [, consent] = /name="consent" value="([^"]+)"/.exec(await getPageHtml());
    await admin.updateRecord('landing-pages', page, { consentText: 'Share my address' });

    await postForm(page, { consent });

    const lead = await getLead();
    expect(lead.consent).toEqual({
      status: 'granted',
      wording: WORDING,
      privacyUrl: PRIVACY_URL,
      sourceName: page.title,
      answeredAt: lead.createdAt,
      confirmedAt: null,
    });
  });

  test('leaves a lead who did not tick it out of campaigns', async () => {
    await postForm(page);

    expect(await countAudience()).toMatchObject({ recipientCount: 0, missingConsentCount: 1 });
  });

  test('keeps a known lead who did not tick it in campaigns', async () => {
    await createLeadFixture(admin, { email });

    await postForm(page);

    expect(await countAudience()).toHaveProperty('recipientCount', 1);
  });

  test('keeps a grant after a later post without a tick', async () => {
    await postForm(page, { consent: 'on' });

    await postForm(page);

    expect(await getLead()).toHaveProperty('consent.status', 'granted');
  });

  test('gives the consent to the contact of a converted lead', async () => {
    await postForm(page, { consent: 'on' });
    const contactedLead = await admin.updateRecord('leads', await getLead(), {
      status: 'contacted',
    });
    const lead = await admin.updateRecord('leads', contactedLead, { status: 'qualified' });

    await admin.submitItem(buildConversionItem(lead));

    expect(await admin.getData('/contacts')).toMatchObject([{ consent: { wording: WORDING } }]);
  });

  test('gives the consent to the survivor of a merge', async () => {
    await postForm(page, { consent: 'on' });
    const duplicate = await getLead();

    const { record } = await submitLeadMerge(admin, await createLeadFixture(admin), duplicate);

    expect(record.consent).toEqual(duplicate.consent);
  });
});

describe('a web form that confirms consent', () => {
  let form;

  beforeEach(async () => {
    form = await admin.createRecord('capture-sources', {
      name: 'Newsletter',
      ...CONSENT_VALUES,
      confirmsConsent: true,
    });
  });

  async function listMailsAfterPost(fields) {
    await postForm(form, fields);
    await waitForMailJobs(admin);
    return mailRecorder.listMails(email);
  }

  async function requestConfirmationPath() {
    const [{ text }] = await listMailsAfterPost({ consent: 'yes' });
    return /\/public\/confirmations\/\S+/.exec(text)[0];
  }

  test('asks the visitor to check their inbox', async () => {
    const response = await postForm(form, { consent: 'yes' }).accept('html');

    expect(response.text).toContain('Check your inbox');
  });

  test('mails nothing that the visitor typed', async () => {
    const [{ subject, text, html }] = await listMailsAfterPost({
      consent: 'yes',
      name: 'Prize Winner',
    });

    expect(subject + text + html).not.toContain('Prize');
  });

  test('confirms nothing when the link is only opened', async () => {
    await visitor.get(await requestConfirmationPath());

    expect(await getLead()).toHaveProperty('consent.status', 'pending');
    expect(await countAudience()).toHaveProperty('recipientCount', 0);
  });

  test('grants consent once when the button is pressed twice', async () => {
    const path = await requestConfirmationPath();

    await Promise.all([visitor.post(path), visitor.post(path)]);

    const activities = await admin.getData('/activities');
    expect((await getLead()).consent).toMatchObject({
      status: 'granted',
      confirmedAt: expect.any(String),
    });
    expect(activities.filter(({ event }) => event.type === 'consent_confirmed')).toHaveLength(1);
  });

  test('mails no confirmation without a tick', async () => {
    expect(await listMailsAfterPost()).toEqual([]);
  });

  test('mails no confirmation to a suppressed address', async () => {
    await admin.createRecord('suppressions', { email });

    expect(await listMailsAfterPost({ consent: 'yes' })).toEqual([]);
  });

  test('answers a page for the link of a deleted lead', async () => {
    const path = await requestConfirmationPath();
    await admin.submitDelete('leads', await getLead());

    expect(await visitor.post(path)).toMatchObject({ status: 404, type: 'text/html' });
  });
});
