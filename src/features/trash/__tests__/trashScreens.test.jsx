import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { generateId } from '../../../utils/ids';

describe('Undo after a deletion', () => {
  async function openDeletionSheet() {
    const workspace = await createTestWorkspace();
    workspace.saveRecord('companies', { name: 'Kestrel Aviation' });
    const app = await renderScreen(workspace, 'Companies');
    await pressButton(/Kestrel Aviation/);
    await pressButton('More actions');
    await pressButton('Delete company');
    return { ...workspace, ...app };
  }

  test('restores a record whose deletion the server has', async () => {
    const { syncNow, listRecords } = await openDeletionSheet();
    await pressButton('Delete');
    await syncNow();

    await pressButton('Undo');
    await syncNow();

    expect(listRecords('companies')).toMatchObject([{ name: 'Kestrel Aviation' }]);
  });

  test('restores all the records of a selection', async () => {
    const workspace = await createTestWorkspace();
    workspace.saveRecord('leads', { lastName: 'Raman', status: 'new' });
    workspace.saveRecord('leads', { lastName: 'Berg', status: 'new' });
    const { syncNow } = await renderScreen(workspace, 'Leads');
    fireEvent(await screen.findByText('Raman'), 'longPress');
    await pressButton('Select all');
    await pressButton('More actions for the selection');
    await pressButton('Delete');
    await screen.findByText('Delete 2 leads?');
    await pressButton('Delete');
    await syncNow();

    await pressButton('Undo');
    await syncNow();

    expect(workspace.listRecords('leads')).toHaveLength(2);
  });

  test('shows the record again while offline', async () => {
    const { server } = await openDeletionSheet();
    server.faults.setReachable(false);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /Kestrel Aviation/ })).toBeOnTheScreen();
  });
});

describe('the trash', () => {
  async function renderTrash(titles, entryValues) {
    const workspace = await createTestWorkspace();
    const entries = titles.map((title) => ({
      id: generateId(),
      entity: 'leads',
      title,
      deletedAt: new Date().toISOString(),
      deletedBy: { type: 'member', id: workspace.member.id, name: 'Ada Lovell' },
      expiresAt: addDays(new Date(), 30).toISOString(),
      ...entryValues,
    }));
    workspace.server.setResponse('GET /trash', entries, { total: entries.length });
    await renderScreen(workspace, 'Trash');
    return { ...workspace, entries };
  }

  test('describes a deleting actor whose name is null', async () => {
    await renderTrash(['Priya Raman'], { deletedBy: { type: 'system', id: null, name: null } });

    expect(await screen.findByText(/^Deleted .+ by Tercet$/)).toBeOnTheScreen();
  });

  test('offers no search when the list fails to load', async () => {
    const workspace = await createTestWorkspace();
    workspace.server.faults.failRequests('GET /trash', 403, 'FORBIDDEN');

    await renderScreen(workspace, 'Trash');

    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.queryByPlaceholderText('Search the trash')).toBeNull();
  });

  test('restores as many records as it showed', async () => {
    const { server } = await renderTrash(['Priya Raman', 'Tom Berg']);
    server.setResponse('POST /trash/restore', { recordCount: 2 });
    await pressButton('Restore all 2');

    await pressButton('Restore');

    expect(await screen.findByText('Restoring 2 records')).toBeOnTheScreen();
    expect(server.listRequests('POST /trash/restore')).toMatchObject([
      { body: { expectedCount: 2 } },
    ]);
  });

  test('offers a merge when a restore meets a newer duplicate', async () => {
    const { server, saveRecord, entries } = await renderTrash(['Priya Raman']);
    const duplicate = saveRecord('leads', { lastName: 'Raman' });
    const route = `POST /trash/${entries[0].id}/restore`;
    const details = [{ field: 'email', message: 'Taken', recordId: duplicate.id }];
    server.faults.failNextRequest(route, 409, 'DUPLICATE_RECORD', details);
    server.setResponse(route, duplicate);
    await pressButton('Restore Priya Raman');

    await pressButton('Restore and merge');

    expect(await screen.findByText('Restored and merged')).toBeOnTheScreen();
    expect(server.listRequests(route).at(-1).body).toEqual({ survivorId: duplicate.id });
  });
});
