import { mock } from 'node:test';
import { fileURLToPath } from 'node:url';
import { test as baseTest } from '@playwright/test';
import { runnerImport } from 'vite';
import { logInUser } from './apiClient.mjs';

const PHONE_MODULE_URL = new URL('../../dev/testing/simulatedPhone.js', import.meta.url);

// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
async function providePhoneModule({}, runTests) {
  // The app's imports have no file extensions, which Node cannot resolve.
  const { module } = await runnerImport(fileURLToPath(PHONE_MODULE_URL));
  await runTests(module);
}

/** Adds `startPhone(client)`, which runs the app's sync engine as that user, without a browser. */
export const test = baseTest.extend({
  phoneModule: [providePhoneModule, { scope: 'worker' }],

  async startPhone({ phoneModule }, runTest) {
    const phones = [];

    await runTest(async ({ user }) => {
      const tokens = await logInUser(user.email);
      const phone = await phoneModule.startSimulatedPhone(process.env.VITE_API_URL, tokens);
      phones.push(phone);
      return phone;
    });

    phones.forEach((phone) => phone.stopPhone());
  },
});

/** Runs `runAction` with the phones' clock, but not the server's, moved by `offsetMs`. */
export async function runWithClockOffset(offsetMs, runAction) {
  mock.timers.enable({ apis: ['Date'], now: Date.now() + offsetMs });
  try {
    return await runAction();
  } finally {
    mock.timers.reset();
  }
}

/** Edits the lead as the phone shows it, and waits for the sync attempt that follows. */
export async function editLead(phone, { id }, values) {
  await phone.edits.updateRecord('leads', phone.getRecord('leads', id), values);
  await phone.requestSync();
}

export function reconnectPhone(phone) {
  phone.network.state = 'online';
  return phone.requestSync();
}

/** The first round pushes each phone's edits in the given order, and the second pulls them all. */
export async function reconnectPhones(phones) {
  for (const phone of [...phones, ...phones]) {
    await reconnectPhone(phone);
  }
}

export function listLeadEvents(phone, { id }, eventType) {
  return phone
    .getRecordView('activities')
    .records.filter(({ parentId, event }) => parentId === id && event?.type === eventType);
}
