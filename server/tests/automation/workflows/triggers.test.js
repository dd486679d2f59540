import { beforeEach, expect, test } from 'vitest';
import { createLead } from '../../../src/services/sales/leads/leads.js';
import { runInTransaction } from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { buildCreateItem } from '../../helpers/apiClient.js';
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
