import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { saveLead } from './leadFixtures';

async function renderLead(values, role) {
  const workspace = await createTestWorkspace({ role });
  const lead = saveLead(workspace, { ownerId: workspace.member.id, ...values });
  const { syncNow } = await renderScreen(workspace, 'LeadDetail', { id: lead.id });
  return { workspace, lead, syncNow };
}

test('explains a score that was clamped', async () => {
  const scoreBreakdown = [
    { ruleId: randomUUID(), field: 'company', operator: 'present', points: -10 },
  ];

  await renderLead({ score: 0, scoreBreakdown });

  expect(screen.getByText(/adds up to −10/)).toBeOnTheScreen();
});

test('qualifies a new lead through the contacted status', async () => {
  const { workspace, syncNow } = await renderLead({ status: 'new' });

  await pressButton('Convert');
  await pressButton('Qualify and continue');
  await syncNow();

  expect(workspace.listSentPayloads().map(({ status }) => status)).toEqual([
    'contacted',
    'qualified',
  ]);
});

test('requires a reason to disqualify', async () => {
  await renderLead();

  await pressButton('Disqualify');
  await pressButton('Disqualify lead');

  expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
});

test('disqualifies with the chosen reason', async () => {
  const { workspace, lead, syncNow } = await renderLead();

  await pressButton('Disqualify');
  await pressButton('No budget');
  await pressButton('Disqualify lead');
  await syncNow();

  expect(workspace.listSentPayloads()).toEqual([
    { id: lead.id, status: 'disqualified', disqualifyReason: 'No budget' },
  ]);
});

test('reopens a disqualified lead as new', async () => {
  const { workspace, lead, syncNow } = await renderLead({
    status: 'disqualified',
    disqualifyReason: 'Spam',
  });

  await pressButton('Reopen lead');
  await syncNow();

  expect(workspace.listSentPayloads()).toEqual([{ id: lead.id, status: 'new' }]);
});

test('deletes the lead after confirmation', async () => {
  const { workspace, syncNow } = await renderLead();

  await pressButton('More actions');
  await pressButton('Delete lead');
  await pressButton('Delete');
  await syncNow();

  expect(workspace.listRecords('leads')).toEqual([]);
});

test.each([
  ['manager', 1],
  ['rep', 0],
])('shows a %s %i Reassign actions', async (role, expectedCount) => {
  await renderLead({}, role);

  await pressButton('More actions');

  expect(screen.queryAllByText('Reassign')).toHaveLength(expectedCount);
});

test('lets a marketer change only the tags', async () => {
  const { workspace, lead, syncNow } = await renderLead({}, 'marketer');
  expect(screen.queryByRole('button', { name: /Convert|Edit lead|Mark as/ })).toBeNull();

  await pressButton('Edit tags');
  fireEvent.changeText(screen.getByLabelText('Tags'), 'webinar');
  await pressButton('Save tags');
  await syncNow();

  expect(workspace.listSentPayloads()).toEqual([{ id: lead.id, tags: ['webinar'] }]);
});

test('explains a change that the server rejected', async () => {
  const { workspace, syncNow } = await renderLead();
  workspace.server.faults.rejectNextItem('INVALID_STATUS_TRANSITION');

  await pressButton('More actions');
  await pressButton('Mark as contacted');
  await syncNow();

  expect(await screen.findByText(/status changed in the meantime/)).toBeOnTheScreen();
});

test('opens the merge screen', async () => {
  await renderLead();

  await pressButton('More actions');
  await pressButton('Merge with a duplicate');

  expect(await screen.findByText('Choose the duplicate')).toBeOnTheScreen();
});
