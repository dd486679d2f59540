import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createAdminClient, generateEmail } from './accountFixtures.js';
import { buildCreateItem, readData } from './apiClient.js';
import { baseUrl, mailRecorder } from './testServer.js';

export const POSTAL_ADDRESS = '18 Wharf Street, Portland';

/** Returns the admin of a new workspace that may send campaigns. */
export async function createSenderClient(workspaceValues) {
  const admin = await createAdminClient(workspaceValues);
  await readData(
    admin.http.patch(`/workspaces/${admin.workspace.id}`).send({ postalAddress: POSTAL_ADDRESS }),
  );
  return admin;
}

export async function createAudience(client, leadCount, values = {}) {
  const items = Array.from({ length: leadCount }, () =>
    buildCreateItem('leads', {
      firstName: 'Priya',
      lastName: 'Raman',
      email: generateEmail(),
      ...values,
    }),
  );
  return (await client.submitItems(items)).map((result) => result.record);
}

export function createCampaignFixture(client, values = {}) {
  return client.createRecord('campaigns', {
    name: 'Winter update',
    subject: 'News for {{firstName}}',
    body: 'Hello {{firstName|there}}, see [the catalog](https://shop.example/catalog?a=1&b=2).',
    ...values,
  });
}

export function requestSend(client, campaign, body) {
  return client.http.post(`/campaigns/${campaign.id}/send`).send(body);
}

export function getCampaign(client, campaign) {
  return client.getData(`/campaigns/${campaign.id}`);
}

export async function waitForCampaignState(client, campaign, state) {
  await expect.poll(() => getCampaign(client, campaign)).toMatchObject({ state });
  return getCampaign(client, campaign);
}

/** Creates a campaign, sends it and returns it in `finalState`. */
export async function sendCampaignFixture(client, values, finalState = 'sent') {
  const campaign = await createCampaignFixture(client, values);
  await readData(requestSend(client, campaign));
  return waitForCampaignState(client, campaign, finalState);
}

/** Returns the paths of the server's links in the last message to `email`. */
export function getMessageLinks(email) {
  const { html } = mailRecorder.listMails(email).at(-1);
  const paths = [...html.matchAll(/(?:href|src)="([^"]+)"/g)]
    .filter(([, url]) => url.startsWith(baseUrl))
    .map(([, url]) => url.slice(baseUrl.length));
  const findPath = (segment) => paths.find((path) => path.startsWith(`/public/${segment}/`));

  return {
    paths,
    openPath: findPath('opens'),
    clickPath: findPath('clicks'),
    unsubscribePath: findPath('unsubscribe'),
  };
}

export function createLandingPageFixture(client, values = {}) {
  return client.createRecord('landing-pages', {
    title: 'Spring offer',
    slug: randomUUID(),
    content: 'Save **15%**.',
    ...values,
  });
}

export async function publishPageFixture(client, values) {
  const page = await createLandingPageFixture(client, values);
  return readData(client.http.post(`/landing-pages/${page.id}/publish`));
}
