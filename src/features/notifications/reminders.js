import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';
import { getActivitySummary } from '../../core/timeline/activityPresentation';
import { compareAscendingBy } from '../../utils/comparators';
import { formatDateTime } from '../../utils/dates';

const TICKET_REMINDER_OFFSET_MS = 30 * millisecondsInMinute;
const MAX_BODY_LENGTH = 255;

// Android delivers an inexact alarm up to an hour late, which then leaves five minutes.
const INEXACT_WARNING_OFFSET_MS = 65 * millisecondsInMinute;

// iOS keeps 64 scheduled notifications for an app, and notifee allows 50 on Android.
const MAX_REMINDER_COUNT = 50;

function belongsToWorkspace(reminderId, workspace) {
  return reminderId.startsWith(`${workspace.id}/`);
}

/** The title names `dueTime`, so that it holds however late it is shown or read. */
export function formatReminderTitle(kind, dueTime) {
  return t(`notifications:reminders.${kind}`, { time: formatDateTime(dueTime) });
}

function addTitle(reminder) {
  return { ...reminder, title: formatReminderTitle(reminder.data.kind, reminder.dueTime) };
}

function buildReminder(workspace, record, { kind, text, dueAt, timestamp, ...pressData }) {
  const dueTime = Date.parse(dueAt);
  return {
    id: `${workspace.id}/${record.id}`,
    body: [...text].slice(0, MAX_BODY_LENGTH).join(''),
    dueTime,
    timestamp: timestamp ?? dueTime,
    data: { workspaceId: workspace.id, kind, ...pressData },
  };
}

function buildTaskReminder(workspace, task) {
  return buildReminder(workspace, task, {
    kind: 'task_due',
    text: task.body,
    dueAt: task.dueAt,
    parentType: task.parentType,
    parentId: task.parentId,
  });
}

/** The chosen reminder before the start, and a prompt for notes at the end. */
function buildMeetingReminders(workspace, meeting) {
  const { id, dueAt, endsAt, reminderMinutes = null } = meeting;
  const content = { text: getActivitySummary(meeting), meetingId: id };
  const notesPrompt = buildReminder(
    workspace,
    { id: `${id}/notes` },
    { ...content, kind: 'meeting_ended', dueAt: endsAt },
  );
  if (reminderMinutes === null) {
    return [notesPrompt];
  }

  const timestamp = Date.parse(dueAt) - reminderMinutes * millisecondsInMinute;
  return [
    buildReminder(workspace, meeting, { ...content, kind: 'meeting_soon', dueAt, timestamp }),
    notesPrompt,
  ];
}

/** The reminder before the due time, and one before an awaited first reply. */
function buildTicketReminders(workspace, ticket) {
  const content = { text: ticket.subject, parentType: 'ticket', parentId: ticket.id };
  const dueReminder = buildReminder(workspace, ticket, {
    ...content,
    kind: 'ticket_due_soon',
    dueAt: ticket.dueAt,
    timestamp: ticket.remindAt
      ? Date.parse(ticket.remindAt)
      : Date.parse(ticket.dueAt) - TICKET_REMINDER_OFFSET_MS,
  });
  if (!ticket.firstReplyRemindAt || ticket.firstResponseAt) {
    return [dueReminder];
  }

  const firstReplyReminder = buildReminder(
    workspace,
    { id: `${ticket.id}/first-reply` },
    {
      ...content,
      kind: 'ticket_reply_due_soon',
      dueAt: ticket.firstReplyDueAt,
      timestamp: Date.parse(ticket.firstReplyRemindAt),
    },
  );
  return [firstReplyReminder, dueReminder];
}

/** Lists the reminders of the member's open tasks, meetings and tickets, past ones included. */
export function listReminders({ user, workspace, member }, { activities, tickets }) {
  const isOwnWithDueTime = (record) => record.assigneeId === member.id && record.dueAt;
  const openTasks = activities.filter((activity) => activity.kind === 'task' && !activity.done);
  const openMeetings = activities.filter(({ kind, done }) => kind === 'meeting' && !done);
  const openTickets = tickets.filter(
    (ticket) => ticket.status !== 'resolved' && !ticket.pausedAt && !ticket.isDueTimeUnknown,
  );

  return [
    ...openTasks.filter(isOwnWithDueTime).map((task) => buildTaskReminder(workspace, task)),
    ...openMeetings
      .filter(isOwnWithDueTime)
      .flatMap((meeting) => buildMeetingReminders(workspace, meeting)),
    ...openTickets
      .filter(isOwnWithDueTime)
      .flatMap((ticket) => buildTicketReminders(workspace, ticket)),
  ].filter((reminder) => !user.mutedNotificationKinds.includes(reminder.data.kind));
}

/** Moves a reminder that precedes its due time so far ahead that an inexact alarm precedes it too. */
export function advanceReminder(reminder) {
  const { timestamp, dueTime } = reminder;
  return timestamp < dueTime
    ? { ...reminder, timestamp: Math.min(timestamp, dueTime - INEXACT_WARNING_OFFSET_MS) }
    : reminder;
}

function includesReminder(reminders, reminder) {
  const match = reminders.find(({ id }) => id === reminder.id);
  return JSON.stringify(match) === JSON.stringify(reminder);
}

/**
 * Makes the earliest of `upcomingReminders` the workspace's scheduled reminders, and returns them.
 * @param {object[]} options.elapsedReminders Shown at once if they are still scheduled, because
 *   Android can delay an alarm or lose it.
 * @param {object[]} options.previousReminders Not scheduled again when they are unchanged.
 */
export async function scheduleReminders(notifications, workspace, options) {
  const { upcomingReminders, elapsedReminders, previousReminders } = options;
  const scheduledIds = await notifications.listReminderIds();
  const ownIds = scheduledIds.filter((id) => belongsToWorkspace(id, workspace));
  const otherWorkspaceCount = scheduledIds.length - ownIds.length;
  const reminders = [...upcomingReminders]
    .sort(compareAscendingBy('timestamp'))
    .slice(0, MAX_REMINDER_COUNT);

  // The open workspace has priority when all reminders together exceed the limit.
  const replaceableIds =
    reminders.length + otherWorkspaceCount > MAX_REMINDER_COUNT ? scheduledIds : ownIds;
  const retainedIds = reminders.map(({ id }) => id);
  await notifications.cancelReminders(replaceableIds.filter((id) => !retainedIds.includes(id)));

  for (const reminder of elapsedReminders.filter(({ id }) => ownIds.includes(id))) {
    await notifications.showNotification(addTitle(reminder));
  }

  for (const reminder of reminders) {
    if (!ownIds.includes(reminder.id) || !includesReminder(previousReminders, reminder)) {
      await notifications.scheduleReminder(addTitle(reminder));
    }
  }
  return reminders;
}

export async function cancelInaccessibleReminders(notifications, { workspaces }) {
  const scheduledIds = await notifications.listReminderIds();
  await notifications.cancelReminders(
    scheduledIds.filter((id) => !workspaces.some((workspace) => belongsToWorkspace(id, workspace))),
  );
}
