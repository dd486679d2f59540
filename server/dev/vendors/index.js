import { once } from 'node:events';
import { escapeRegExp, mapValues } from 'es-toolkit';
import express from 'express';
import { DEMO_ACCOUNT_ID } from './accounts.js';
import { fillDemoAccount } from './demoAccounts.js';
import { createHomeRouter } from './homeRouter.js';
import { hubspotMock } from './hubspotMock.js';
import { linkedinMock } from './linkedinMock.js';
import { metaMock } from './metaMock.js';
import { APP_CREDENTIALS, createOAuthRouter } from './oauthServer.js';
import { pipedriveMock } from './pipedriveMock.js';
import { salesforceMock } from './salesforceMock.js';

const LOOPBACK_HOST = '127.0.0.1';

const MOCKS = {
  salesforce: salesforceMock,
  hubspot: hubspotMock,
  pipedrive: pipedriveMock,
  meta: metaMock,
  linkedin: linkedinMock,
};

function buildVendorSettings(provider, origin) {
  return {
    ...APP_CREDENTIALS,
    authorizeUrl: `${origin}/oauth/${provider}/authorize`,
    tokenUrl: `${origin}/oauth/${provider}/token`,
    apiUrl: origin + MOCKS[provider].apiPath,
    apiOriginPattern: new RegExp(`^${escapeRegExp(origin)}$`),
    verifyToken: 'mock-verify-token',
    apiVersion: '202611',
  };
}

function mountMock(app, provider, { origin, serverUrl }) {
  const mock = MOCKS[provider];
  const accounts = new Map();
  app.use(`/oauth/${provider}`, createOAuthRouter(mock, accounts, origin));
  app.use(mock.apiPath, mock.createApiRouter(accounts, serverUrl));

  function createAccount(values) {
    const account = Object.assign(mock.createAccount(), values);
    accounts.set(account.id, account);
    return account;
  }

  /** Posts a social network's event for `lead` to the server, and returns the response. */
  function deliverLead(lead, secret = APP_CREDENTIALS.clientSecret) {
    const { body, headers } = mock.buildWebhookRequest(lead, secret);
    return fetch(`${serverUrl}/webhooks/${provider}`, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body,
    });
  }

  const demoAccount = createAccount({ id: DEMO_ACCOUNT_ID });
  fillDemoAccount(provider, demoAccount);
  return { name: mock.name, demoAccount, createAccount, deliverLead };
}

/**
 * Starts every vendor's mock on one loopback port. Port 0 takes a free one.
 * @returns `vendors`, the server's dependency, and `mocks`, the controls, both by provider.
 */
export async function startVendorMocks({ port, serverPort }) {
  const app = express().use(express.json({ limit: '2mb' }), express.urlencoded());
  const server = app.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');

  const origin = `http://${LOOPBACK_HOST}:${server.address().port}`;
  const serverUrl = `http://${LOOPBACK_HOST}:${serverPort}`;
  const mocks = mapValues(MOCKS, (_mock, provider) =>
    mountMock(app, provider, { origin, serverUrl }),
  );
  app.use(createHomeRouter(mocks));

  const vendors = mapValues(MOCKS, (_mock, provider) => buildVendorSettings(provider, origin));
  return { origin, vendors, mocks };
}
