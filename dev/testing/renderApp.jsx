import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { getAppServices } from '../../src/app/appServices';
import { navigationRef } from '../../src/navigation/RootNavigator';
import { initialNavigation } from './initialNavigation';
import { registerCleanup } from './testWorkspace';

/** Renders the whole app after its first sync. Returns `syncNow`, which pushes and pulls again. */
export async function renderApp({ platform, server }) {
  const { session } = getAppServices(platform);
  registerCleanup(() => session.getState().workspaceSync?.closeSync());
  const requestSync = () => session.getState().workspaceSync?.requestSync();
  const syncNow = () => act(async () => requestSync());

  await session.restoreSession();
  await requestSync();
  render(<App platform={platform} />);
  await syncNow();

  /** Runs `makeEdit(edits)`, whose item the server rejects with `errorCode`. */
  async function submitRejectedEdit(errorCode, makeEdit) {
    server.faults.rejectNextItem(errorCode);
    await act(async () => makeEdit(session.getState().workspaceSync.edits));
    await syncNow();
  }

  return { syncNow, submitRejectedEdit };
}

/** Renders the app and opens one screen. */
export async function renderScreen(testWorkspace, screenName, params) {
  initialNavigation.updateState({ isPending: true });
  try {
    const app = await renderApp(testWorkspace);
    await screen.findAllByRole('tab');
    await act(async () => navigationRef.navigate(screenName, params));
    return app;
  } finally {
    act(() => initialNavigation.updateState({ isPending: false }));
  }
}
