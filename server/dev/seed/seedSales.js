import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { startOfHour } from 'date-fns/startOfHour';
import { Lead } from '../../src/models/Lead.js';
import { insertActivity } from '../../src/services/core/timeline/activities.js';
import { convertLead } from '../../src/services/sales/opportunities/leadConversion.js';
import { updateOpportunity } from '../../src/services/sales/opportunities/opportunities.js';
import { listStages } from '../../src/services/sales/opportunities/stages.js';
import { findRecords } from '../../src/services/core/records/recordStore.js';
import { getWorkspaceDate } from '../../src/services/core/workspaces/workspaceTime.js';
import { FOLLOW_UPS, OPPORTUNITIES } from './demoOpportunities.js';
import { buildPastContext } from './demoWorkspace.js';
import { seedTasks } from './seedTasks.js';

const UNCONVERTED_LEAD_COUNT = 5;

// Each edit is this fraction of the previous edit's age.
const OPEN_EDIT_AGE_RATIO = 0.6;
const CLOSED_EDIT_AGE_RATIO = 0.8;

async function seedFollowUp(context, opportunity, index) {
  const parent = { type: 'opportunity', record: opportunity };
  const { note, nextStep } = FOLLOW_UPS[index % FOLLOW_UPS.length];

  await insertActivity(context, parent, { kind: 'note', body: note });
  await insertActivity(context, parent, {
    kind: 'task',
    body: nextStep,
    dueAt: startOfHour(addDays(new Date(), 2 + (index % 12))),
    assigneeId: opportunity.ownerId,
  });
}

async function seedOpportunity(context, { lead, owner, stages, index }) {
  const { title, amount, stageIndex, closeInDays = 0, outcome, isQuiet } = OPPORTUNITIES[index];
  let ageInHours = differenceInHours(new Date(), lead.updatedAt) - 1;

  function buildNextContext() {
    ageInHours = Math.floor(ageInHours * (outcome ? CLOSED_EDIT_AGE_RATIO : OPEN_EDIT_AGE_RATIO));
    return buildPastContext(context, owner, ageInHours);
  }

  let opportunity = await convertLead(buildPastContext(context, owner, ageInHours), {
    leadId: lead.id,
    contactId: randomUUID(),
    opportunityId: randomUUID(),
    title,
    amount: String(amount),
    closeDate: getWorkspaceDate(context.workspace, addDays(new Date(), closeInDays)),
  });
  for (const { id: stageId } of stages.slice(1, 1 + stageIndex)) {
    opportunity = await updateOpportunity(buildNextContext(), opportunity, { stageId });
  }

  if (outcome) {
    await updateOpportunity(buildNextContext(), opportunity, outcome);
  } else if (!isQuiet) {
    const noteAgeInHours = Math.min(ageInHours, (1 + (index % 9)) * 24);
    await seedFollowUp(buildPastContext(context, owner, noteAgeInHours), opportunity, index);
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
    const owner = demo.findMember(lead.ownerId);
    await demo.runAs(null, 0, (context) =>
      seedOpportunity(context, { lead, owner, stages, index }),
    );
  }
  await seedTasks(demo);
}
