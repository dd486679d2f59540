import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, renderScreen } from '../../../../dev/testing/renderApp';
import { fillField, openTab, pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { getAppServices } from '../../../app/appServices';
import { advanceLead } from '../../leads/leadActions';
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

const qualifyLead = () =>
  submitEdits((edits) =>
    advanceLead({ edits, feedback: { showSuccess: jest.fn() } }, lead, 'qualified'),
  );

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

  test('an action of two steps is one change', async () => {
    await qualifyLead();

    await pressButton('Offline — 1 change pending');

    expect(await screen.findByLabelText('Lead edited: Priya Raman')).toHaveTextContent(
      /StatusQualifiedWas: New/,
    );
  });

  test('one discard removes both steps of an action', async () => {
    await qualifyLead();
    await pressButton('Offline — 1 change pending');

    await pressButton('Discard');
    await pressButton('Discard change');

    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
  });

  test('a bulk edit is one change that counts its records', async () => {
    const leads = [lead, saveLead(workspace), saveLead(workspace)];
    await submitEdits((edits) => edits.updateRecords('leads', leads, { company: 'Fjord Cycles' }));

    await pressButton('Offline — 1 change pending');

    expect(await screen.findByText('Priya Raman and 2 others')).toBeOnTheScreen();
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

test('a rejection removes the toast that confirmed the save', async () => {
  const { syncNow } = await renderScreen(workspace, 'LeadForm', { id: lead.id });
  const releaseRequests = workspace.server.faults.blockRequests('POST /outbox');
  workspace.server.faults.rejectNextItem('DUPLICATE_LEAD');
  await fillField('Last name', 'Lund');
  await pressButton('Save lead');
  await screen.findByText('Lead saved');

  releaseRequests();
  await syncNow();

  expect(screen.queryByText('Lead saved')).toBeNull();
});

test('a list does not count a new record that was rejected', async () => {
  const { submitRejectedEdit } = await renderApp(workspace);
  await openTab(/^Leads/);

  await submitRejectedEdit('DUPLICATE_LEAD', (edits) =>
    edits.createRecord('leads', { lastName: 'Lund', status: 'new', source: 'manual', tags: [] }),
  );

  expect(await screen.findByText('Lund')).toBeOnTheScreen();
  expect(screen.getByText(/^1 lead\b/)).toBeOnTheScreen();
});
