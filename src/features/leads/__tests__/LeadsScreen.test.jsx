import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import {
  chooseOption,
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { saveLead, saveRep } from './leadFixtures';

async function createLeadWorkspace(role) {
  const workspace = await createTestWorkspace({ role });
  saveLead(workspace, { score: 80, tags: ['vip'] });
  saveLead(workspace, { firstName: 'Tomás', lastName: 'Beltrán', score: 20 });
  return workspace;
}

async function selectAllLeads() {
  fireEvent(await screen.findByText('Priya Raman'), 'longPress');
  await pressButton('Select all');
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

  await pressButton('Remove Score 75+');

  expect(await screen.findByText('Tomás Beltrán')).toBeOnTheScreen();
});

test('limits the unassigned queue to open leads without an owner', async () => {
  const workspace = await createLeadWorkspace();
  saveLead(workspace, { lastName: 'Owned', ownerId: workspace.member.id });
  saveLead(workspace, { lastName: 'Closed', status: 'disqualified' });
  await renderScreen(workspace, 'Leads');

  await pressButton('More actions');
  await pressButton('Unassigned queue');

  expect(await screen.findByText('2 leads')).toBeOnTheScreen();
});

test('assigns every selected lead', async () => {
  const workspace = await createLeadWorkspace();
  const rep = saveRep(workspace, 'Jonas Weber');
  const { syncNow } = await renderScreen(workspace, 'Leads');
  await selectAllLeads();

  await pressButton('Assign selected leads');
  await chooseOption(/Jonas Weber/);
  await syncNow();

  expect(workspace.listRecords('leads').map((lead) => lead.ownerId)).toEqual([rep.id, rep.id]);
});

test('adds a tag to the selected leads and keeps their other tags', async () => {
  const workspace = await createLeadWorkspace();
  const { syncNow } = await renderScreen(workspace, 'Leads');
  await selectAllLeads();

  await pressButton('Tag selected leads');
  fireEvent.changeText(screen.getAllByLabelText('Tag').at(-1), 'expo');
  await pressButton('Add tag');
  await syncNow();

  expect(workspace.listSentPayloads().map(({ tags }) => tags)).toEqual([['vip', 'expo'], ['expo']]);
});

test('keeps a selected lead that a new search hides', async () => {
  const workspace = await createLeadWorkspace();
  saveLead(workspace, { lastName: 'Lund' });
  const { syncNow } = await renderScreen(workspace, 'Leads');
  fireEvent(await screen.findByText('Priya Raman'), 'longPress');
  await fillField('Search name, company or email', 'tomas');
  await pressControl('checkbox', /Tomás Beltrán/);

  await pressButton('More actions for the selection');
  await pressButton('Delete');
  await screen.findByText('Delete 2 leads?');
  await pressButton('Delete');
  await syncNow();

  expect(workspace.listRecords('leads').map((lead) => lead.lastName)).toEqual(['Lund']);
});

test.each([
  [undefined, '2 leads · 2 unassigned'],
  [{ filters: {} }, '3 leads · 2 unassigned'],
])('counts a converted lead only for a link: %j shows %s', async (params, expectedSummary) => {
  const workspace = await createLeadWorkspace();
  saveLead(workspace, { lastName: 'Lund', status: 'converted' });

  await renderScreen(workspace, 'Leads', params);

  expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
});

test('extends a search that no open lead matches to all leads', async () => {
  const workspace = await createLeadWorkspace();
  saveLead(workspace, { firstName: 'Elin', lastName: 'Lund', status: 'converted' });
  await renderScreen(workspace, 'Leads');
  await fillField('Search name, company or email', 'lund');

  await pressButton('Search all leads');

  expect(await screen.findByText('Elin Lund')).toBeOnTheScreen();
});

test('says that a disqualification skipped a converted lead', async () => {
  const workspace = await createLeadWorkspace();
  saveLead(workspace, { lastName: 'Lund', status: 'converted' });
  await renderScreen(workspace, 'Leads', { filters: {} });
  await selectAllLeads();

  await pressButton('Disqualify selected leads');
  await pressButton('Spam');
  await pressButton('Disqualify 3 leads');

  expect(await screen.findByText(/^Skipped 1 of 3 leads/)).toBeOnTheScreen();
});

test('offers a marketer only tagging for a selection', async () => {
  await renderScreen(await createLeadWorkspace('marketer'), 'Leads');

  await selectAllLeads();

  expect(screen.getAllByRole('button', { name: /selected leads/ })).toEqual(
    ['Tag selected leads', 'Untag selected leads'].map((name) =>
      screen.getByRole('button', { name }),
    ),
  );
});

test('saves the filters as a named view', async () => {
  const workspace = await createLeadWorkspace();
  const { syncNow } = await renderScreen(workspace, 'Leads', { filters: { status: 'new' } });

  await pressButton('Saved views');
  await pressButton('Save this view');
  fireEvent.changeText(screen.getByLabelText('View name'), 'Fresh');
  await pressButton('Save view');
  await syncNow();

  expect(workspace.listRecords('saved-views')).toMatchObject([
    { name: 'Fresh', filters: { status: ['new'], sort: 'score' } },
  ]);
});

test('applies a saved view', async () => {
  const workspace = await createLeadWorkspace();
  workspace.saveRecord('saved-views', { name: 'Key accounts', filters: { tag: 'vip' } });
  await renderScreen(workspace, 'Leads');

  await pressButton('Saved views');
  await chooseOption('Key accounts');

  expect(await screen.findByText('1 lead')).toBeOnTheScreen();
});

test('exports the list with its filters', async () => {
  const workspace = await createLeadWorkspace();
  const { syncNow } = await renderScreen(workspace, 'Leads', { filters: { tag: 'vip' } });

  await pressButton('More actions');
  await pressButton(/^Export/);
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

  await pressButton('More actions');

  expect(screen.queryAllByText('Import leads')).toHaveLength(expectedCount);
});
