import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, DeviceEventEmitter, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { renderApp, renderScreen } from '../../../../dev/testing/renderApp';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { getAppServices } from '../../../app/appServices';
import { navigationRef } from '../../../navigation/RootNavigator';
import { LOCK_TIMEOUT_MS } from '../hooks';

const LOCKED_TITLE = 'Tercet is locked';

const appStateListeners = new Set();

let workspace;
let deviceLock;

function changeAppState(appState) {
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

async function leaveApp(durationMs) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() - durationMs);
  await changeAppState('background');
  clock.mockRestore();
  await changeAppState('active');
}

function showToast(message) {
  return act(async () => Toast.show({ autoHide: false, props: { message, tone: 'success' } }));
}

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

beforeEach(async () => {
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  workspace = await createTestWorkspace();
  deviceLock = workspace.platform.deviceLock;
  await renderScreen(workspace, 'Profile');
  await pressControl('switch', 'App lock');
  deviceLock.outcome = 'cancelled';
});

test('hides the content in the task switcher', async () => {
  await changeAppState('inactive');

  expect(screen.getByLabelText('Tercet’s content is hidden')).toBeOnTheScreen();
  expect(deviceLock.isPreviewHidden).toBe(true);
});

test.each([
  [0, false],
  [LOCK_TIMEOUT_MS, true],
  [-LOCK_TIMEOUT_MS, true],
])('after %i ms in the background, locked is %s', async (durationMs, isLocked) => {
  await leaveApp(durationMs);

  expect(screen.queryByText(LOCKED_TITLE) !== null).toBe(isLocked);
  expect(screen.queryByText('Change name') === null).toBe(isLocked);
});

test('starts locked', async () => {
  screen.unmount();

  await renderApp(workspace);

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('keeps typed text until the app is unlocked', async () => {
  await pressButton('Change name');
  await fillField('Your name', 'Ada King');
  await leaveApp(LOCK_TIMEOUT_MS);
  deviceLock.outcome = 'confirmed';

  await pressButton('Unlock');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ada King');
});

describe('while the app is locked', () => {
  beforeEach(async () => {
    await leaveApp(LOCK_TIMEOUT_MS);
    AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  });

  test('neither renders nor announces a toast', async () => {
    await showToast('Elin Lund deleted');

    expect(screen.queryByText('Elin Lund deleted', { includeHiddenElements: true })).toBeNull();
    expect(listAnnouncements()).toEqual([]);
  });

  test('announces a current toast after the unlock', async () => {
    await showToast('Elin Lund deleted');
    deviceLock.outcome = 'confirmed';

    await pressButton('Unlock');

    expect(listAnnouncements()).toEqual(['Elin Lund deleted']);
  });

  test('does not announce a banner of the covered screen', async () => {
    workspace.server.faults.setReachable(false);

    await act(async () => workspace.platform.network.reportConnectivity(false));

    await screen.findAllByText(/offline/i, { includeHiddenElements: true });
    expect(listAnnouncements()).toEqual([]);
  });

  test('dismisses a keyboard that a covered input opens', () => {
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });
});

test('removes an open date picker when the app locks', async () => {
  workspace.server.setResponse('GET /audit-events', []);
  await act(async () => navigationRef.navigate('AuditLog'));
  await pressButton('Date');
  await screen.findByTestId('date-time-picker');

  await leaveApp(LOCK_TIMEOUT_MS);

  expect(screen.queryByTestId('date-time-picker', { includeHiddenElements: true })).toBeNull();
});

test('shows the error on the lock screen when requireSignIn rejects', async () => {
  const { session } = getAppServices(workspace.platform);
  jest.spyOn(session, 'requireSignIn').mockRejectedValue(new Error('The keychain is unavailable'));
  await leaveApp(LOCK_TIMEOUT_MS);

  await pressButton('Sign in with password');

  expect(await screen.findByText(/^Something went wrong/)).toBeVisible();
});

test("unlocks with the password, and keeps the user's stored data", async () => {
  const storageKey = `user/${workspace.user.id}/marker`;
  await workspace.platform.storage.setItem(storageKey, 'stored');
  await leaveApp(LOCK_TIMEOUT_MS);

  await pressButton('Sign in with password');
  await fillField('Password', 'test-password');
  await pressButton('Sign in');

  await screen.findAllByRole('tab');
  expect(await workspace.platform.storage.getItem(storageKey)).toBe('stored');
});

test('stays on when the prompt to turn it off is cancelled', async () => {
  await pressControl('switch', 'App lock');

  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
});
