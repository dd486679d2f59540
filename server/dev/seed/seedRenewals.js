import { addDays } from 'date-fns/addDays';
import { Contact } from '../../src/models/Contact.js';
import { Stage } from '../../src/models/Stage.js';
import { findRecords, insertRecords } from '../../src/services/core/records/recordStore.js';
import { getWorkspaceDate } from '../../src/services/core/workspaces/workspaceTime.js';
import {
  buildNewOpportunityValues,
  insertOpportunities,
} from '../../src/services/sales/opportunities/opportunities.js';
import { createPipeline } from '../../src/services/sales/opportunities/pipelines.js';

const RENEWAL_AGE_HOURS = 4 * 24;

const STAGES = [
  { name: 'Coming up', probability: 50 },
  { name: 'Price review', probability: 70 },
  { name: 'Contract sent', probability: 90 },
];

const RENEWALS = [
  { title: 'Glove and gown renewal', amount: '14400', stageIndex: 0, closeInDays: 74 },
  { title: 'Pallet wrap renewal', amount: '12800', stageIndex: 0, closeInDays: 58 },
  { title: 'Towel program, second year', amount: '15100', stageIndex: 1, closeInDays: 33 },
  { title: 'Rack inspection plan', amount: '6200', stageIndex: 2, closeInDays: 9 },
];

async function insertRenewals(context) {
  const { id: pipelineId } = await createPipeline(context, { name: 'Renewals' });
  const stageValues = STAGES.map((stage, order) => ({ ...stage, order, pipelineId }));
  const stages = await insertRecords(context, Stage, stageValues);
  const customers = await findRecords(
    context,
    Contact,
    { leadId: null },
    { order: ['createdAt', 'name'], limit: RENEWALS.length },
  );

  const valueSets = RENEWALS.map(({ stageIndex, closeInDays, ...values }, index) =>
    buildNewOpportunityValues({
      ...values,
      contactId: customers[index].id,
      ownerId: customers[index].ownerId,
      stageId: stages[stageIndex].id,
      closeDate: getWorkspaceDate(context.workspace, addDays(new Date(), closeInDays)),
    }),
  );
  await insertOpportunities(context, valueSets, context.actor.member.id);
}

/** A second pipeline, for the oldest customers' standing orders. */
export function seedRenewals({ members, runAs }) {
  return runAs(members.daniel, RENEWAL_AGE_HOURS, insertRenewals);
}
