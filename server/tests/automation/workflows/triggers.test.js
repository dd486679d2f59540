import { beforeEach, expect, test } from 'vitest';
import { Survey } from '../../../src/models/Survey.js';
import { createLead } from '../../../src/services/sales/leads/leads.js';
import { runInTransaction } from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { buildCreateItem, createHttpClient, readData } from '../../helpers/apiClient.js';
import { receiveMail } from '../../helpers/mailFixtures.js';
import { createLeadFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';
import { createWorkflowFixture, waitForRuns } from '../../helpers/workflowFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function createStageMoveWorkflow(enteredStage, nextStage) {
  return createWorkflowFixture(admin, {
    trigger: 'stage_changed',
    conditions: [{ field: 'stageId', operator: 'equals', value: enteredStage.id }],
    actions: [{ type: 'set_field', field: 'stageId', value: nextStage.id }],
  });
}

test('runs on lead_created for a lead that matches every condition', async () => {
  await createWorkflowFixture(admin, {
    conditions: [
      { field: 'company', operator: 'present' },
      { field: 'source', operator: 'equals', value: 'social' },
    ],
  });

  await createLeadFixture(admin, { company: 'Andes Freight' });
  const lead = await createLeadFixture(admin, { company: 'Andes Freight', source: 'social' });

  expect(await waitForRuns(admin)).toMatchObject([{ parentId: lead.id, status: 'succeeded' }]);
});

test('runs on stage_changed once for each move', async () => {
  const [, demoStage, proposalStage] = await admin.getData('/stages');
  await createWorkflowFixture(admin, { trigger: 'stage_changed' });
  let opportunity = await createOpportunityFixture(admin);

  for (const { id: stageId } of [demoStage, proposalStage]) {
    opportunity = await admin.updateRecord('opportunities', opportunity, { stageId });
  }

  expect(await waitForRuns(admin)).toMatchObject([
    { status: 'succeeded' },
    { status: 'succeeded' },
  ]);
  expect((await admin.getData(`/opportunities/${opportunity.id}`)).tags).toEqual(['automated']);
});

test.each([
  ['ticket_created', 'new', ['automated']],
  ['ticket_resolved', 'open', []],
  ['ticket_resolved', 'resolved', ['automated']],
])('with trigger %s, a %s ticket gets tags %j', async (trigger, status, expectedTags) => {
  await createWorkflowFixture(admin, { trigger });

  const ticket = await createTicketFixture(admin, { status });
  await waitForRuns(admin);

  expect((await admin.getData(`/tickets/${ticket.id}`)).tags).toEqual(expectedTags);
});

test.each([
  ['deal_won', { status: 'won' }, 1],
  ['deal_won', { status: 'lost', lostReason: 'Price' }, 0],
  ['deal_lost', { status: 'lost', lostReason: 'Price' }, 1],
])('with trigger %s, the change %j starts %i runs', async (trigger, changes, expectedCount) => {
  const [{ pipelineId }] = await admin.getData('/stages');
  const conditions = [{ field: 'pipelineId', operator: 'equals', value: pipelineId }];
  await createWorkflowFixture(admin, { trigger, conditions });

  await admin.updateRecord('opportunities', await createOpportunityFixture(admin), changes);

  expect(await waitForRuns(admin)).toHaveLength(expectedCount);
});

test('runs on lead_status_changed for the status that the lead entered', async () => {
  const conditions = [{ field: 'status', operator: 'equals', value: 'contacted' }];
  await createWorkflowFixture(admin, { trigger: 'lead_status_changed', conditions });
  let lead = await createLeadFixture(admin);

  for (const status of ['contacted', 'qualified']) {
    lead = await admin.updateRecord('leads', lead, { status });
  }

  expect(await waitForRuns(admin)).toHaveLength(1);
});

test('runs on form_submitted when a known lead answers the chosen form', async () => {
  const createForm = (name) => admin.createRecord('capture-sources', { kind: 'web_form', name });
  const forms = [await createForm('Contact'), await createForm('Demo')];
  const conditions = [{ field: 'formId', operator: 'equals', value: forms[1].id }];
  await createWorkflowFixture(admin, { trigger: 'form_submitted', conditions });
  const { id, email } = await createLeadFixture(admin, { email: generateEmail() });

  for (const { pathname, search } of forms.map(({ url }) => new URL(url))) {
    await createHttpClient()
      .post(pathname + search)
      .send({ email });
  }

  expect(await waitForRuns(admin)).toMatchObject([{ parentId: id }]);
});

test('does not run on form_submitted for a lead from an email', async () => {
  await createWorkflowFixture(admin, { trigger: 'form_submitted' });

  await receiveMail(admin, { from: generateEmail(), to: admin.workspace.captureAddress });

  expect(await admin.getData('/leads')).toHaveLength(1);
  expect(await waitForRuns(admin)).toEqual([]);
});

test.each([
  [2, 1],
  [3, 0],
])('a survey rated %i starts %i runs for ratings up to 2', async (rating, expectedCount) => {
  const conditions = [{ field: 'rating', operator: 'at_most', value: 2 }];
  await createWorkflowFixture(admin, { trigger: 'survey_answered', conditions });
  const ticket = await createTicketFixture(admin, { email: generateEmail(), status: 'resolved' });
  const { id } = await readData(admin.http.post(`/tickets/${ticket.id}/survey`));
  const { token } = await Survey.findOne({ where: { id } });

  await createHttpClient().post(`/public/surveys/${token}`).type('form').send({ rating });

  expect(await waitForRuns(admin)).toHaveLength(expectedCount);
});

test('runs two workflows that undo each other once each, and records the stop reason', async () => {
  const [, firstStage, secondStage] = await admin.getData('/stages');
  const forwardWorkflow = await createStageMoveWorkflow(firstStage, secondStage);
  const backwardWorkflow = await createStageMoveWorkflow(secondStage, firstStage);
  const opportunity = await createOpportunityFixture(admin);

  await admin.updateRecord('opportunities', opportunity, { stageId: firstStage.id });

  expect(await waitForRuns(admin)).toMatchObject([
    { workflowId: forwardWorkflow.id, status: 'succeeded' },
    { workflowId: backwardWorkflow.id, status: 'succeeded' },
    { workflowId: forwardWorkflow.id, status: 'stopped', stopReason: 'already_ran' },
  ]);
  expect((await admin.getData(`/opportunities/${opportunity.id}`)).stageId).toBe(firstStage.id);
});

test('does not run again for a replayed outbox item', async () => {
  await createWorkflowFixture(admin);
  const item = buildCreateItem('leads', { lastName: 'Raman' });
  await admin.submitItem(item);

  await admin.submitItem(item);

  expect(await waitForRuns(admin)).toHaveLength(1);
});

test('does not run a disabled workflow', async () => {
  await createWorkflowFixture(admin, { enabled: false });

  await createLeadFixture(admin);

  expect(await waitForRuns(admin)).toEqual([]);
});

test('does not run in a context with skipsWorkflows', async () => {
  await createWorkflowFixture(admin);
  const systemContext = await findSystemContext(admin.workspace.id, 'import');

  await runInTransaction({ ...systemContext, skipsWorkflows: true }, (context) =>
    createLead(context, { lastName: 'Raman' }),
  );

  expect(await waitForRuns(admin)).toEqual([]);
});
