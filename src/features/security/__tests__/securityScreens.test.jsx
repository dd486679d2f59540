import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const SETUP = {
  secret: 'JBSWY3DPEHPK3PXP',
  url: 'otpauth://totp/Tercet:ada?secret=JBSWY3DPEHPK3PXP',
  qrCodeUrl: 'data:image/png;base64,',
  recoveryCodes: ['abcd-efgh-jkmn-pqrs', 'tuvw-xyz2-3456-789a'],
};

let workspace;

beforeEach(async () => {
  workspace = await createTestWorkspace();
});

describe('two-step setup', () => {
  beforeEach(async () => {
    workspace.server.setResponse('POST /me/two-step/setup', SETUP);
    await renderScreen(workspace, 'TwoStepSetup');
    await fillField('Password', 'test-password');
    await pressButton('Continue');
  });

  test('copies every recovery code', async () => {
    await pressButton('Copy');

    expect(workspace.platform.clipboard.copyText).toHaveBeenCalledWith(
      expect.stringContaining(SETUP.recoveryCodes.join('\n')),
    );
  });

  test('opens the link in an authenticator app', async () => {
    await pressButton('I’ve saved them');

    await pressButton(/^Open authenticator app/);

    expect(workspace.platform.links.openedUrls).toEqual([SETUP.url]);
  });

  test('offers the key on a phone without an authenticator app', async () => {
    workspace.platform.links.openUrl = jest.fn().mockRejectedValue(new Error('No Activity found'));
    await pressButton('I’ve saved them');

    await pressButton(/^Open authenticator app/);
    await screen.findByText(/^No authenticator app found/);
    await pressButton(/^Copy the setup key/);

    expect(workspace.platform.clipboard.copyText).toHaveBeenCalledWith(SETUP.secret);
  });
});

test('removes a device that was signed out', async () => {
  const { server } = workspace;
  const times = { createdAt: '2026-05-01T09:00:00.000Z', lastActiveAt: '2026-05-02T09:00:00.000Z' };
  const phone = { ...times, id: randomUUID(), deviceName: 'iPhone', isCurrent: true };
  const tablet = { ...times, id: randomUUID(), deviceName: 'iPad', isCurrent: false };
  server.setResponse('GET /me/sessions', [phone, tablet]);
  server.setResponse(`DELETE /me/sessions/${tablet.id}`, null);
  await renderScreen(workspace, 'Devices');
  await pressButton('Sign out iPad');
  server.setResponse('GET /me/sessions', [phone]);

  await pressButton('Sign out');

  await screen.findByText('iPad was signed out');
  expect(await screen.findByText('You aren’t signed in anywhere else.')).toBeOnTheScreen();
});

test('keeps an admin without two-step sign-in from requiring it', async () => {
  workspace.server.setResponse('GET /two-step-statuses', []);

  await renderScreen(workspace, 'SignInSecurity');

  expect(await screen.findByRole('switch', { name: 'Require two-step sign-in' })).toBeDisabled();
});
