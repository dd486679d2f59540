import { beforeEach, describe, expect, test } from 'vitest';
import { generateEmail } from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import { waitForMailJobs } from '../../helpers/mailFixtures.js';
import {
  createAudience,
  createSenderClient,
  getMessageLinks,
  publishPageFixture,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';

const BROWSER_ACCEPT = 'text/html,application/xhtml+xml,*/*;q=0.8';
const BRAND_COLOR = '#134E4A';
const PRODUCT_COLOR_PATTERN = /#5b2fd6|#eee9fc|#b39dff/i;

function requestAsBrowser(method, path) {
  return createHttpClient()[method](path).set('accept', BROWSER_ACCEPT);
}

async function loadPage(path) {
  return (await requestAsBrowser('get', path)).text;
}

async function submitForm(path, form) {
  return (await requestAsBrowser('post', path).type('form').send(form)).text;
}

/** Returns the names of the documents that lack the workspace's color or have the product's. */
function listUnbrandedNames(htmlByName) {
  return Object.keys(htmlByName).filter(
    (name) =>
      !htmlByName[name].includes(BRAND_COLOR) || PRODUCT_COLOR_PATTERN.test(htmlByName[name]),
  );
}

describe("the workspace's color", () => {
  let admin;

  beforeEach(async () => {
    admin = await createSenderClient();
    const { http, workspace } = admin;
    await readData(http.patch(`/workspaces/${workspace.id}`).send({ brandColor: BRAND_COLOR }));
  });

  test('is on a campaign and its unsubscribe pages', async () => {
    const [lead] = await createAudience(admin, 1);
    await sendCampaignFixture(admin);
    const { unsubscribePath } = getMessageLinks(lead.email);

    const htmlByName = {
      email: mailRecorder.listMails(lead.email)[0].html,
      question: await loadPage(unsubscribePath),
      result: await submitForm(unsubscribePath),
    };

    expect(listUnbrandedNames(htmlByName)).toEqual([]);
  });

  test('is on a landing page and the pages around it', async () => {
    const { pathname } = new URL((await publishPageFixture(admin)).url);

    const htmlByName = {
      page: await loadPage(pathname),
      thanks: await loadPage(`${pathname}/thanks`),
      missing: await loadPage(`${pathname}-missing`),
    };

    expect(listUnbrandedNames(htmlByName)).toEqual([]);
  });

  test("is on a survey's email and pages", async () => {
    const email = generateEmail();
    const contact = await admin.createRecord('contacts', { name: 'Mei Lund', email });
    const ticket = await admin.createRecord('tickets', { subject: 'Late', contactId: contact.id });
    await admin.updateRecord('tickets', ticket, { status: 'open' });
    await admin.updateRecord('tickets', { ...ticket, status: 'open' }, { status: 'resolved' });
    await readData(admin.http.post(`/tickets/${ticket.id}/survey`));
    await waitForMailJobs(admin);
    const [{ html }] = mailRecorder.listMails(email);
    const [path] = html.match(/\/public\/surveys\/\w+/);

    const htmlByName = {
      email: html,
      question: await loadPage(path),
      result: await submitForm(path, { rating: 5 }),
      answered: await loadPage(path),
    };

    expect(listUnbrandedNames(htmlByName)).toEqual([]);
  });
});

describe('errors', () => {
  test.each([
    ['get', '/', 404],
    ['get', '/www.acme.com', 404],
    ['get', '/leads', 401],
    ['get', '/p/acme', 404],
    ['get', '/p/acme/offer/www.acme.com', 404],
    ['get', '/p/acme/%E0%A4%A', 400],
    ['get', '/public/clicks/', 404],
    ['get', '/public/logos/missing', 404],
    ['get', '/public/forms/contact', 405],
    ['get', '/oauth/unknown/callback', 404],
    ['post', '/p/acme/offer', 405],
  ])('a browser gets a page for %s %s', async (method, path, expectedStatus) => {
    const response = await requestAsBrowser(method, path);

    expect(response).toMatchObject({ status: expectedStatus, type: 'text/html' });
  });

  test('a browser gets a page for a form that is too large', async () => {
    const form = { message: 'a'.repeat(70_000) };

    const response = await requestAsBrowser('post', '/public/forms/contact')
      .type('form')
      .send(form);

    expect(response.text).toContain('That is too long');
  });

  test.each([
    '/public/logos/missing',
    '/public/calendars/ended/meetings.ics',
    '/public/forms/contact',
  ])('a client that accepts any type gets JSON for %s', async (path) => {
    const response = await createHttpClient().get(path).set('accept', '*/*');

    expect(response.body).toHaveProperty('error.code');
  });

  test('an API client whose library asks for HTML gets JSON', async () => {
    const response = await requestAsBrowser('get', '/leads').auth('expired', { type: 'bearer' });

    expect(response).toMatchObject({ status: 401, type: 'application/json' });
  });
});
