import { beforeEach, describe, expect, test } from 'vitest';
import { settings } from '../../../src/config/settings.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { waitForMailJobs } from '../../helpers/mailFixtures.js';
import {
  buildEmailStep,
  createSequenceFixture,
  runDueSteps,
} from '../../helpers/sequenceFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';
import {
  createEmailAction,
  createWorkflowFixture,
  waitForRuns,
} from '../../helpers/workflowFixtures.js';

let admin;
let form;
let postedEmails;

beforeEach(async () => {
  admin = await createAdminClient();
  postedEmails = new Set();
  form = await admin.createRecord('capture-sources', {
    name: 'Newsletter',
    consentText: 'Send me news',
    confirmsConsent: true,
  });
});

function postForm({ email = generateEmail(), ...fields }, visitor = createHttpClient()) {
  postedEmails.add(email);
  return visitor.post(`/public/forms/${form.slug}`).send({ email, ...fields });
}

function setDailyMailLimit(limit) {
  return queryWorkspace(
    admin,
    'UPDATE workspaces SET daily_mail_limit = $limit WHERE id = $workspaceId',
    { limit },
  );
}

async function createWelcomeWorkflow() {
  await createWorkflowFixture(admin, { actions: [await createEmailAction(admin)] });
}

async function listMailSubjects() {
  await waitForRuns(admin);
  await waitForMailJobs(admin);
  return [...postedEmails]
    .flatMap((email) => mailRecorder.listMails(email))
    .map(({ subject }) => subject);
}

test("merges no visitor's link into a workflow's mail", async () => {
  await createWelcomeWorkflow();

  await postForm({ firstName: 'claim your prize at prize.xyz' });

  expect(await listMailSubjects()).toEqual(['Welcome, there']);
});

test('keeps the leads of one client past its limit, mails none of them and notifies once', async () => {
  await createWelcomeWorkflow();
  const visitor = createHttpClient();
  const postCount = settings.formMailsPerClientHour + 2;

  for (let index = 0; index < postCount; index += 1) {
    await postForm({}, visitor);
  }

  expect(await listMailSubjects()).toHaveLength(settings.formMailsPerClientHour);
  expect(await admin.getData('/leads')).toHaveLength(postCount);
  expect(await admin.getData('/notifications')).toMatchObject([{ kind: 'form_mail_limited' }]);
});

test('mails one address three confirmations a day', async () => {
  const email = generateEmail();

  for (const message of ['1', '2', '3', '4']) {
    await postForm({ email, message, consent: true });
  }

  expect(await listMailSubjects()).toHaveLength(3);
});

test("lets forms use a tenth of the workspace's daily limit", async () => {
  await setDailyMailLimit(20);

  for (let index = 0; index < 3; index += 1) {
    await postForm({ consent: true });
  }

  expect(await listMailSubjects()).toHaveLength(2);
});

describe('a sequence that a form starts', () => {
  let sequence;

  beforeEach(async () => {
    await admin.updateRecord('capture-sources', form, { consentText: null });
    sequence = await createSequenceFixture(admin, {
      steps: [buildEmailStep('Hi {{firstName|there}}')],
    });
    await createWorkflowFixture(admin, {
      trigger: 'form_submitted',
      actions: [{ type: 'enroll', sequenceId: sequence.id }],
    });
  });

  test("merges no visitor's link", async () => {
    await postForm({ firstName: 'prize.xyz' });

    await waitForRuns(admin);
    await runDueSteps(admin, sequence);

    expect(await listMailSubjects()).toEqual(['Hi there']);
  });

  test('enrolls nobody past a limit', async () => {
    await setDailyMailLimit(10);

    await postForm({});
    await postForm({});

    await waitForRuns(admin);
    expect(await admin.getData('/sequence-enrollments')).toHaveLength(1);
  });
});
