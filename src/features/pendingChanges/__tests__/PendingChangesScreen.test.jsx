import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { getAppServices } from '../../../app/appServices';
import { saveLead } from '../../leads/__tests__/leadFixtures';

let workspace;
let lead;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  lead = saveLead(workspace, { firstName: 'Priya', lastName: 'Raman', ownerId: null, phone: null });
});

/** Makes the edits, and waits for the sync attempt that follows. */
function submitEdits(makeEdits) {
  const { workspaceSync } = getAppServices(workspace.platform).session.getState();
  return act(async () => {
    const result = await makeEdits(workspaceSync.edits);
    await workspaceSync.requestSync();
    return result;
  });
}

const updateLead = (values) => submitEdits((edits) => edits.updateRecord('leads', lead, values));

describe('while the server does not answer', () => {
  beforeEach(async () => {
    await renderApp(workspace);
    workspace.server.faults.setReachable(false);
  });

  test('the banner counts the pending changes', async () => {
    await updateLead({ phone: '555 0101' });
    expect(screen.getByText('Offline — 1 change pending')).toBeOnTheScreen();

    await updateLead({ company: 'Northfield Labs' });
    expect(screen.getByText('Offline — 2 changes pending')).toBeOnTheScreen();
  });

  test('the banner opens each change in the user’s words', async () => {
    await updateLead({ status: 'contacted', ownerId: workspace.member.id });

    await pressButton('Offline — 1 change pending');

    expect(await screen.findByLabelText('Lead edited: Priya Raman')).toHaveTextContent(
      /StatusContactedWas: NewOwnerAda Lovell/,
    );
  });

  test('a conversion shows its amount and date', async () => {
    const payload = { leadId: lead.id, amount: '1400.00', closeDate: '2020-03-05' };
    await submitEdits((edits) =>
      edits.submitCommand('lead-conversions', payload, { effects: [], record: lead }),
    );

    await pressButton('Offline — 1 change pending');

    expect(await screen.findByLabelText('Lead converted: Priya Raman')).toHaveTextContent(
      /Amount\$1,400.*Mar 5, 2020/,
    );
  });
});

describe('a change to a deleted record', () => {
  beforeEach(async () => {
    await renderScreen(workspace, 'PendingChanges');
    workspace.server.faults.rejectNextItem('RECORD_DELETED');
    workspace.server.records.deleteRecord(workspace.workspace.id, 'leads', lead.id);
    await updateLead({ phone: '555 0101' });
  });

  test('stays readable', () => {
    expect(screen.getByLabelText('Lead edited: Priya Raman')).toHaveTextContent(
      /Phone555 0101Someone deleted this record\./,
    );
  });

  test('offers neither Edit nor Retry', () => {
    expect(screen.queryByRole('button', { name: /^(Edit|Retry)$/ })).toBeNull();
  });
});

describe('a rejected change', () => {
  beforeEach(async () => {
    await renderScreen(workspace, 'PendingChanges');
    workspace.server.faults.rejectNextItem('LIMIT_REACHED');
  });

  test('shows in the banner while online', async () => {
    await updateLead({ phone: '555 0101' });

    expect(screen.getByText('1 change couldn’t be saved')).toBeOnTheScreen();
  });

  test('is sent again by Retry', async () => {
    await updateLead({ phone: '555 0101' });

    await pressButton('Retry');

    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
    expect(workspace.listRecords('leads')).toMatchObject([{ phone: '555 0101' }]);
  });

  test('is discarded with the changes that wait for it, after a confirmation', async () => {
    const parentId = await submitEdits((edits) =>
      edits.createRecord('leads', { lastName: 'Lund' }),
    );
    await submitEdits((edits) =>
      edits.createRecord('activities', { parentId, kind: 'note', body: 'Call back' }),
    );
    expect(screen.getByLabelText('Note added: Call back')).toHaveTextContent(/Waiting/);

    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' })[0]);
    await pressButton('Discard 2 changes');

    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
  });

  test('is reported to a member who is then deactivated', async () => {
    await updateLead({ phone: '555 0101' });
    workspace.saveRecord('members', { id: workspace.member.id, active: false });

    await act(getAppServices(workspace.platform).session.reloadProfile);

    expect(await screen.findByText('1 unsent change in Acme Supply')).toBeOnTheScreen();
  });
});
