import { beforeEach, expect, test } from 'vitest';
import { WorkflowEvent } from '../../../src/models/WorkflowEvent.js';
import { executeQueuedRuns } from '../../../src/services/automation/workflows/runExecution.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { createContactFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace, submitOfflineEdits } from '../../helpers/syncFixtures.js';
import {
  createEmailAction,
  createWorkflowFixture,
  listWorkflowJobs,
  waitForRuns,
} from '../../helpers/workflowFixtures.js';

let admin;
let stages;
let opportunity;

beforeEach(async () => {
  admin = await createAdminClient();
  stages = await admin.getData('/stages');
  const contact = await createContactFixture(admin, { email: generateEmail() });
  opportunity = await createOpportunityFixture(admin, { contactId: contact.id });
  const actions = [{ type: 'add_tag', tag: 'moved' }, await createEmailAction(admin)];
  await createWorkflowFixture(admin, { trigger: 'stage_changed', actions });
});

function moveThroughStages(stageIndexes) {
  const changeSets = stageIndexes.map((index) => ({ stageId: stages[index].id }));
  return submitOfflineEdits(admin, 'opportunities', opportunity, changeSets);
}

async function executeRuns() {
  await expect.poll(() => WorkflowEvent.count({ where: { parentId: opportunity.id } })).toBe(0);
  const [job] = await listWorkflowJobs(admin);
  await executeQueuedRuns(job);
}

async function executeRunsAfterUndoPeriod() {
  await executeRuns();
  const [run] = await queryWorkspace(
    admin,
    `UPDATE workflow_runs SET mail_due_at = 'epoch' WHERE workspace_id = $workspaceId
     RETURNING id, workspace_id AS "workspaceId"`,
  );
  await executeQueuedRuns(run);
}

test('holds back only the mail while the move can be undone', async () => {
  await moveThroughStages([1]);

  await executeRuns();

  expect(await admin.getData('/workflow-runs')).toMatchObject([
    { status: 'queued', steps: [{ status: 'succeeded' }, { status: 'pending' }] },
  ]);
});

test.each([
  ['a move', [1], ['succeeded']],
  ['two moves forward', [1, 2], ['succeeded', 'succeeded']],
  ['a move and its Undo', [1, 0], ['undone', 'undone']],
  ['a move that is undone and made again', [1, 0, 1], ['undone', 'undone', 'succeeded']],
])('decides the mail of %s', async (_description, stageIndexes, expectedOutcomes) => {
  await moveThroughStages(stageIndexes);

  await executeRunsAfterUndoPeriod();

  const mailSteps = (await waitForRuns(admin)).map(({ steps }) => steps[1]);
  expect(mailSteps.map((step) => step.skipReason ?? step.status)).toEqual(expectedOutcomes);
});

test('notifies nobody of a win that is undone', async () => {
  await createWorkflowFixture(admin, { trigger: 'deal_won', actions: [{ type: 'notify' }] });
  const changeSets = [{ status: 'won' }, { status: 'open' }];
  await submitOfflineEdits(admin, 'opportunities', opportunity, changeSets);

  await executeRunsAfterUndoPeriod();

  expect(await waitForRuns(admin)).toMatchObject([{ steps: [{ skipReason: 'undone' }] }]);
});
