import { randomUUID } from 'node:crypto';
import { Lead } from '../../src/models/Lead.js';
import { enrollPerson } from '../../src/services/automation/sequences/enrollments.js';
import { scheduleNextStep } from '../../src/services/automation/sequences/progress.js';
import { createSequence } from '../../src/services/automation/sequences/sequences.js';
import { findRecords } from '../../src/services/core/records/recordStore.js';
import { insertActivity } from '../../src/services/core/timeline/activities.js';
import { insertMessage } from '../../src/services/mail/messages/messageStore.js';
import { mergeText } from '../../src/services/mail/templates/mergeFields.js';
import { buildPastContext } from './demoWorkspace.js';

// The first step is a wait, so that the demo data is the same at any time of day.
const SEQUENCE = {
  name: 'After a demo request',
  sendWindow: {
    intervals: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '17:00' })),
  },
  steps: [
    { type: 'wait', days: 1 },
    {
      type: 'send_email',
      subject: 'Thanks for your request',
      body: 'Hi {{firstName|there}},\n\nWhich day suits you for a short demo?\n\n{{senderName}}',
    },
    { type: 'wait', days: 2 },
    { type: 'create_task', body: 'Call to book the demo' },
    { type: 'wait', days: 3 },
    { type: 'send_email', body: 'Shall I close your request, or try again later?' },
  ],
};

// `stepCount` is the number of steps that the person has had.
const ENROLLMENTS = [
  { ageInDays: 16, stepCount: 6 },
  { ageInDays: 13, stepCount: 2, reply: 'Thursday morning works. Can you bring samples?' },
  { ageInDays: 9, stepCount: 6 },
  { ageInDays: 4, stepCount: 4 },
  { ageInDays: 2, stepCount: 2 },
  { ageInDays: 2, stepCount: 2, reply: 'Tuesday after lunch suits us.' },
  { ageInDays: 0, stepCount: 0 },
  { ageInDays: 0, stepCount: 0 },
];

const SUBJECT = SEQUENCE.steps[1].subject;
const REPLY_DELAY_HOURS = 19;

function insertEmail(context, parent, { mail, ...values }) {
  const { firstName, lastName, email } = parent.record;
  return insertMessage(context, parent, {
    ...values,
    mail: { subject: SUBJECT, name: `${firstName} ${lastName}`, address: email, cc: [], ...mail },
    mailMessageId: `<${randomUUID()}@harborlight.example>`,
  });
}

/** Records a step as of `context.editedAt`. The queue's worker would date it to the present. */
async function recordStep(context, { parent, sequence, owner }, step) {
  if (step.type === 'create_task') {
    const task = await insertActivity(context, parent, {
      kind: 'task',
      body: step.body,
      dueAt: context.editedAt,
      assigneeId: owner.id,
      done: true,
    });
    return { stepId: step.id, outcome: 'done', activityId: task.id };
  }

  const email = await insertEmail(context, parent, {
    direction: 'out',
    deliveryStatus: 'sent',
    body: mergeText(step.body, {
      firstName: parent.record.firstName,
      senderName: owner.displayName,
    }),
    mail: { isAutomated: true, sequenceName: sequence.name },
  });
  return { stepId: step.id, outcome: 'sent', activityId: email.id };
}

async function seedEnrollment(systemContext, state, { ageInDays, stepCount, reply }) {
  const { parent, sequence, owner } = state;
  let ageInHours = ageInDays * 24;
  let { enrollment } = await enrollPerson(
    buildPastContext(systemContext, owner, ageInHours),
    parent,
    { sequenceId: sequence.id },
  );

  for (const step of sequence.steps.slice(0, stepCount)) {
    if (step.type === 'wait') {
      ageInHours -= step.days * 24;
    } else {
      const context = buildPastContext(systemContext, null, ageInHours);
      const stepResults = [...enrollment.stepResults, await recordStep(context, state, step)];
      enrollment = await scheduleNextStep(context, { ...state, enrollment }, stepResults);
    }
  }
  if (reply) {
    const context = buildPastContext(systemContext, null, ageInHours - REPLY_DELAY_HOURS);
    await insertEmail(context, parent, {
      direction: 'in',
      body: reply,
      mail: { subject: `Re: ${SUBJECT}` },
    });
  }
}

export async function seedSequences({ members, findMember, runAs }) {
  const sequence = await runAs(members.daniel, 900, (context) => createSequence(context, SEQUENCE));

  await runAs(null, 0, async (context) => {
    const leads = await findRecords(
      context,
      Lead,
      { status: 'contacted' },
      { order: ['createdAt'], limit: ENROLLMENTS.length, lock: true },
    );
    for (const [index, record] of leads.entries()) {
      const state = {
        sequence,
        parent: { type: 'lead', record },
        owner: findMember(record.ownerId),
      };
      await seedEnrollment(context, state, ENROLLMENTS[index]);
    }
  });
}
