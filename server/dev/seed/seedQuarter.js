import { addDays } from 'date-fns/addDays';
import { Opportunity } from '../../src/models/Opportunity.js';
import { findRecord } from '../../src/services/core/records/recordStore.js';
import { queryRows } from '../../src/services/core/records/transactions.js';
import {
  addMonthsToMonth,
  getWorkspaceDate,
  getWorkspaceMonth,
} from '../../src/services/core/workspaces/workspaceTime.js';
import { updateOpportunity } from '../../src/services/sales/opportunities/opportunities.js';
import { createTarget } from '../../src/services/sales/targets/targets.js';

const TARGET_AMOUNTS = ['110000', '90000'];

async function seedTargets({ context: { workspace }, members, runAs }) {
  const reps = Object.values(members).filter(({ role }) => role === 'rep');

  for (const monthOffset of [-1, 0, 1]) {
    const month = addMonthsToMonth(getWorkspaceMonth(workspace, new Date()), monthOffset);
    for (const [index, { id: memberId }] of reps.entries()) {
      const amount = TARGET_AMOUNTS[index % TARGET_AMOUNTS.length];
      await runAs(null, 900, (context) => createTarget(context, { memberId, month, amount }));
    }
  }
}

async function editOpportunity({ context: systemContext, findMember, runAs }, title, changes) {
  const opportunity = await findRecord(
    systemContext,
    Opportunity,
    { title },
    { order: [['amount', 'DESC']] },
  );
  await runAs(findMember(opportunity.ownerId), 3, (context) =>
    updateOpportunity(context, opportunity, changes),
  );
}

/** The demo's edits lie in the past, so their movements and the history's start do too. */
async function backdateHistory(context) {
  await queryRows(
    context,
    'UPDATE pipeline_movements SET at = edited_at WHERE workspace_id = $workspaceId',
  );
  await queryRows(
    context,
    `UPDATE workspaces
     SET history_started_at = (SELECT min(at) FROM pipeline_movements WHERE workspace_id = $workspaceId)
     WHERE id = $workspaceId`,
  );
}

export async function seedQuarter(demo) {
  const closeDate = getWorkspaceDate(demo.context.workspace, addDays(new Date(), 44));

  await seedTargets(demo);
  await editOpportunity(demo, 'Kitchen equipment', { amount: '21200' });
  await editOpportunity(demo, 'Annual supply contract', { closeDate });
  await backdateHistory(demo.context);
}
