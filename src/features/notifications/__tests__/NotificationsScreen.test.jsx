import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { navigationRef } from '../../../navigation/RootNavigator';
import { generateId } from '../../../utils/ids';

const OPPORTUNITY_REFERENCE = { parentType: 'opportunity', parentId: generateId() };
const OPPORTUNITY_ROUTE = {
  name: 'OpportunityDetail',
  params: { id: OPPORTUNITY_REFERENCE.parentId },
};

let workspace;
let notifications;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  notifications = workspace.platform.notifications;
});

function addNotification(values) {
  const defaults = {
    kind: 'opportunity_won',
    title: 'Fit-out',
    read: false,
    ...OPPORTUNITY_REFERENCE,
  };
  return workspace.saveRecord('notifications', { ...defaults, ...values });
}

const listReadFlags = () => workspace.listRecords('notifications').map(({ read }) => read);

describe('a pressed row', () => {
  beforeEach(async () => {
    addNotification();
    await renderScreen(workspace, 'Notifications');
    await pressButton(/^Unread, Deal won, Fit-out/);
  });

  test('opens its record', () => {
    expect(navigationRef.getCurrentRoute()).toMatchObject(OPPORTUNITY_ROUTE);
  });

  test('is marked as read', async () => {
    await waitFor(() => expect(listReadFlags()).toEqual([true]));
  });
});

test('the notification of a failed integration opens that integration', async () => {
  const parentId = generateId();
  addNotification({ kind: 'integration_reconnect_required', parentType: 'integration', parentId });
  await renderScreen(workspace, 'Notifications');

  await pressButton(/Reconnect to keep syncing/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'IntegrationDetail',
    params: { id: parentId },
  });
});

test('the notification of a failed social connection opens Social pages', async () => {
  addNotification({ kind: 'social_reconnect_required', parentType: null, parentId: null });
  await renderScreen(workspace, 'Notifications');

  await pressButton(/Reconnect your page/);

  expect(navigationRef.getCurrentRoute().name).toBe('SocialConnections');
});

test('marking all as read offline counts as no pending change', async () => {
  addNotification();
  addNotification();
  await renderScreen(workspace, 'Notifications');
  workspace.server.faults.setReachable(false);

  fireEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));

  expect(await screen.findByText('Nothing unread')).toBeOnTheScreen();
  expect(await screen.findByText('Offline — no changes pending')).toBeOnTheScreen();
});

test('a kind from a newer server has a general label', async () => {
  workspace.server.contract.allowUnknownValue('quote_signed');
  addNotification({ kind: 'quote_signed' });

  await renderScreen(workspace, 'Notifications');

  expect(screen.getByText('Update for you')).toBeOnTheScreen();
});

test('permission is not requested at launch', async () => {
  await renderApp(workspace);

  expect(notifications.state.permissionStatus).toBe('undetermined');
});

test('permission is requested when the first notification arrives', async () => {
  const { syncNow } = await renderApp(workspace);

  addNotification();
  await syncNow();

  await waitFor(() => expect(notifications.state.shownNotifications).toHaveLength(1));
});

test('after a refusal, only the counter shows an arrival', async () => {
  notifications.state.permissionAnswer = 'denied';
  const { syncNow } = await renderScreen(workspace, 'Notifications');

  addNotification();
  await syncNow();

  expect(screen.getByText('1 unread')).toBeOnTheScreen();
  expect(notifications.state).toMatchObject({ permissionStatus: 'denied', shownNotifications: [] });
});

test('the press that launched the app opens its record', async () => {
  notifications.state.initialPress = {
    workspaceId: workspace.workspace.id,
    ...OPPORTUNITY_REFERENCE,
  };

  await renderApp(workspace);

  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(OPPORTUNITY_ROUTE));
});

test('a press for another workspace switches to it and opens the record', async () => {
  const { accounts } = workspace.server;
  const { id: workspaceId } = accounts.addWorkspace({ name: 'Harborlight', currency: 'EUR' });
  accounts.addMember({ ...workspace.user }, workspaceId, 'rep');
  await renderApp(workspace);

  await act(async () => notifications.pressNotification({ workspaceId, ...OPPORTUNITY_REFERENCE }));

  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(OPPORTUNITY_ROUTE));
  expect(workspace.user.workspaceId).toBe(workspaceId);
});

test('the settings offer the permission for exact reminders', async () => {
  Object.assign(notifications.state, { permissionStatus: 'granted', isExactAlarmAllowed: false });
  await renderScreen(workspace, 'NotificationSettings');

  await pressButton('Allow');

  expect(notifications.state.isExactAlarmAllowed).toBe(true);
});

describe('settings', () => {
  const getSwitch = (name) => screen.getByRole('switch', { name });

  beforeEach(() => renderScreen(workspace, 'NotificationSettings'));

  test('two quick changes mute the kinds of both switches', async () => {
    fireEvent.press(getSwitch('New leads'));
    fireEvent.press(getSwitch('Task reminders'));

    await waitFor(() =>
      expect(workspace.user.mutedNotificationKinds).toEqual(['lead_assigned', 'task_due']),
    );
    expect(getSwitch('New leads')).not.toBeChecked();
  });

  test('a switch moves back when its request fails', async () => {
    workspace.server.faults.failNextRequest('PATCH /me', 429, 'RATE_LIMITED');

    fireEvent.press(getSwitch('New leads'));

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
    await waitFor(() => expect(getSwitch('New leads')).toBeChecked());
  });
});
