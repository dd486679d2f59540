import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const TITLE = 'Set up your workspace';

const RESOLVED_TICKET = {
  subject: 'Late order',
  status: 'resolved',
  dueAt: '2026-01-01T00:00:00Z',
};

test('counts neither the unused email source nor a manual ticket', async () => {
  const workspace = await createTestWorkspace();
  workspace.saveRecord('capture-sources', { kind: 'email', lastLeadAt: null });
  workspace.saveRecord('tickets', { ...RESOLVED_TICKET, source: 'manual' });

  await renderApp(workspace);

  expect(await screen.findByText('0 of 4 done')).toBeOnTheScreen();
});

test.each([
  ['Invite your team', 'invitations', { email: 'ravi@example.com', role: 'rep' }],
  ['Set up lead capture', 'capture-sources', { kind: 'web_form' }],
  ['Add a scoring rule', 'scoring-rules', { field: 'company', operator: 'present', points: 20 }],
  ['Forward support email', 'tickets', { ...RESOLVED_TICKET, source: 'email' }],
])('completes "%s" from a record in %s', async (title, entity, values) => {
  const workspace = await createTestWorkspace();
  workspace.saveRecord(entity, values);

  await renderApp(workspace);

  expect(await screen.findByLabelText(`${title}, done`)).toBeOnTheScreen();
});

test('copies the support address', async () => {
  const workspace = await createTestWorkspace();
  await renderApp(workspace);
  await pressButton(/Forward support email/);

  await pressButton('Copy address');

  expect(workspace.platform.clipboard.copyText).toHaveBeenCalledWith('support@mail.example.com');
});

test('disappears when dismissed', async () => {
  await renderApp(await createTestWorkspace());

  await pressButton('Dismiss');

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('is hidden from a manager', async () => {
  await renderApp(await createTestWorkspace({ role: 'manager' }));

  await screen.findByRole('tab', { name: 'Sales' });

  expect(screen.queryByText(TITLE)).toBeNull();
});
