import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { getActingMember } from '../../src/services/core/access/actors.js';
import { createActivity } from '../../src/services/core/timeline/activities.js';
import { leadEntity } from '../../src/services/sales/leads/entities.js';
import { opportunityEntity } from '../../src/services/sales/opportunities/entities.js';
import { findRecords } from '../../src/services/core/records/recordStore.js';

const TASK_AGE_HOURS = 1;

const TASKS = [
  { entity: opportunityEntity, body: 'Send the revised quote', dueInHours: -26 },
  { entity: leadEntity, body: 'Call back about delivery times', dueInHours: 2 },
  { entity: opportunityEntity, body: 'Confirm the site visit', dueInHours: 3 },
  { entity: leadEntity, body: 'Email the spring catalog', dueInHours: 23 },
  { entity: opportunityEntity, body: 'Review the contract terms', dueInHours: 96 },
  { entity: opportunityEntity, body: 'Ship the samples', dueInHours: -48, done: true },
];

async function seedMemberTasks(context) {
  for (const [index, { entity, dueInHours, ...task }] of TASKS.entries()) {
    const parents = await findRecords(
      context,
      entity.model,
      { ...entity.openCondition, ownerId: getActingMember(context).id },
      { order: [['createdAt', 'DESC']], limit: index + 1 },
    );
    await createActivity(context, {
      ...task,
      kind: 'task',
      parentType: entity.parentType,
      parentId: parents.at(-1).id,
      dueAt: addHours(startOfHour(new Date()), dueInHours),
    });
  }
}

export async function seedTasks({ members: { maya, jonas, ines }, runAs }) {
  for (const member of [maya, jonas, ines]) {
    await runAs(member, TASK_AGE_HOURS, seedMemberTasks);
  }
}
