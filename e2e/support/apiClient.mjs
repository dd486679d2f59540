import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

const testLogins = JSON.parse(
  readFileSync(new URL('../../server/dev/seed/testLogins.json', import.meta.url), 'utf8'),
);

export const TEST_PASSWORD = testLogins.password;

/** Returns the response's `data`; throws for a failure. */
async function requestData(method, path, body, accessToken) {
  const response = await fetch(process.env.VITE_API_URL + path, {
    method,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return (await response.json()).data;
}

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function listMails(recipientAddress) {
  const query = new URLSearchParams({ to: recipientAddress });
  const response = await fetch(`${process.env.E2E_DEV_TOOLS_URL}/mail/messages?${query}`);
  return response.json();
}

/** Waits for a mail with that subject and returns the six-digit code in the latest one. */
export async function waitForMailedCode(recipientAddress, subject = 'Confirm your email address') {
  const findMail = async () =>
    (await listMails(recipientAddress)).findLast((mail) => mail.subject === subject);
  await expect.poll(findMail).toBeDefined();
  return /\d{6}/.exec((await findMail()).text)[0];
}

export function logInUser(email) {
  return requestData('POST', '/auth/login', { email, password: TEST_PASSWORD });
}

/** Returns an API client for a user, with the fields of `GET /me`, for set-up and checks. */
async function createClient(email) {
  const { accessToken } = await logInUser(email);
  const sendRequest = (method, path, body) => requestData(method, path, body, accessToken);
  const profile = await sendRequest('GET', '/me');

  async function submitItem(entity, op, payload) {
    const sentAt = new Date().toISOString();
    const items = [{ id: randomUUID(), entity, op, payload, createdAt: sentAt }];
    const [result] = await sendRequest('POST', '/outbox', {
      workspaceId: profile.workspace.id,
      sentAt,
      items,
    });
    if (result.status === 'rejected') {
      throw new Error(`Outbox item was rejected: ${JSON.stringify(result.error)}`);
    }
    return result.record;
  }

  return {
    ...profile,
    sendRequest,
    submitItem,
    getData: (path, query = {}) => sendRequest('GET', `${path}?${new URLSearchParams(query)}`),
    createRecord: (entity, values) => submitItem(entity, 'create', { id: randomUUID(), ...values }),
    updateRecord: (entity, { id }, changes) => submitItem(entity, 'update', { id, ...changes }),
  };
}

async function registerVerifiedUser(displayName) {
  const email = generateEmail();
  const { accessToken } = await requestData('POST', '/auth/register', {
    email,
    password: TEST_PASSWORD,
    displayName,
  });
  await requestData(
    'POST',
    '/auth/verify-email',
    { code: await waitForMailedCode(email) },
    accessToken,
  );
  return { email, accessToken };
}

/** Creates an empty workspace and returns the client of its admin. */
export async function createAdminClient(workspaceValues = {}) {
  const { email, accessToken } = await registerVerifiedUser('Ada Lovell');
  await requestData(
    'POST',
    '/workspaces',
    { name: 'Acme Supply', currency: 'USD', ...workspaceValues },
    accessToken,
  );
  return createClient(email);
}

export async function addMemberClient(admin, role, displayName) {
  const { email, accessToken } = await registerVerifiedUser(displayName);
  const invitation = await admin.sendRequest('POST', '/invitations', { email, role });
  await requestData('POST', `/invitations/${invitation.id}/accept`, undefined, accessToken);
  return createClient(email);
}

/** Tests share the demo workspace, so use it only to read. */
export function createDemoClient(role) {
  return createClient(testLogins.users.find((user) => user.role === role).email);
}
