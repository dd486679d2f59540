import { beforeEach, expect, test } from 'vitest';
import { listEarlierPeriods } from '../../../src/services/insights/reports/trendPeriods.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { buildOutboxItem } from '../../helpers/apiClient.js';
import { createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { backdateRecords, queryWorkspace } from '../../helpers/syncFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

const MAY = { from: '2026-05-01', to: '2026-05-31' };

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function setTarget({ member }, amount) {
  return admin.createRecord('targets', { memberId: member.id, month: '2026-05', amount });
}

test.each([
  [{ from: '2027-02-01', to: '2027-02-28' }, [{ from: '2027-01-01', to: '2027-01-31' }]],
  [{ from: '2027-01-01', to: '2027-03-31' }, [{ from: '2026-10-01', to: '2026-12-31' }]],
  [{ from: '2027-01-04', to: '2027-01-10' }, [{ from: '2026-12-28', to: '2027-01-03' }]],
  [{ from: '2027-01-04' }, []],
])('finds the period before %j', (period, expectedPeriods) => {
  expect(listEarlierPeriods(period, 1, '2027-06-01')).toEqual(expectedPeriods);
});

test.each([
  ['2027-03-01', '2027-02-01'],
  ['2027-03-09', '2027-02-09'],
  ['2027-03-30', '2027-02-28'],
])('on %s, compares March with February up to %s', (today, expectedEndDate) => {
  expect(listEarlierPeriods({ from: '2027-03-01', to: '2027-03-31' }, 1, today)).toEqual([
    { from: '2027-02-01', to: expectedEndDate },
  ]);
});

test('returns the headline values of six periods', async () => {
  await createOpportunityFixture(admin, { status: 'won', closeDate: '2026-04-30' });

  const trend = await admin.getData('/reports/win-rate/trend', MAY);

  expect(trend.map(({ values }) => values.wonCount)).toEqual([0, 0, 0, 0, 1, 0]);
});

test("keeps one target for a member's month", async () => {
  await setTarget(admin, '1000');

  await setTarget(admin, '2000');

  expect(await admin.getData('/targets')).toMatchObject([{ amount: '2000.00' }]);
});

test('ranks reps by their progress to target', async () => {
  const rep = await addMemberClient(admin, 'rep', 'Ines');
  await setTarget(admin, '4000');
  await setTarget(rep, '800');
  await createOpportunityFixture(admin, { status: 'won', closeDate: '2026-05-10' });
  await createOpportunityFixture(rep, { status: 'won', closeDate: '2026-05-10' });

  const { sections } = await admin.getData('/reports/rep-performance', MAY);

  expect(sections.find(({ key }) => key === 'target').rows).toMatchObject([
    { label: 'Ines', values: { targetProgress: 1.25 } },
    { label: 'Ada Admin', values: { targetProgress: 0.25 } },
  ]);
});

test('reports conversion and time for each stage', async () => {
  const [, demoStage] = await admin.getData('/stages');
  const opportunity = await createOpportunityFixture(admin);
  await createOpportunityFixture(admin);
  await admin.updateRecord('opportunities', opportunity, { stageId: demoStage.id });
  await queryWorkspace(
    admin,
    `UPDATE stage_changes
     SET at = CASE WHEN from_stage_id IS NULL THEN date '2026-05-10' ELSE date '2026-05-12' END
     WHERE workspace_id = $workspaceId`,
  );

  const { sections } = await admin.getData('/reports/stage-conversion', MAY);

  expect(sections[0].rows).toMatchObject([
    {
      label: 'Discovery',
      values: { enteredCount: 2, conversionRate: 0.5, averageStageSeconds: 172_800 },
    },
    { label: 'Demo', values: { enteredCount: 1, conversionRate: 0, averageStageSeconds: null } },
  ]);
});

test("keeps a stage's conversion after the next stage is deleted", async () => {
  const [, demoStage, proposalStage] = await admin.getData('/stages');
  const opportunity = await createOpportunityFixture(admin);
  await admin.updateRecord('opportunities', opportunity, { stageId: demoStage.id });
  await admin.submitItem(
    buildOutboxItem('stages', 'delete', { id: demoStage.id, destinationStageId: proposalStage.id }),
  );

  const { sections } = await admin.getData('/reports/stage-conversion');

  expect(sections[0].rows).toMatchObject([
    { label: 'Discovery', values: { conversionRate: 1 } },
    { label: 'Proposal', values: { conversionRate: 0 } },
  ]);
});

test('counts no stage visit for an opportunity that closed before it was added', async () => {
  await createOpportunityFixture(admin, { status: 'won', closeDate: '2020-05-10' });

  const { sections } = await admin.getData('/reports/stage-conversion');

  expect(sections[0].rows).toEqual([]);
});

test('counts the open tickets of earlier weeks', async () => {
  await createTicketFixture(admin);
  await backdateRecords(admin, 'tickets');
  await createTicketFixture(admin);

  const { openTrend } = await admin.getData('/dashboard/support');

  expect(openTrend).toEqual([1, 1, 1, 1, 1, 2]);
});
