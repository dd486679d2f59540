import { t } from 'i18next';
import { getCoverage } from '../../sync/pull';
import { createSerialQueue } from '../../utils/serialQueue';
import { getKindLabel } from './notificationKinds';
import {
  advanceReminder,
  formatReminderTitle,
  listReminders,
  scheduleReminders,
} from './reminders';

const KNOWN_IDS_KEY = 'known-notification-ids';
const REMINDERS_KEY = 'reminders';
const MAX_SEPARATE_ALERT_COUNT = 4;

const TICKET_DUE_FIELD_BY_KIND = {
  ticket_due_soon: 'dueAt',
  ticket_reply_due_soon: 'firstReplyDueAt',
};

// The screens and the background task can both ask for an update, and must not both show an alert.
const enqueueUpdate = createSerialQueue();

// A force-stop on Android cancels the alarms while notifee still lists them. So each process
// schedules every reminder once, and trusts only its own.
const scheduledRemindersByStorage = new WeakMap();

async function readValue(storage, key) {
  return JSON.parse(await storage.getItem(key));
}

/** Returns the notifications that no earlier call saw. Those of the first load are not new. */
async function collectNewRecords(storage, records) {
  const storedIds = await readValue(storage, KNOWN_IDS_KEY);
  const knownIds = new Set(storedIds);
  const newRecords = records.filter(({ id }) => !knownIds.has(id));

  if (!storedIds || newRecords.length > 0) {
    await storage.setItem(KNOWN_IDS_KEY, JSON.stringify(records.map(({ id }) => id)));
  }
  return storedIds ? newRecords : [];
}

/** Returns the reminders that the phone has shown or will show. */
async function updateReminders({ storage, notifications, workspace }, exactReminders) {
  const previousReminders = (await readValue(storage, REMINDERS_KEY)) ?? [];
  const isExact = await notifications.canScheduleExactReminders();
  const now = Date.now();
  const wasScheduled = ({ id, timestamp }) =>
    previousReminders.some((previous) => previous.id === id && previous.timestamp === timestamp);

  const reminders = exactReminders.map((reminder) => {
    const earlyReminder = advanceReminder(reminder);
    // An elapsed early reminder stays in place, so that the exact one does not repeat it.
    const isEarly = earlyReminder.timestamp > now ? !isExact : wasScheduled(earlyReminder);
    return { ...(isEarly ? earlyReminder : reminder), isExact };
  });
  const elapsedReminders = reminders.filter(
    (reminder) => reminder.timestamp <= now && wasScheduled(reminder),
  );
  const scheduledReminders = await scheduleReminders(notifications, workspace, {
    upcomingReminders: reminders.filter((reminder) => reminder.timestamp > now),
    elapsedReminders,
    previousReminders: scheduledRemindersByStorage.get(storage) ?? [],
  });
  scheduledRemindersByStorage.set(storage, scheduledReminders);

  const activeReminders = [...elapsedReminders, ...scheduledReminders];
  if (JSON.stringify(activeReminders) !== JSON.stringify(previousReminders)) {
    await storage.setItem(REMINDERS_KEY, JSON.stringify(activeReminders));
  }
  return activeReminders;
}

function getAlertTitle(kind, parentId, tickets) {
  const dueField = TICKET_DUE_FIELD_BY_KIND[kind];
  const dueAt = dueField && tickets.find(({ id }) => id === parentId)?.[dueField];
  return dueAt ? formatReminderTitle(kind, dueAt) : getKindLabel(kind);
}

function buildAlerts(workspace, newRecords, tickets) {
  const workspaceId = workspace.id;
  if (newRecords.length > MAX_SEPARATE_ALERT_COUNT) {
    const title = t('notifications:summary', { count: newRecords.length });
    return [{ id: newRecords[0].id, title, body: workspace.name, data: { workspaceId } }];
  }
  return newRecords.map(({ id, kind, title, parentType, parentId }) => ({
    id,
    title: getAlertTitle(kind, parentId, tickets),
    body: title,
    data: { workspaceId, id, kind, parentType, parentId },
  }));
}

async function applyUpdate({ profile, workspaceSync, notifications, requestPermission }) {
  const { cache, getRecordView, cacheStorage: storage } = workspaceSync;
  const { user, workspace } = profile;
  if (getCoverage(cache.getPullState(), 'notifications') === 'loading') {
    return;
  }

  const { records } = getRecordView('notifications');
  const tickets = getRecordView('tickets').records;
  const needsAlert = ({ read, kind }) => !read && !user.mutedNotificationKinds.includes(kind);
  const reminders = listReminders(profile, {
    activities: getRecordView('activities').records,
    tickets,
  });

  let permissionStatus = await notifications.getPermissionStatus();
  if (permissionStatus === 'undetermined' && (reminders.length > 0 || records.some(needsAlert))) {
    permissionStatus = await requestPermission?.();
  }
  if (workspaceSync.isClosed()) {
    return;
  }

  const newRecords = await collectNewRecords(storage, records);
  if (permissionStatus !== 'granted') {
    return;
  }

  const activeReminders = await updateReminders({ storage, notifications, workspace }, reminders);
  const repeatsReminder = ({ kind, parentId }) =>
    activeReminders.some(({ data }) => data.kind === kind && data.parentId === parentId);
  const alertedRecords = newRecords.filter((entry) => needsAlert(entry) && !repeatsReminder(entry));

  for (const alert of buildAlerts(workspace, alertedRecords, tickets)) {
    await notifications.showNotification(alert);
  }
}

/**
 * Shows each new notification once, and schedules reminders from the cache.
 * @param {object} options.notifications The platform's adapter.
 * @param {() => Promise<string>} [options.requestPermission] Called when an alert is first needed.
 *   Omit it in the background, where no prompt can be shown.
 */
export function updateDeviceAlerts(options) {
  return enqueueUpdate(() => applyUpdate(options));
}
