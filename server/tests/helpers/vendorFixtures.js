import { subDays } from 'date-fns/subDays';
import { expect } from 'vitest';
import { enqueueJob, getQueue, waitForPendingEnqueues } from '../../src/queues/jobQueue.js';
import { INTEGRATION_SYNC_QUEUE_NAME } from '../../src/services/dataTransfer/integrations/integrations.js';
import { createAdminClient, generateEmail } from './accountFixtures.js';
import { createHttpClient, readData } from './apiClient.js';
import { vendorMocks } from './testServer.js';

export const SALES_PROVIDERS = ['salesforce', 'hubspot', 'pipedrive'];
export const SOCIAL_PROVIDERS = ['meta', 'linkedin'];

/** Returns the callback path after the consent page. Without `account`, the user declines. */
export async function answerConsent(pendingAuthorization, account) {
  const { authorizationUrl } = await readData(pendingAuthorization);
  const consentUrl = new URL(authorizationUrl.replace('/authorize?', '/consent?'));
  consentUrl.searchParams.set('accountId', account?.id ?? '');

  const response = await fetch(consentUrl, { redirect: 'manual' });
  const { pathname, search } = new URL(response.headers.get('location'));
  return pathname + search;
}

/** Does now what the workers' periodic sweep does. */
export async function enqueuePendingRows({ name, findPendingRows }) {
  await Promise.all((await findPendingRows()).map((row) => enqueueJob(name, row)));
}

export async function waitForJobEnd(queueName, jobId) {
  await waitForPendingEnqueues();
  await expect.poll(() => getQueue(queueName).getJob(jobId)).toBeFalsy();
}

/** Returns a workspace, an empty vendor account, and the actions of an admin who links them. */
export async function createSalesScenario(provider, accountValues) {
  const admin = await createAdminClient();
  const account = vendorMocks[provider].createAccount(accountValues);
  const yesterday = subDays(new Date(), 1);
  const addRecord = (collectionName, values) =>
    account.addRecord(collectionName, { createdAt: yesterday, modifiedAt: yesterday, ...values });
  const buildPerson = (values) => ({
    firstName: 'Priya',
    lastName: 'Raman',
    email: generateEmail(),
    company: 'Northfield Labs',
    ...values,
  });

  async function getIntegration() {
    const integrations = await admin.getData('/integrations');
    return integrations.find((integration) => integration.provider === provider);
  }

  async function waitForSync(pollOptions) {
    await expect.poll(getIntegration, pollOptions).toMatchObject({ syncState: 'idle' });
    const integration = await getIntegration();
    await waitForJobEnd(INTEGRATION_SYNC_QUEUE_NAME, integration.id);
    return integration;
  }

  async function buildPath(suffix = '') {
    return `/integrations/${(await getIntegration()).id}${suffix}`;
  }

  function requestAuthorization(options) {
    return admin.http.post('/integration-authorizations').send({ provider, ...options });
  }

  async function authorizeAccount(options, chosenAccount = account) {
    await createHttpClient().get(await answerConsent(requestAuthorization(options), chosenAccount));
  }

  async function connectAccount(options, chosenAccount) {
    await authorizeAccount(options, chosenAccount);
    return waitForSync();
  }

  async function runSync() {
    await readData(admin.http.post(await buildPath('/sync')));
    return waitForSync();
  }

  async function updateSettings(settings) {
    await readData(admin.http.patch(await buildPath()).send(settings));
    return waitForSync();
  }

  return {
    admin,
    account,
    buildPath,
    getIntegration,
    waitForSync,
    requestAuthorization,
    authorizeAccount,
    connectAccount,
    runSync,
    updateSettings,
    connectWithWriteBack: () => connectAccount().then(() => updateSettings({ writeBack: true })),
    listSkippedRecords: async () => admin.getData(await buildPath('/skipped-records')),
    addLead: (values) => addRecord('leads', buildPerson(values)),
    addContact: (values) => addRecord('contacts', buildPerson(values)),
    addOpportunity: (values) =>
      addRecord('opportunities', {
        title: 'Fit-out',
        amount: 1200.5,
        closeDate: '2099-03-31',
        ...values,
      }),
  };
}

/** Returns a workspace, a network account with one page, and the actions that link them. */
export async function createSocialScenario(provider) {
  const admin = await createAdminClient();
  const { createAccount, deliverLead } = vendorMocks[provider];
  const account = createAccount();
  const page = account.addPage('Acme Tools');

  async function getConnection() {
    const [connection] = await admin.getData('/social-connections');
    return connection;
  }

  async function authorizeAccount(options, chosenAccount = account) {
    const authorization = admin.http.post('/social-authorizations').send({ provider, ...options });
    await createHttpClient().get(await answerConsent(authorization, chosenAccount));
    return getConnection();
  }

  async function connectPage(chosenAccount) {
    const { id, availablePages } = await authorizeAccount({}, chosenAccount);
    return readData(
      admin.http.post(`/social-connections/${id}/page`).send({ pageId: availablePages[0].id }),
    );
  }

  const addLead = (values) =>
    account.addLead(page, {
      firstName: 'Priya',
      lastName: 'Raman',
      email: generateEmail(),
      ...values,
    });
  return { admin, account, getConnection, authorizeAccount, connectPage, addLead, deliverLead };
}
