import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { Lead } from '../../src/models/Lead.js';
import { createActivity } from '../../src/services/core/timeline/activities.js';
import { convertLead } from '../../src/services/sales/opportunities/leadConversion.js';
import { updateOpportunity } from '../../src/services/sales/opportunities/opportunities.js';
import { listStages } from '../../src/services/sales/opportunities/stages.js';
import { findRecords } from '../../src/services/core/records/recordStore.js';
import { getWorkspaceDate } from '../../src/services/core/workspaces/workspaceTime.js';
import { seedTasks } from './seedTasks.js';

const UNCONVERTED_LEAD_COUNT = 5;
const AMOUNT_STEP = 1300;

// Each edit is this fraction of the previous edit's age.
const EDIT_AGE_RATIO = 0.6;

const WON = { status: 'won' };
const LOST_ON_PRICE = { status: 'lost', lostReason: 'Price' };
const LOST_TO_COMPETITOR = { status: 'lost', lostReason: 'Chose a competitor' };

const OPPORTUNITIES = [
  { title: 'Warehouse fit-out', amount: 42000, stageIndex: 2, closeInDays: -3 },
  { title: 'Cold storage shelving', amount: 24000, stageIndex: 3, outcome: WON },
  { title: 'Annual supply contract', amount: 36500, stageIndex: 2, closeInDays: 14 },
  { title: 'Front desk furniture', amount: 17000, stageIndex: 3, outcome: WON },
  { title: 'Starter kits', amount: 18200, stageIndex: 1, closeInDays: 21 },
  { title: 'Linen refresh', amount: 15900, stageIndex: 3, closeInDays: 6 },
  { title: 'Safety equipment', amount: 7800, stageIndex: 2, outcome: LOST_ON_PRICE },
  { title: 'Workshop tooling', amount: 12400, stageIndex: 0, closeInDays: 48 },
  { title: 'Packaging renewal', amount: 9600, stageIndex: 1, closeInDays: 30 },
  { title: 'Staff uniforms', amount: 5400, stageIndex: 0, closeInDays: 62 },
  { title: 'Second site opening', amount: 31000, stageIndex: 0, closeInDays: 85 },
  { title: 'Cleaning supplies', amount: 8900, stageIndex: 1, outcome: WON },
  { title: 'Kitchen equipment', amount: 27500, stageIndex: 3, closeInDays: 18 },
  { title: 'Loading dock upgrade', amount: 21800, stageIndex: 1, outcome: LOST_TO_COMPETITOR },
  { title: 'Display shelving', amount: 14300, stageIndex: 2, closeInDays: 35 },
  { title: 'Delivery crates', amount: 11200, stageIndex: 1, closeInDays: 70 },
  { title: 'Lighting retrofit', amount: 19700, stageIndex: 0, closeInDays: 125 },
  { title: 'Office refurbishment', amount: 28500, stageIndex: 3, outcome: WON },
];

const OPPORTUNITY_NOTES = [
  'They want delivery in two phases. Finance signs off on anything over $10,000.',
  'Sent samples. The operations lead is on our side.',
  'Asked for a 5% discount in return for a two-year term.',
];

async function seedOpportunity(
  { context: { workspace }, findMember, runAs },
  { lead, stages, index },
) {
  const {
    title,
    amount,
    stageIndex,
    closeInDays = 0,
    outcome,
  } = OPPORTUNITIES[index % OPPORTUNITIES.length];
  const cycleIndex = Math.floor(index / OPPORTUNITIES.length);
  const owner = findMember(lead.ownerId);
  let ageInHours = differenceInHours(new Date(), lead.updatedAt) - 1;

  let opportunity = await runAs(owner, ageInHours, (context) =>
    convertLead(context, {
      leadId: lead.id,
      contactId: randomUUID(),
      opportunityId: randomUUID(),
      title,
      amount: String(amount - cycleIndex * AMOUNT_STEP),
      closeDate: getWorkspaceDate(workspace, addDays(new Date(), closeInDays + cycleIndex * 28)),
    }),
  );

  const stageMoves = stages.slice(1, 1 + stageIndex).map(({ id }) => ({ stageId: id }));
  for (const changes of outcome ? [...stageMoves, outcome] : stageMoves) {
    const previousOpportunity = opportunity;
    ageInHours = Math.floor(ageInHours * EDIT_AGE_RATIO);
    opportunity = await runAs(owner, ageInHours, (context) =>
      updateOpportunity(context, previousOpportunity, changes),
    );
  }

  if (!outcome) {
    await runAs(owner, Math.floor(ageInHours * EDIT_AGE_RATIO), (context) =>
      createActivity(context, {
        parentType: 'opportunity',
        parentId: opportunity.id,
        kind: 'note',
        body: OPPORTUNITY_NOTES[index % OPPORTUNITY_NOTES.length],
      }),
    );
  }
}

export async function seedSales(demo) {
  const stages = await listStages(demo.context);
  const leads = await findRecords(
    demo.context,
    Lead,
    { status: 'qualified' },
    { order: [['createdAt', 'DESC']], offset: UNCONVERTED_LEAD_COUNT },
  );

  for (const [index, lead] of leads.entries()) {
    await seedOpportunity(demo, { lead, stages, index });
  }
  await seedTasks(demo);
}
