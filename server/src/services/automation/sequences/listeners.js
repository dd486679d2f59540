import { subDays } from 'date-fns/subDays';
import { orderBy } from 'es-toolkit';
import { Op } from 'sequelize';
import { Sequence } from '../../../models/Sequence.js';
import { SequenceEnrollment } from '../../../models/SequenceEnrollment.js';
import { listNewlyConsentingIds } from '../../core/people/consent.js';
import { deleteRecords, findRecordByKey, findRecords } from '../../core/records/recordStore.js';
import { isRelayFailure } from '../../mail/delivery/deliveryFailures.js';
import { isMessageCancelled } from '../../mail/messages/messageDeliveries.js';
import { isSameSubject } from '../../mail/messages/subjects.js';
import { AUTOMATED_MAIL_KINDS } from '../../mail/parsing/mailKinds.js';
import { OPEN_LEAD_STATUSES } from '../../sales/leads/leadStatus.js';
import { findSuppressionOutcome } from './eligibility.js';
import {
  buildStepResultCondition,
  listEnrollmentEmails,
  listPersonIds,
} from './enrollmentLookup.js';
import { lockEnrollment, saveEnrollment, scheduleNextStep, stopEnrollment } from './progress.js';
import { SENT_EMAIL_OUTCOMES } from './steps.js';

// An opt-out counts for a completed enrollment's last email for this long.
const OPT_OUT_ATTRIBUTION_DAYS = 7;

/** @returns {Promise<import('./progress.js').EnrollmentState[]>} */
async function lockEnrollments(context, where) {
  const states = [];
  for (const enrollment of await findRecords(context, SequenceEnrollment, where)) {
    states.push(await lockEnrollment(context, enrollment));
  }
  return states.filter(Boolean);
}

function replaceOutcome({ stepResults }, activityId, outcome) {
  return stepResults.map((result) =>
    result.activityId === activityId ? { ...result, outcome } : result,
  );
}

/** Credits the last email that left, unless the person has already responded to it. */
function replaceLastEmailOutcome(enrollment, outcome) {
  const lastResult = enrollment.stepResults.findLast((result) =>
    SENT_EMAIL_OUTCOMES.includes(result.outcome),
  );
  return lastResult?.outcome === 'sent'
    ? replaceOutcome(enrollment, lastResult.activityId, outcome)
    : enrollment.stepResults;
}

function getDeliveryOutcome({ deliveryStatus, recipientDeliveries }) {
  if (deliveryStatus !== 'failed') {
    return deliveryStatus;
  }
  return isRelayFailure(recipientDeliveries[0]) ? 'failed' : 'bounced';
}

/** Unless the person opted out, the step runs again, and then waits, stops or uses the new address. */
async function removeCancelledResult(context, state, message) {
  const { enrollment } = state;
  const stepResults = enrollment.stepResults.filter((result) => result.activityId !== message.id);
  const isOptOut = message.recipientDeliveries[0].reason === 'suppressed';

  if (enrollment.status === 'active' && !isOptOut) {
    await scheduleNextStep(context, state, stepResults);
  } else {
    await saveEnrollment(context, enrollment, { stepResults });
  }
  if (isOptOut) {
    await stopEnrollment(context, state, 'unsubscribed');
  }
}

/** The next step counts from the time an email left, which a relay outage can delay. */
async function saveDeliveryOutcome(context, state, message) {
  const { enrollment } = state;
  const outcome = getDeliveryOutcome(message);
  const stepResults = replaceOutcome(enrollment, message.id, outcome);

  if (outcome === 'sent' && enrollment.status === 'active') {
    await scheduleNextStep(context, state, stepResults);
  } else {
    await saveEnrollment(context, enrollment, { stepResults });
  }
  if (message.deliveryStatus === 'failed') {
    await stopEnrollment(context, state, outcome);
  }
}

export async function applyDeliveryStatus(context, message) {
  if (!message.mail.sequenceName) {
    return;
  }

  const where = buildStepResultCondition({ activityId: message.id });
  for (const state of await lockEnrollments(context, where)) {
    if (isMessageCancelled(message)) {
      await removeCancelledResult(context, state, message);
    } else {
      await saveDeliveryOutcome(context, state, message);
    }
  }
}

/** A support request, and mail after the last step, count only under the subject of a step. */
async function isReplyToEnrollment(context, message, enrollment) {
  if (enrollment.status === 'active' && !message.ticketId) {
    return true;
  }
  const emails = await listEnrollmentEmails(context, enrollment);
  return emails.some((email) => isSameSubject(email.mail.subject, message.mail.subject));
}

async function applyReply(context, message) {
  const authorIds = await listPersonIds(context, [message.mail.address]);
  const states = await lockEnrollments(context, {
    parentId: [...authorIds, message.parentId].filter(Boolean),
    hasReplied: false,
    createdAt: { [Op.lte]: message.at },
  });

  for (const state of states) {
    const { enrollment } = state;
    if (await isReplyToEnrollment(context, message, enrollment)) {
      const stepResults = replaceLastEmailOutcome(enrollment, 'replied');
      await saveEnrollment(context, enrollment, { stepResults, hasReplied: true });
      await stopEnrollment(context, state, 'replied');
    }
  }
}

/** Listens to activities and ticket messages. */
export async function applyReplies(context, events) {
  for (const { op, after: message } of events) {
    const isReceivedMail = op === 'create' && message.direction === 'in' && message.mail;
    if (isReceivedMail && !AUTOMATED_MAIL_KINDS.includes(message.mail.kind)) {
      await applyReply(context, message);
    }
  }
}

export async function applySuppressions(context, events) {
  const emails = events.flatMap(({ after }) => after?.email ?? []);
  const attributionStart = subDays(context.editedAt, OPT_OUT_ATTRIBUTION_DAYS);
  const states = await lockEnrollments(context, {
    parentId: await listPersonIds(context, emails),
    [Op.or]: [
      { status: 'active' },
      { status: 'completed', updatedAt: { [Op.gte]: attributionStart } },
    ],
  });

  for (const state of states) {
    const outcome = await findSuppressionOutcome(context, state.parent.record);
    if (outcome) {
      const stepResults = replaceLastEmailOutcome(state.enrollment, outcome);
      await saveEnrollment(context, state.enrollment, { stepResults });
      await stopEnrollment(context, state, outcome);
    }
  }
}

export async function stopClosedLeadEnrollments(context, events) {
  const parentId = events
    .filter(({ op, before, after }) => op === 'update' && before.status !== after.status)
    .filter(({ after }) => !OPEN_LEAD_STATUSES.includes(after.status))
    .map(({ after }) => after.id);
  if (parentId.length === 0) {
    return;
  }

  for (const state of await lockEnrollments(context, { parentId, status: 'active' })) {
    await stopEnrollment(context, state, state.parent.record.status);
  }
}

async function resumeEnrollments(context, parentId) {
  const where = { parentId, status: 'active', awaitsConfirmation: true };
  for (const state of await lockEnrollments(context, where)) {
    if (state.parent.record.consent?.status === 'granted') {
      await saveEnrollment(context, state.enrollment, { awaitsConfirmation: false });
      await scheduleNextStep(context, state, state.enrollment.stepResults);
    }
  }
}

export async function resumeConfirmedEnrollments(context, events) {
  for (const personId of listNewlyConsentingIds(events)) {
    await resumeEnrollments(context, personId);
  }
}

/** When a merge gives a person two enrollments in one sequence, the more advanced one continues. */
export async function applyPersonMerges(context, events) {
  const moves = events.filter(
    ({ op, before, after }) => op === 'update' && before.parentId !== after.parentId,
  );

  for (const { after } of moves) {
    const { sequenceId, parentId } = after;
    const states = await lockEnrollments(context, { sequenceId, parentId });
    const countResults = ({ enrollment }) => enrollment.stepResults.length;

    for (const state of orderBy(states, [countResults], ['desc']).slice(1)) {
      await stopEnrollment(context, state, 'merged');
    }
    // The survivor can have the consent that the duplicate had yet to confirm.
    await resumeEnrollments(context, parentId);
  }
}

/**
 * Replies reach no record in the trash, so its enrollments do not resume when it is restored. Those
 * whose sequence was deleted meanwhile are deleted.
 */
export async function stopRestoredEnrollments(context, events) {
  if (!context.isRestoration) {
    return;
  }
  for (const { after: enrollment } of events.filter(({ op }) => op === 'create')) {
    if (!(await findRecordByKey(context, Sequence, { id: enrollment.sequenceId }))) {
      await deleteRecords(context, SequenceEnrollment, { id: enrollment.id });
    } else if (enrollment.status === 'active') {
      const changes = { status: 'stopped', stopReason: 'deleted', nextStepAt: null };
      await saveEnrollment(context, enrollment, changes);
    }
  }
}

export async function applyTaskCompletions(context, events) {
  const tasks = events
    .filter(({ op, before, after }) => op === 'update' && before.done !== after.done)
    .map(({ after }) => after)
    .filter(({ kind, byMemberId }) => kind === 'task' && !byMemberId);

  for (const { id, done } of tasks) {
    const where = buildStepResultCondition({ activityId: id });
    for (const { enrollment } of await lockEnrollments(context, where)) {
      const stepResults = replaceOutcome(enrollment, id, done ? 'done' : 'open');
      await saveEnrollment(context, enrollment, { stepResults });
    }
  }
}
