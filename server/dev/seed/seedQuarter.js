import { addDays } from 'date-fns/addDays';
import { range } from 'es-toolkit';
import { Opportunity } from '../../src/models/Opportunity.js';
import { Target } from '../../src/models/Target.js';
import { findRecord, insertRecords } from '../../src/services/core/records/recordStore.js';
import { queryRows } from '../../src/services/core/records/transactions.js';
import {
  addMonthsToMonth,
  getWorkspaceDate,
  getWorkspaceMonth,
} from '../../src/services/core/workspaces/workspaceTime.js';
import { updateOpportunity } from '../../src/services/sales/opportunities/opportunities.js';

const CURRENT_TARGET_AMOUNTS = [75_000, 65_000];
const MONTHLY_TARGET_INCREASE = 4000;
const TARGET_MONTH_OFFSETS = range(-11, 3);

function seedTargets({ context: { workspace }, members: { jonas, ines }, runAs }) {
  const currentMonth = getWorkspaceMonth(workspace, new Date());
  const targets = TARGET_MONTH_OFFSETS.flatMap((monthOffset) =>
    [jonas, ines].map(({ id: memberId }, index) => ({
      memberId,
      month: addMonthsToMonth(currentMonth, monthOffset),
      amount: String(CURRENT_TARGET_AMOUNTS[index] + monthOffset * MONTHLY_TARGET_INCREASE),
    })),
  );
  return runAs(null, 900, (context) => insertRecords(context, Target, targets));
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
