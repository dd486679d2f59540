import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { listSentPayloads, pressControl, saveLead, saveRep } from './leadFixtures';

async function createLeadWorkspace(role) {
  const workspace = await createTestWorkspace({ role });
  saveLead(workspace, { score: 80, tags: ['vip'] });
  saveLead(workspace, { firstName: 'Tomás', lastName: 'Beltrán', score: 20 });
  return workspace;
}

async function selectAllLeads() {
  fireEvent(await screen.findByText('Priya Raman'), 'longPress');
  await pressControl('button', 'Select all');
}

test('searches without regard to accents', async () => {
  await renderScreen(await createLeadWorkspace(), 'Leads');

  fireEvent.changeText(screen.getByLabelText('Search name, company or email'), 'tomas');

  await waitFor(() => expect(screen.queryByText('Priya Raman')).toBeNull());
  expect(screen.getByText('Tomás Beltrán')).toBeOnTheScreen();
});

test('shows a route filter as a chip that removes it', async () => {
  await renderScreen(await createLeadWorkspace(), 'Leads', { filters: { minScore: 75 } });
  await screen.findByText('1 lead');

  await pressControl('button', 'Remove Score 75+');

  expect(await screen.findByText('Tomás Beltrán')).toBeOnTheScreen();
});

test('limits the unassigned queue to open leads without an owner', async () => {
  const workspace = await createLeadWorkspace();
  saveLead(workspace, { lastName: 'Owned', ownerId: workspace.member.id });
  saveLead(workspace, { lastName: 'Closed', status: 'disqualified' });
  await renderScreen(workspace, 'Leads');

  await pressControl('button', 'More actions');
  await pressControl('button', 'Unassigned queue');

  expect(await screen.findByText('2 leads')).toBeOnTheScreen();
});

test('assigns every selected lead', async () => {
  const workspace = await createLeadWorkspace();
  const rep = saveRep(workspace, 'Jonas Weber');
  const { syncNow } = await renderScreen(workspace, 'Leads');
  await selectAllLeads();

  await pressControl('button', 'Assign selected leads');
  await pressControl('radio', /Jonas Weber/);
  await syncNow();

  expect(workspace.listRecords('leads').map((lead) => lead.ownerId)).toEqual([rep.id, rep.id]);
});

test('adds a tag to the selected leads and keeps their other tags', async () => {
  const workspace = await createLeadWorkspace();
  const { syncNow } = await renderScreen(workspace, 'Leads');
  await selectAllLeads();

  await pressControl('button', 'Tag selected leads');
  fireEvent.changeText(screen.getAllByLabelText('Tag').at(-1), 'expo');
  await pressControl('button', 'Add tag');
  await syncNow();

  expect(listSentPayloads(workspace).map(({ tags }) => tags)).toEqual([['vip', 'expo'], ['expo']]);
});

test('deletes only the selected leads that the filters still show', async () => {
  const workspace = await createLeadWorkspace();
  const { syncNow } = await renderScreen(workspace, 'Leads');
  await selectAllLeads();
  fireEvent.changeText(screen.getByLabelText('Search name, company or email'), 'priya');
  await screen.findByText('1 selected');

  await pressControl('button', 'Delete selected leads');
  await pressControl('button', 'Delete');
  await syncNow();

  expect(workspace.listRecords('leads').map((lead) => lead.lastName)).toEqual(['Beltrán']);
});

test('offers a marketer only tagging for a selection', async () => {
  await renderScreen(await createLeadWorkspace('marketer'), 'Leads');

  await selectAllLeads();

  expect(screen.getByRole('button', { name: /selected leads/ })).toHaveTextContent('Tag');
});

test('saves the filters as a named view', async () => {
  const workspace = await createLeadWorkspace();
  const { syncNow } = await renderScreen(workspace, 'Leads', { filters: { status: 'new' } });

  await pressControl('button', 'Saved views');
  await pressControl('button', 'Save this view');
  fireEvent.changeText(screen.getByLabelText('View name'), 'Fresh');
  await pressControl('button', 'Save view');
  await syncNow();

  expect(workspace.listRecords('saved-views')).toMatchObject([
    { name: 'Fresh', filters: { status: ['new'], sort: 'score' } },
  ]);
});

test('applies a saved view', async () => {
  const workspace = await createLeadWorkspace();
  workspace.saveRecord('saved-views', { name: 'Key accounts', filters: { tag: 'vip' } });
  await renderScreen(workspace, 'Leads');

  await pressControl('button', 'Saved views');
  await pressControl('radio', 'Key accounts');

  expect(await screen.findByText('1 lead')).toBeOnTheScreen();
});

test('exports the list with its filters', async () => {
  const workspace = await createLeadWorkspace();
  const { syncNow } = await renderScreen(workspace, 'Leads', { filters: { tag: 'vip' } });

  await pressControl('button', 'More actions');
  await pressControl('button', /^Export/);
  await syncNow();

  expect(workspace.platform.files.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining('tag=vip') }),
  );
});

test.each([
  ['marketer', 1],
  ['rep', 0],
])('shows a %s %i import entries', async (role, expectedCount) => {
  await renderScreen(await createLeadWorkspace(role), 'Leads');

  await pressControl('button', 'More actions');

  expect(screen.queryAllByText('Import leads')).toHaveLength(expectedCount);
});
