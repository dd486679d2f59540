import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import {
  chooseOption,
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { generateId } from '../../../utils/ids';

const DRAFT = {
  id: generateId(),
  entity: 'contacts',
  state: 'draft',
  recordCount: 6000,
  createdAt: '2999-01-01T00:00:00.000Z',
};

async function createContactWorkspace(options) {
  const workspace = await createTestWorkspace(options);
  const seats = workspace.saveRecord('custom-fields', {
    entity: 'contacts',
    name: 'Seats',
    type: 'number',
  });
  workspace.saveRecord('contacts', {
    name: 'Anna Berg',
    tags: ['vip'],
    customFields: { [seats.id]: 40 },
  });
  workspace.saveRecord('contacts', { name: 'Émile Roux', customFields: { [seats.id]: 5 } });
  workspace.saveRecord('contacts', { name: 'Eva Lund' });
  return workspace;
}

function listNames() {
  return screen.queryAllByText(/ (Berg|Roux|Lund)$/).map(({ props }) => props.children);
}

async function selectAllContacts() {
  fireEvent(await screen.findByText('Anna Berg'), 'longPress');
  await pressButton('Select all');
}

test('puts names under one heading for each letter, without regard to accents', async () => {
  await renderScreen(await createContactWorkspace(), 'Contacts');

  const headings = await screen.findAllByRole('heading', { name: /^.$/ });

  expect(headings.map(({ props }) => props.children)).toEqual(['A', 'E']);
});

test('combines an excluded tag and a number range in the filter sheet', async () => {
  await renderScreen(await createContactWorkspace(), 'Contacts');
  await pressButton('All filters');

  await pressButton('Has none of these tags');
  await pressControl('checkbox', 'vip');
  await pressButton('Done');
  await pressButton('Seats');
  await chooseOption('Is in a range');
  await fillField('At least', '5');
  await pressButton('Apply');
  await pressButton('Show results');

  expect(await screen.findByText('Seats: at least 5')).toBeOnTheScreen();
  expect(listNames()).toEqual(['Émile Roux']);
});

test('closes the filter sheet with the button in its footer', async () => {
  await renderScreen(await createContactWorkspace(), 'Contacts');
  await pressButton('All filters');

  await pressButton('Show results');

  expect(screen.queryByText('Clear all')).toBeNull();
});

test('clears all filters in the filter sheet', async () => {
  await renderScreen(await createContactWorkspace(), 'Contacts', { filters: { ownerId: 'none' } });
  await pressButton('All filters');
  await screen.findByText('1 filter in use');

  await pressButton('Clear all');

  expect(await screen.findByText('None in use')).toBeOnTheScreen();
});

test('saves a view for the team', async () => {
  const workspace = await createContactWorkspace();
  const { syncNow } = await renderScreen(workspace, 'Contacts', { filters: { ownerId: 'none' } });

  await pressButton('Saved views');
  await pressButton('Save this view');
  await fillField('View name', 'Needs an owner');
  await pressControl('switch', 'Share with the team');
  await pressButton('Save view');
  await syncNow();

  expect(workspace.listSentPayloads()).toMatchObject([
    { entity: 'contacts', name: 'Needs an owner', shared: true, filters: { ownerId: 'none' } },
  ]);
});

test('lists only the views of the record type, and lets no rep change a colleague’s', async () => {
  const workspace = await createContactWorkspace({ role: 'rep' });
  const view = { memberId: generateId(), shared: true, filters: { q: 'berg' } };
  workspace.saveRecord('saved-views', { ...view, entity: 'contacts', name: 'Contact view' });
  workspace.saveRecord('saved-views', { ...view, entity: 'leads', name: 'Lead view' });
  await renderScreen(workspace, 'Contacts');

  await pressButton('Saved views');

  expect(screen.getByRole('radio', { name: / view/ })).toHaveTextContent(/^Contact view/);
  expect(screen.queryByLabelText('Change Contact view')).toBeNull();
});

test('tags a short list while offline', async () => {
  const workspace = await createContactWorkspace();
  const { syncNow } = await renderScreen(workspace, 'Contacts');
  workspace.server.faults.setReachable(false);
  await selectAllContacts();

  await pressButton('Tag selected contacts');
  await pressButton('vip');
  await pressButton('Add tag');
  workspace.server.faults.setReachable(true);
  await syncNow();

  expect(workspace.listRecords('contacts').map(({ tags }) => tags)).toEqual([
    ['vip'],
    ['vip'],
    ['vip'],
  ]);
});

test('starts a job for all matches of a long list, less a deselected one', async () => {
  const workspace = await createContactWorkspace();
  const { server } = workspace;
  const job = {
    ...DRAFT,
    name: 'Delete 5,999 contacts',
    state: 'running',
    recordCount: 5999,
    appliedCount: 50,
  };
  server.records.workingSetSize = 2;
  server.setResponse('POST /bulk-jobs', DRAFT);
  server.setResponse(`POST /bulk-jobs/${DRAFT.id}/start`, job);
  server.setResponse('GET /bulk-jobs', [job]);
  await renderScreen(workspace, 'Contacts');
  await selectAllContacts();
  await screen.findByText('6,000 selected');
  await pressControl('checkbox', /Eva Lund/);

  await pressButton('Delete selected contacts');
  await pressButton('Delete');

  expect(await screen.findByRole('progressbar', { name: '50 of 5,999 done' })).toBeOnTheScreen();
  expect(server.listRequests(`POST /bulk-jobs/${DRAFT.id}/start`)[0].body).toEqual({
    name: job.name,
    action: { type: 'delete' },
    addedIds: [],
    excludedIds: [workspace.listRecords('contacts').at(-1).id],
    expectedCount: 5999,
  });
});

test('names the records that a job skipped, with the reason', async () => {
  const workspace = await createTestWorkspace();
  const records = [{ id: generateId(), title: 'Anna Berg' }];
  const skippedGroups = [{ errorCode: 'CONTACT_IN_USE', recordCount: 1, records }];
  workspace.server.setResponse('GET /bulk-jobs', [{ ...DRAFT, state: 'completed', skippedGroups }]);
  await renderScreen(workspace, 'BulkJobs');

  await pressButton(/^1 contact skipped/);

  expect(await screen.findByRole('button', { name: 'Anna Berg' })).toBeOnTheScreen();
  expect(screen.getByText(/^This contact still has deals/)).toBeOnTheScreen();
});
