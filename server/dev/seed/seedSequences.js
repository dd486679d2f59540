import { randomUUID } from 'node:crypto';
import { Lead } from '../../src/models/Lead.js';
import { enrollPerson } from '../../src/services/automation/sequences/enrollments.js';
import { scheduleNextStep } from '../../src/services/automation/sequences/progress.js';
import { createSequence } from '../../src/services/automation/sequences/sequences.js';
import { findRecords } from '../../src/services/core/records/recordStore.js';
import { insertActivity } from '../../src/services/core/timeline/activities.js';
import { insertMessage } from '../../src/services/mail/messages/messageStore.js';
import { mergeText } from '../../src/services/mail/templates/mergeFields.js';
import { DEMO_SEQUENCES } from './demoSequences.js';
import { buildPastContext } from './demoWorkspace.js';

const SEND_WINDOW = {
  intervals: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '17:00' })),
};
const REPLY_DELAY_HOURS = 19;

function getSubject(sequence) {
  return sequence.steps.find((step) => step.subject).subject;
}

function insertEmail(context, parent, { mail, ...values }) {
  const { firstName, lastName, email } = parent.record;
  return insertMessage(context, parent, {
    ...values,
    mail: { name: `${firstName} ${lastName}`, address: email, cc: [], ...mail },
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
    mail: { subject: getSubject(sequence), isAutomated: true, sequenceName: sequence.name },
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
      mail: { subject: `Re: ${getSubject(sequence)}` },
    });
  }
}

async function seedSequence(
  { members, findMember, runAs },
  { leadStatus, enrollments, ...values },
) {
  const sequence = await runAs(members.daniel, 900, (context) =>
    createSequence(context, { ...values, sendWindow: SEND_WINDOW }),
  );

  await runAs(null, 0, async (context) => {
    const leads = await findRecords(
      context,
      Lead,
      { status: leadStatus },
      { order: ['createdAt'], lock: true },
    );
    for (const [index, record] of leads.slice(0, enrollments.length).entries()) {
      const state = {
        sequence,
        parent: { type: 'lead', record },
        owner: findMember(record.ownerId),
      };
      await seedEnrollment(context, state, enrollments[index]);
    }
  });
}

export async function seedSequences(demo) {
  for (const demoSequence of DEMO_SEQUENCES) {
    await seedSequence(demo, demoSequence);
  }
}
