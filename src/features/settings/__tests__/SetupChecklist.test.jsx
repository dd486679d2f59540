import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { SETUP_STEPS } from '../setupSteps';

const TITLE = 'Set up your workspace';
const RECORD_ID = '7c1f0a52-3b7e-4c1d-9a55-0d6e2f8b4a10';

const RESOLVED_TICKET = {
  subject: 'Late order',
  status: 'resolved',
  dueAt: '2026-01-01T00:00:00Z',
};

test('counts no unused email source, manual ticket or pending domain', async () => {
  const workspace = await createTestWorkspace();
  workspace.saveRecord('capture-sources', { kind: 'email', lastLeadAt: null });
  workspace.saveRecord('tickets', { ...RESOLVED_TICKET, source: 'manual' });
  workspace.saveRecord('sending-domains', { status: 'pending' });

  await renderApp(workspace);

  expect(await screen.findByText('0 of 8 done')).toBeOnTheScreen();
});

test.each([
  ['Bring in your customers', 'contacts', { name: 'Ravi Kapoor', importId: RECORD_ID }],
  ['Route new leads', 'routing-rules', { mode: 'fixed', targetMemberIds: [RECORD_ID] }],
  ['Verify your email domain', 'sending-domains', { status: 'verified' }],
  ['Invite your team', 'invitations', { email: 'ravi@example.com', role: 'rep' }],
  ['Set up lead capture', 'capture-sources', { kind: 'web_form' }],
  ['Add a scoring rule', 'scoring-rules', { field: 'company', operator: 'present', points: 20 }],
  ['Forward support email', 'tickets', { ...RESOLVED_TICKET, source: 'email' }],
])('completes "%s" from a record in %s', async (title, entity, values) => {
  const workspace = await createTestWorkspace();
  workspace.saveRecord(entity, values);
  await renderApp(workspace);

  await pressButton('Show all steps');

  expect(await screen.findByLabelText(`${title}, done`)).toBeOnTheScreen();
});

test.each([
  [{ logoId: null, brandColor: null }, false],
  [{ logoId: null, brandColor: '#0F766E' }, true],
  [{ logoId: 'logo-1', brandColor: null }, true],
])('the brand step of the workspace %j is done: %s', (workspace, expectedResult) => {
  const { isDone } = SETUP_STEPS.find(({ name }) => name === 'addBrand');

  expect(isDone({ workspace })).toBe(expectedResult);
});

test('offers a marketer only the import', async () => {
  await renderApp(await createTestWorkspace({ role: 'marketer' }));

  expect(await screen.findByText('Bring in your customers')).toBeOnTheScreen();
  expect(screen.queryByText('Invite your team')).toBeNull();
});

test('copies the support address', async () => {
  const workspace = await createTestWorkspace();
  await renderApp(workspace);
  await pressButton('Show all steps');
  await pressButton(/Forward support email/);

  await pressButton('Copy address');

  expect(workspace.platform.clipboard.copyText).toHaveBeenCalledWith('support@mail.example.com');
});

test('disappears when dismissed', async () => {
  await renderApp(await createTestWorkspace());

  await pressButton('Dismiss');

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('is hidden from a rep', async () => {
  await renderApp(await createTestWorkspace({ role: 'rep' }));

  await screen.findByRole('tab', { name: 'Sales' });

  expect(screen.queryByText(TITLE)).toBeNull();
});
