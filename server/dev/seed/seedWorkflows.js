import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { Op } from 'sequelize';
import { Lead } from '../../src/models/Lead.js';
import { Opportunity } from '../../src/models/Opportunity.js';
import { WorkflowRun } from '../../src/models/WorkflowRun.js';
import { buildSystemContext } from '../../src/services/core/access/actors.js';
import { addTimelineEvent } from '../../src/services/core/timeline/activities.js';
import { listStages } from '../../src/services/sales/opportunities/stages.js';
import { findRecords, insertRecord } from '../../src/services/core/records/recordStore.js';
import { createTemplate } from '../../src/services/mail/templates/templates.js';
import { executeAction } from '../../src/services/automation/workflows/actions.js';
import { getTriggerEntity } from '../../src/services/automation/workflows/triggers.js';
import { createWorkflow } from '../../src/services/automation/workflows/workflows.js';

const WORKFLOW_AGE_HOURS = 60 * 24;
const LARGE_CONTRACT_AMOUNT = '20000';
const RECENT_RECORD_OPTIONS = { order: [['createdAt', 'DESC']], limit: 4 };

const WELCOME_TEMPLATE = {
  kind: 'workflow',
  name: 'Welcome',
  subject: 'Thanks for contacting {{workspaceName}}',
  body: 'Hi {{firstName|there}},\n\nThanks for getting in touch. One of us will call you within a working day.',
};

function buildWorkflows({ agent, template, negotiationStage }) {
  return [
    {
      name: 'Welcome website leads',
      trigger: 'lead_created',
      conditions: [{ field: 'source', operator: 'equals', value: 'web_form' }],
      actions: [
        { type: 'send_email', templateId: template.id },
        { type: 'add_tag', tag: 'welcomed' },
      ],
    },
    {
      name: 'Prepare large contracts',
      trigger: 'stage_changed',
      conditions: [
        { field: 'stageId', operator: 'equals', value: negotiationStage.id },
        { field: 'amount', operator: 'at_least', value: LARGE_CONTRACT_AMOUNT },
      ],
      actions: [
        { type: 'add_tag', tag: 'key deal' },
        { type: 'create_task', body: 'Draft the contract', dueInHours: 48 },
      ],
    },
    {
      name: 'Escalate complaints',
      trigger: 'ticket_created',
      conditions: [
        { field: 'type', operator: 'equals', value: 'complaint' },
        { field: 'priority', operator: 'not_equals', value: 'urgent' },
      ],
      actions: [
        { type: 'set_field', field: 'priority', value: 'high' },
        { type: 'assign', memberId: agent.id },
      ],
    },
    {
      name: 'Check in after urgent tickets',
      trigger: 'ticket_resolved',
      conditions: [{ field: 'priority', operator: 'equals', value: 'urgent' }],
      actions: [{ type: 'create_task', body: 'Ask whether everything works', dueInHours: 72 }],
      enabled: false,
    },
  ];
}

/** Runs a workflow as of `context.editedAt`. The queue's worker would date the run to the present. */
async function seedRun(callerContext, workflow, record) {
  const context = buildSystemContext(callerContext, 'workflow', workflow.id);
  const entity = getTriggerEntity(workflow.trigger);
  const steps = [];
  for (const action of workflow.actions) {
    steps.push({ action, ...(await executeAction(context, { entity, record }, action)) });
  }

  await addTimelineEvent(
    context,
    { type: entity.parentType, record },
    { event: { type: 'workflow_ran', workflowId: workflow.id }, body: workflow.name },
  );
  await insertRecord(context, WorkflowRun, {
    workflowId: workflow.id,
    originEventId: randomUUID(),
    parentType: entity.parentType,
    parentId: record.id,
    status: 'succeeded',
    isAutomatedMail: false,
    steps,
  });
}

/** Gives the first two workflows a history on recent records that meet their conditions. */
async function seedRuns(context, [welcomeWorkflow, contractWorkflow], negotiationStage) {
  const leads = await findRecords(context, Lead, { source: 'web_form' }, RECENT_RECORD_OPTIONS);
  for (const lead of leads.toReversed()) {
    await seedRun({ ...context, editedAt: addMinutes(lead.createdAt, 1) }, welcomeWorkflow, lead);
  }

  const opportunities = await findRecords(
    context,
    Opportunity,
    {
      stageId: negotiationStage.id,
      status: 'open',
      amount: { [Op.gte]: LARGE_CONTRACT_AMOUNT },
    },
    { order: [['updatedAt', 'DESC']], limit: 1 },
  );
  for (const opportunity of opportunities) {
    await seedRun({ ...context, editedAt: opportunity.updatedAt }, contractWorkflow, opportunity);
  }
}

export function seedWorkflows({ members, runAs }) {
  return runAs(members.maya, WORKFLOW_AGE_HOURS, async (context) => {
    const template = await createTemplate(context, WELCOME_TEMPLATE);
    const negotiationStage = (await listStages(context)).find(({ name }) => name === 'Negotiation');

    const workflows = [];
    for (const values of buildWorkflows({ agent: members.noor, template, negotiationStage })) {
      workflows.push(await createWorkflow(context, values));
    }
    await seedRuns(context, workflows, negotiationStage);
  });
}
