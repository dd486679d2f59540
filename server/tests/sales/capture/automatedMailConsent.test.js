import { beforeEach, describe, expect, test } from 'vitest';
import { RUN_HISTORY_SIZE } from '../../../src/services/automation/workflows/runHistory.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { waitForMailJobs } from '../../helpers/mailFixtures.js';
import { submitLeadMerge } from '../../helpers/mergeFixtures.js';
import {
  buildEmailStep,
  createAddressedLead,
  createSequenceFixture,
  getEnrollment,
  listSubjects,
  runDueSteps,
  runStepsAfterWait,
  submitEnrollment,
  TASK_STEP,
} from '../../helpers/sequenceFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';
import {
  createEmailAction,
  createWorkflowFixture,
  waitForRuns,
} from '../../helpers/workflowFixtures.js';

const WELCOME_SUBJECT = 'Welcome, there';

let admin;
let form;

beforeEach(async () => {
  admin = await createAdminClient();
  const values = { name: 'Newsletter', consentText: 'Send me news', confirmsConsent: true };
  form = await admin.createRecord('capture-sources', values);
});

/** Returns the lead once its workflows have run. */
async function postForm({ email = generateEmail(), ...fields } = {}) {
  await createHttpClient()
    .post(`/public/forms/${form.slug}`)
    .send({ email, ...fields });
  await waitForRuns(admin);
  return (await admin.getData('/leads')).find((lead) => lead.email === email);
}

async function confirmConsent({ email }) {
  await waitForMailJobs(admin);
  const [{ text }] = mailRecorder.listMails(email);
  await createHttpClient().post(/\/public\/confirmations\/\S+/.exec(text)[0]);
}

/** Leaves out the requests to confirm. */
async function listAutomatedSubjects(lead) {
  await waitForRuns(admin);
  await waitForMailJobs(admin);
  return listSubjects(lead).filter((subject) => !subject.startsWith('Confirm'));
}

describe("a workflow's email", () => {
  async function createEmailWorkflow(trigger) {
    return createWorkflowFixture(admin, { trigger, actions: [await createEmailAction(admin)] });
  }

  test('answers a post whose box is unticked', async () => {
    await createEmailWorkflow('form_submitted');

    expect(await listAutomatedSubjects(await postForm())).toEqual([WELCOME_SUBJECT]);
  });

  test('is held while the consent is pending', async () => {
    await createEmailWorkflow('lead_created');

    expect(await listAutomatedSubjects(await postForm({ consent: true }))).toEqual([]);
  });

  test('goes out once when a visitor who posted twice confirms', async () => {
    await createEmailWorkflow('form_submitted');
    const lead = await postForm({ consent: true });
    await postForm({ email: lead.email, consent: true, message: 'Again' });

    await confirmConsent(lead);

    expect(await listAutomatedSubjects(lead)).toEqual([WELCOME_SUBJECT]);
  });

  test('stays held when its run falls out of the history', async () => {
    await createEmailWorkflow('lead_created');
    const lead = await postForm({ consent: true });
    await queryWorkspace(
      admin,
      `INSERT INTO workflow_runs
         (workspace_id, id, workflow_id, parent_type, parent_id, origin_event_id, status, steps)
       SELECT workspace_id, gen_random_uuid(), workflow_id, parent_type, gen_random_uuid(),
         gen_random_uuid(), status, '[]'
       FROM workflow_runs, generate_series(1, ${RUN_HISTORY_SIZE}) WHERE workspace_id = $workspaceId`,
    );
    await createAddressedLead(admin);
    await expect.poll(() => waitForRuns(admin)).toHaveLength(RUN_HISTORY_SIZE + 1);

    await confirmConsent(lead);

    expect(await listAutomatedSubjects(lead)).toEqual([WELCOME_SUBJECT]);
  });

  test.each([true, false])(
    'is skipped on a later event after consent=%s without a grant',
    async (consent) => {
      await createEmailWorkflow('lead_status_changed');

      await admin.updateRecord('leads', await postForm({ consent }), { status: 'contacted' });

      expect(await waitForRuns(admin)).toMatchObject([{ steps: [{ skipReason: 'no_consent' }] }]);
    },
  );
});

describe('a sequence', () => {
  let sequence;

  beforeEach(async () => {
    sequence = await createSequenceFixture(admin, { steps: [buildEmailStep('First')] });
  });

  async function enrollLead(lead, values) {
    await submitEnrollment(admin, sequence, lead, values);
    await runDueSteps(admin, sequence);
    return lead;
  }

  test('refuses a lead who left the box unticked', async () => {
    const { error } = await submitEnrollment(admin, sequence, await postForm());

    expect(error.code).toBe('CONSENT_DECLINED');
  });

  test('is skipped by a workflow for that lead', async () => {
    await createWorkflowFixture(admin, { actions: [{ type: 'enroll', sequenceId: sequence.id }] });

    await postForm();

    expect(await waitForRuns(admin)).toMatchObject([{ steps: [{ skipReason: 'no_consent' }] }]);
  });

  test('without emails takes that lead', async () => {
    const taskSequence = await createSequenceFixture(admin, { steps: [TASK_STEP] });

    const { status } = await submitEnrollment(admin, taskSequence, await postForm());

    expect(status).toBe('applied');
  });

  test.each([true, false])(
    'emails a lead after consent=%s with overridesConsent',
    async (consent) => {
      const lead = await enrollLead(await postForm({ consent }), { overridesConsent: true });

      expect(await listAutomatedSubjects(lead)).toEqual(['First']);
    },
  );

  test('refuses a suppressed lead despite overridesConsent', async () => {
    const lead = await postForm();
    await admin.createRecord('suppressions', { email: lead.email });

    const { error } = await submitEnrollment(admin, sequence, lead, { overridesConsent: true });

    expect(error.code).toBe('RECIPIENT_SUPPRESSED');
  });

  describe('of a lead whose consent is pending', () => {
    let lead;

    beforeEach(async () => {
      lead = await enrollLead(await postForm({ consent: true }));
    });

    test('holds its email', async () => {
      expect(await getEnrollment(admin, lead)).toMatchObject({
        awaitsConfirmation: true,
        stepResults: [],
      });
    });

    test('continues when the lead confirms', async () => {
      await confirmConsent(lead);
      await runDueSteps(admin, sequence);

      expect(await listAutomatedSubjects(lead)).toEqual(['First']);
    });

    test('continues after a merge into a lead who has confirmed', async () => {
      const survivor = await postForm({ consent: true });
      await confirmConsent(survivor);

      await submitLeadMerge(admin, survivor, lead);
      await runDueSteps(admin, sequence);

      expect(await getEnrollment(admin, survivor)).toHaveProperty('status', 'completed');
    });

    test('stops when the confirmation link has expired', async () => {
      await runStepsAfterWait(admin, sequence);

      expect(await getEnrollment(admin, lead)).toHaveProperty('stopReason', 'no_consent');
    });
  });
});
