import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { Lead } from '../../src/models/Lead.js';
import { Stage } from '../../src/models/Stage.js';
import { convertLead } from '../../src/services/opportunities/leadConversion.js';
import { updateOpportunity } from '../../src/services/opportunities/opportunities.js';
import { findRecords } from '../../src/services/records/recordStore.js';
import { getWorkspaceDate } from '../../src/services/workspaces/workspaceTime.js';

const UNCONVERTED_LEAD_COUNT = 9;

const DEALS = [
  { title: 'Warehouse fit-out', amount: 42000 },
  { title: 'Annual supply contract', amount: 36500 },
  { title: 'Starter kits', amount: 18200 },
  { title: 'Linen refresh', amount: 15900, outcome: { status: 'won' } },
  { title: 'Workshop tooling', amount: 12400 },
  { title: 'Safety equipment', amount: 7800, outcome: { status: 'lost', lostReason: 'Price' } },
  { title: 'Packaging renewal', amount: 9600 },
  { title: 'Cold storage shelving', amount: 24000, outcome: { status: 'won' } },
  { title: 'Staff uniforms', amount: 5400 },
];

async function seedDeal({ context: { workspace }, findMember, runAs }, { lead, stages, index }) {
  const { title, amount, outcome } = DEALS[index % DEALS.length];
  const owner = findMember(lead.ownerId);
  let ageInHours = differenceInHours(new Date(), lead.updatedAt) - 1;

  let opportunity = await runAs(owner, ageInHours, (context) =>
    convertLead(context, {
      leadId: lead.id,
      contactId: randomUUID(),
      opportunityId: randomUUID(),
      title,
      amount: String(amount + Math.floor(index / DEALS.length) * 1300),
      closeDate: getWorkspaceDate(workspace, addDays(new Date(), ((index * index) % 131) - 3)),
    }),
  );

  const stageMoves = stages
    .slice(1, 1 + (index % stages.length))
    .map(({ id }) => ({ stageId: id }));
  for (const changes of outcome ? [...stageMoves, outcome] : stageMoves) {
    const previousOpportunity = opportunity;
    ageInHours = Math.floor(ageInHours * 0.6);
    opportunity = await runAs(owner, ageInHours, (context) =>
      updateOpportunity(context, previousOpportunity, changes),
    );
  }
}

export async function seedSales(demo) {
  const stages = await findRecords(demo.context, Stage, {}, { order: ['order'] });
  const leads = await findRecords(
    demo.context,
    Lead,
    { status: 'qualified' },
    { order: [['createdAt', 'DESC']], offset: UNCONVERTED_LEAD_COUNT },
  );

  for (const [index, lead] of leads.entries()) {
    await seedDeal(demo, { lead, stages, index });
  }
}
