import { Lead } from '../../src/models/Lead.js';
import { Opportunity } from '../../src/models/Opportunity.js';
import { listStages } from '../../src/services/opportunities/stages.js';
import { findRecords } from '../../src/services/records/recordStore.js';
import { createTemplate } from '../../src/services/templates/templates.js';
import { startWorkflowRuns } from '../../src/services/workflows/workflowRuns.js';
import { createWorkflow } from '../../src/services/workflows/workflows.js';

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
        { field: 'amount', operator: 'at_least', value: '20000' },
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

/** Gives the workflows a history by running them on a few existing records. */
async function seedRuns(context, negotiationStage) {
  for (const [trigger, model, where] of [
    ['lead_created', Lead, { source: 'web_form' }],
    ['stage_changed', Opportunity, { stageId: negotiationStage.id, status: 'open' }],
  ]) {
    for (const record of await findRecords(context, model, where, RECENT_RECORD_OPTIONS)) {
      await startWorkflowRuns(context, trigger, record);
    }
  }
}

export function seedWorkflows({ members, runAs }) {
  return runAs(members.maya, 0, async (context) => {
    const template = await createTemplate(context, WELCOME_TEMPLATE);
    const negotiationStage = (await listStages(context)).at(-1);

    for (const workflow of buildWorkflows({ agent: members.noor, template, negotiationStage })) {
      await createWorkflow(context, workflow);
    }
    await seedRuns(context, negotiationStage);
  });
}
