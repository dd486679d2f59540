import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

async function renderRoute(values) {
  const workspace = await createTestWorkspace();
  workspace.saveRecord('forwarding-routes', {
    address: 'care@biz.example',
    mailbox: 'support',
    ...values,
  });
  await renderScreen(workspace, 'Forwarding');
  return workspace;
}

async function openHeldMail() {
  const workspace = await createTestWorkspace();
  workspace.saveRecord('held-mails', { name: 'Trade Weekly', reason: 'bulk', mailbox: 'leads' });
  await renderScreen(workspace, 'HeldMails');
  await pressButton(/Trade Weekly/);
}

test('opens on the inbox whose confirmation code waits, and copies the code', async () => {
  const route = { mailbox: 'leads', status: 'requested', confirmationCode: '418306552' };
  const { platform } = await renderRoute(route);

  await pressButton('Copy the confirmation code');

  expect(platform.clipboard.copyText).toHaveBeenCalledWith('418306552');
});

test('says that a test from 10 minutes ago has not arrived', async () => {
  await renderRoute({ status: 'testing', testSentAt: subMinutes(new Date(), 10).toISOString() });

  expect(await screen.findByText('Not arrived')).toBeOnTheScreen();
});

test('deletes a held email', async () => {
  await openHeldMail();

  await pressButton('Delete email');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
