import { randomUUID } from 'node:crypto';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { getAppServices } from '../../../app/appServices';
import { runBackgroundSync } from '../../../app/backgroundSync';
import { initializeTranslations } from '../../../i18n';
import { formatDateTime } from '../../../utils/dates';
import strings from '../strings.json';

const MINUTE_MS = 60_000;
const DUE_TIME = Date.now() + 120 * MINUTE_MS;
const REPLY_DUE_TIME = DUE_TIME - 30 * MINUTE_MS;
const TICKET_TITLE = `Ticket due ${formatDateTime(DUE_TIME)}`;

let workspace;
let device;

/** Runs the background task in a new process, as Android does. */
async function runHeadlessSync() {
  const platform = { ...workspace.platform };
  const { session } = getAppServices(platform);
  await runBackgroundSync(platform);
  await session.reloadProfile();
  session.getState().workspaceSync?.closeSync();
}

function addNotification(values) {
  const defaults = { kind: 'lead_assigned', title: 'Priya Raman', read: false };
  return workspace.saveRecord('notifications', { ...defaults, ...values });
}

function addAssignedRecord(entity, values) {
  const dueAt = new Date(DUE_TIME).toISOString();
  return workspace.saveRecord(entity, { assigneeId: workspace.member.id, dueAt, ...values });
}

const addTask = (values) =>
  addAssignedRecord('activities', { kind: 'task', body: 'Send quote', done: false, ...values });
const addTicket = (values) =>
  addAssignedRecord('tickets', { subject: 'Wrong invoice', status: 'open', ...values });

function setMinutesUntilDue(minuteCount) {
  jest.spyOn(Date, 'now').mockReturnValue(DUE_TIME - minuteCount * MINUTE_MS);
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

beforeAll(() => initializeTranslations([{ name: 'notifications', strings }]));

beforeEach(async () => {
  workspace = await createTestWorkspace();
  device = workspace.platform.notifications.state;
  device.permissionStatus = 'granted';
  addNotification({ title: 'From before the sign-in' });
  await runHeadlessSync();
});

test('shows nothing for the notifications of the first load', () => {
  expect(device.shownNotifications).toEqual([]);
});

test('shows an arrival once across restarts', async () => {
  addNotification();

  await runHeadlessSync();
  await runHeadlessSync();

  expect(device.shownNotifications).toMatchObject([
    { title: 'New lead for you', body: 'Priya Raman' },
  ]);
});

test('shows one summary for many new notifications', async () => {
  Array.from({ length: 5 }, () => addNotification());

  await runHeadlessSync();

  expect(device.shownNotifications).toMatchObject([{ title: '5 new notifications' }]);
});

test('shows nothing that was read on another phone', async () => {
  addNotification({ read: true });

  await runHeadlessSync();

  expect(device.shownNotifications).toEqual([]);
});

test('neither shows nor schedules a muted kind', async () => {
  workspace.user.mutedNotificationKinds = ['lead_assigned', 'task_due'];
  await runHeadlessSync();
  addNotification();
  addTask();

  await runHeadlessSync();

  expect(device).toMatchObject({ shownNotifications: [], reminders: [] });
});

test('asks for no permission in the background', async () => {
  device.permissionStatus = 'undetermined';
  addNotification();

  await runHeadlessSync();

  expect(device).toMatchObject({ permissionStatus: 'undetermined', shownNotifications: [] });
});

test('schedules a ticket 30 minutes before its due time, and a task at it', async () => {
  addTask();
  addTicket();

  await runHeadlessSync();

  expect(device.reminders).toMatchObject([
    { title: TICKET_TITLE, body: 'Wrong invoice', timestamp: DUE_TIME - 30 * MINUTE_MS },
    { title: `Task due ${formatDateTime(DUE_TIME)}`, body: 'Send quote', timestamp: DUE_TIME },
  ]);
});

test.each([
  [null, [`First reply due ${formatDateTime(REPLY_DUE_TIME)}`, TICKET_TITLE]],
  ['2026-01-05T09:00:00.000Z', [TICKET_TITLE]],
])('a ticket with firstResponseAt %s has the reminders %j', async (firstResponseAt, titles) => {
  const firstReplyRemindAt = new Date(DUE_TIME - 60 * MINUTE_MS).toISOString();
  const firstReplyDueAt = new Date(REPLY_DUE_TIME).toISOString();
  addTicket({ firstReplyDueAt, firstReplyRemindAt, firstResponseAt });

  await runHeadlessSync();

  expect(device.reminders.map((reminder) => reminder.title)).toEqual(titles);
});

test.each([
  ['done', { done: true }, []],
  ['reassigned', { assigneeId: randomUUID() }, []],
  ['postponed', { dueAt: new Date(DUE_TIME + MINUTE_MS).toISOString() }, [DUE_TIME + MINUTE_MS]],
])('updates the reminder of a task that is %s', async (_description, changes, expectedTimes) => {
  const { id } = addTask();
  await runHeadlessSync();
  workspace.saveRecord('activities', { id, ...changes });

  await runHeadlessSync();

  expect(device.reminders.map((reminder) => reminder.timestamp)).toEqual(expectedTimes);
});

test('schedules only the 50 earliest reminders', async () => {
  addTask({ body: 'Latest', dueAt: new Date(DUE_TIME + MINUTE_MS).toISOString() });
  Array.from({ length: 50 }, () => addTask());

  await runHeadlessSync();

  expect(device.reminders.map((reminder) => reminder.body)).toEqual(Array(50).fill('Send quote'));
});

test('shows the server’s due warning only for a ticket without a reminder', async () => {
  const kind = 'ticket_due_soon';
  addNotification({ kind, title: 'Own', parentId: addTicket().id });
  addNotification({ kind, title: 'Unassigned', parentId: addTicket({ assigneeId: null }).id });

  await runHeadlessSync();

  expect(device.shownNotifications).toMatchObject([{ body: 'Unassigned' }]);
});

test('cancels the reminders of a workspace that the user lost', async () => {
  addTask();
  await runHeadlessSync();
  workspace.saveRecord('members', { id: workspace.member.id, active: false });

  await runHeadlessSync();

  expect(device.reminders).toEqual([]);
});

test('schedules a listed reminder again in a new process', async () => {
  addTask();
  await runHeadlessSync();
  const scheduleReminder = jest.spyOn(workspace.platform.notifications, 'scheduleReminder');

  await runHeadlessSync();

  expect(scheduleReminder.mock.calls).toMatchObject([[{ body: 'Send quote' }]]);
});

test('shows an undelivered reminder once after its time', async () => {
  addTicket();
  await runHeadlessSync();
  setMinutesUntilDue(20);

  await runHeadlessSync();
  await runHeadlessSync();

  expect(device.shownNotifications).toMatchObject([{ body: 'Wrong invoice' }]);
});

test('warns once when the server’s due warning arrives before a late alarm', async () => {
  const ticket = addTicket();
  await runHeadlessSync();
  setMinutesUntilDue(29);
  addNotification({ kind: 'ticket_due_soon', title: ticket.subject, parentId: ticket.id });

  await runHeadlessSync();

  expect(device).toMatchObject({ shownNotifications: [{ body: 'Wrong invoice' }], reminders: [] });
});

test('names the due time in a server’s warning that arrives after it', async () => {
  addNotification({ kind: 'ticket_due_soon', parentId: addTicket({ assigneeId: null }).id });
  setMinutesUntilDue(-10);

  await runHeadlessSync();

  expect(device.shownNotifications).toMatchObject([{ title: TICKET_TITLE }]);
});

describe('without the permission for exact alarms', () => {
  beforeEach(() => {
    device.isExactAlarmAllowed = false;
  });

  test('warns before the due time without another sync', async () => {
    addTicket();
    await runHeadlessSync();
    setMinutesUntilDue(5);

    await workspace.platform.notifications.deliverReminders();

    expect(device.shownNotifications).toMatchObject([{ title: TICKET_TITLE }]);
  });

  test.each([false, true])('warns once when the permission is then %s', async (isAllowed) => {
    const ticket = addTicket();
    await runHeadlessSync();
    setMinutesUntilDue(60);
    await runHeadlessSync();
    device.isExactAlarmAllowed = isAllowed;

    await runHeadlessSync();
    setMinutesUntilDue(29);
    addNotification({ kind: 'ticket_due_soon', parentId: ticket.id });
    await runHeadlessSync();

    expect(device).toMatchObject({ shownNotifications: [{ title: TICKET_TITLE }], reminders: [] });
  });

  test('keeps the usual time for a ticket that arrives within its last hour', async () => {
    addTicket();
    setMinutesUntilDue(50);

    await runHeadlessSync();

    expect(device.reminders).toMatchObject([{ timestamp: DUE_TIME - 30 * MINUTE_MS }]);
  });

  test('keeps a task’s reminder at its due time', async () => {
    addTask();

    await runHeadlessSync();

    expect(device.reminders).toMatchObject([{ timestamp: DUE_TIME, isExact: false }]);
  });

  test('schedules the exact time once the permission is granted', async () => {
    addTicket();
    await runHeadlessSync();
    device.isExactAlarmAllowed = true;

    await runHeadlessSync();

    expect(device.reminders).toMatchObject([
      { timestamp: DUE_TIME - 30 * MINUTE_MS, isExact: true },
    ]);
  });
});
