import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { addBusinessTime, measureBusinessTime } from '../../core/workspaces/businessHours.js';

export const DUE_SOON_MINUTES = 30;

function calculateReminderTime(workspace, openedAt, dueMs) {
  // The extra millisecond moves a reminder at closing time to the next opening.
  const reminderMs = dueMs - DUE_SOON_MINUTES * millisecondsInMinute + 1;
  return subMilliseconds(addBusinessTime(workspace, openedAt, reminderMs), 1);
}

function calculateDueValues(workspace, { openedAt, priority, pausedSeconds = 0 }) {
  const dueMs =
    workspace.ticketDueHours[priority] * millisecondsInHour + pausedSeconds * millisecondsInSecond;
  return {
    openedAt,
    pausedSeconds,
    dueAt: addBusinessTime(workspace, openedAt, dueMs),
    remindAt: workspace.businessHours ? calculateReminderTime(workspace, openedAt, dueMs) : null,
    dueSoonNotified: false,
  };
}

function calculateFirstReplyTimes(workspace, openedAt) {
  const dueMs = workspace.firstReplyHours * millisecondsInHour;
  return {
    firstReplyDueAt: addBusinessTime(workspace, openedAt, dueMs),
    firstReplyRemindAt: calculateReminderTime(workspace, openedAt, dueMs),
  };
}

export function calculateInitialTimes(workspace, { openedAt, priority }) {
  return {
    ...calculateDueValues(workspace, { openedAt, priority }),
    ...(workspace.firstReplyHours && calculateFirstReplyTimes(workspace, openedAt)),
  };
}

/** A pause keeps the remaining time, so a reminder that was sent is not due again. */
function calculateResumedValues({ workspace, editedAt }, ticket) {
  const pausedMs = measureBusinessTime(workspace, ticket.pausedAt, editedAt);
  const pausedSeconds = ticket.pausedSeconds + Math.round(pausedMs / millisecondsInSecond);
  const { dueAt, remindAt } = calculateDueValues(workspace, { ...ticket, pausedSeconds });
  return { dueAt, remindAt, pausedSeconds, pausedAt: null };
}

/** Returns the due and resolution times that follow from a change of status or priority. */
export function deriveTimeChanges(context, ticket, changes) {
  const { workspace, editedAt } = context;
  const { status, priority = ticket.priority } = changes;
  if (status && ticket.status === 'resolved') {
    return { ...calculateDueValues(workspace, { openedAt: editedAt, priority }), resolvedAt: null };
  }

  return {
    ...(changes.priority && calculateDueValues(workspace, { ...ticket, priority })),
    ...(status && ticket.pausedAt && calculateResumedValues(context, { ...ticket, priority })),
    ...(status === 'pending' && workspace.pausesPendingTickets && { pausedAt: editedAt }),
    ...(status === 'resolved' && { resolvedAt: editedAt }),
  };
}
