import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import {
  chooseOption,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const EMAIL_STEP = { id: randomUUID(), type: 'send_email', subject: 'Thanks', body: 'Hello' };
const WAIT_STEP = { id: randomUUID(), type: 'wait', days: 2 };
const TASK_STEP = { id: randomUUID(), type: 'create_task', body: 'Call them' };

async function createSequenceWorkspace({ role, steps = [EMAIL_STEP, WAIT_STEP, TASK_STEP] } = {}) {
  const workspace = await createTestWorkspace({ role });
  const { saveRecord, server, member } = workspace;
  const sequence = saveRecord('sequences', {
    name: 'Demo',
    enabled: true,
    sendWindow: null,
    steps,
  });
  const saveLead = (values) =>
    saveRecord('leads', { status: 'new', ownerId: member.id, ...values });
  const lead = saveLead({ lastName: 'Raman', email: 'raman@example.com' });
  saveLead({ lastName: 'Lund' });

  server.setResponse(`GET /sequences/${sequence.id}/results`, {
    activeCount: 38,
    replyRate: 0.31,
    stepCounts: [
      { stepId: EMAIL_STEP.id, outcome: 'sent', count: 171 },
      { stepId: EMAIL_STEP.id, outcome: 'replied', count: 41 },
    ],
  });

  const enrollmentValues = { sequenceId: sequence.id, parentType: 'lead', parentId: lead.id };
  const saveEnrollment = (values) =>
    saveRecord('sequence-enrollments', { ...enrollmentValues, parentName: 'Raman', ...values });
  return { ...workspace, sequence, lead, enrollmentValues, saveEnrollment };
}

async function renderSequenceScreen(screenName, options) {
  const workspace = await createSequenceWorkspace(options);
  await renderScreen(workspace, screenName, { id: workspace.sequence.id });
  return workspace;
}

function renderChoiceScreen(workspace) {
  // The in-memory API would store allowsRepeat, which is not a field of the record.
  workspace.server.faults.rejectNextItem('LEAD_CLOSED');
  return renderScreen(workspace, 'SequenceChoice', workspace.enrollmentValues);
}

async function waitForPayloads({ listSentPayloads }) {
  await waitFor(() => expect(listSentPayloads()).not.toHaveLength(0));
  return listSentPayloads();
}

describe('the sequence screen', () => {
  test('opens the people behind a figure of a step', async () => {
    const workspace = await createSequenceWorkspace();
    workspace.saveEnrollment({
      status: 'stopped',
      stopReason: 'replied',
      stepResults: [{ stepId: EMAIL_STEP.id, outcome: 'replied' }],
    });
    await renderScreen(workspace, 'SequenceDetail', { id: workspace.sequence.id });

    await pressButton(/212 sent · 41 replied/);
    await openTab('Replied 41');

    expect(await screen.findByText('Stopped: they replied')).toBeOnTheScreen();
  });

  test('lists an enrollment whose parentName is null', async () => {
    const workspace = await createSequenceWorkspace();
    workspace.saveEnrollment({ status: 'active', parentName: null });

    await renderScreen(workspace, 'SequencePeople', { id: workspace.sequence.id });

    expect(await screen.findByText('Lead')).toBeOnTheScreen();
  });

  test('names the record type in the stop confirmation when parentName is null', async () => {
    const workspace = await createSequenceWorkspace();
    workspace.saveEnrollment({ status: 'active', parentName: null });
    await renderScreen(workspace, 'SequencePeople', { id: workspace.sequence.id });

    await pressButton('Stop Demo for Lead');

    expect(await screen.findByText('Stop the sequence for Lead?')).toBeOnTheScreen();
  });

  test('shows no zeros for a step that has not run', async () => {
    await renderSequenceScreen('SequenceDetail');

    expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
  });

  test('pauses the sequence', async () => {
    const workspace = await renderSequenceScreen('SequenceDetail');

    await pressControl('switch', 'Turned on');

    expect(await waitForPayloads(workspace)).toMatchObject([{ enabled: false }]);
  });

  test('lets a rep add people but not edit', async () => {
    await renderSequenceScreen('SequenceDetail', { role: 'rep' });

    expect(await screen.findByRole('button', { name: 'Add people' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit sequence' })).toBeNull();
  });
});

describe('the editor', () => {
  test('puts a wait before a second email, and keeps the id of the first', async () => {
    const workspace = await renderSequenceScreen('SequenceForm', { steps: [EMAIL_STEP] });

    await pressButton('Add step');
    await pressButton(/^Email/);
    await fillField('Message', 'Any news?');
    await pressButton('Save sequence');

    expect(await waitForPayloads(workspace)).toMatchObject([
      { steps: [EMAIL_STEP, { type: 'wait' }, { subject: '', body: 'Any news?' }] },
    ]);
  });

  test("sends only a new name, which leaves a colleague's edit of the steps intact", async () => {
    const workspace = await renderSequenceScreen('SequenceForm');

    await fillField('Name', 'Trial');
    await pressButton('Save sequence');

    expect(await waitForPayloads(workspace)).toEqual([
      { id: workspace.sequence.id, name: 'Trial' },
    ]);
  });

  test('keeps typed text when its step moves', async () => {
    const workspace = await renderSequenceScreen('SequenceForm');
    await pressButton('Call them');
    await fillField('Task', 'Visit them');

    await pressButton('Options for step 3');
    await pressButton('Move up');
    await pressButton('Save sequence');

    expect(await waitForPayloads(workspace)).toMatchObject([
      { steps: [EMAIL_STEP, { ...TASK_STEP, body: 'Visit them' }, WAIT_STEP] },
    ]);
  });

  test('asks for a subject when a reply becomes the first email', async () => {
    const reply = { ...EMAIL_STEP, id: randomUUID(), subject: '' };
    await renderSequenceScreen('SequenceForm', { steps: [EMAIL_STEP, WAIT_STEP, reply] });

    await pressButton('Options for step 1');
    await pressButton('Remove step');
    await screen.findByText('Remove this step and its text?');
    await pressButton('Remove step');
    await pressButton('Save sequence');

    expect(await screen.findByLabelText('Subject')).toHaveProp('accessibilityHint');
  });

  test('refuses two emails without a wait', async () => {
    const steps = [EMAIL_STEP, { ...EMAIL_STEP, id: randomUUID() }];
    await renderSequenceScreen('SequenceForm', { steps });

    await pressButton('Save sequence');

    expect(await screen.findByText(/^Put a wait between/)).toBeOnTheScreen();
  });
});

describe('enrolling', () => {
  test('from the sequence offers only people with an address', async () => {
    const workspace = await renderSequenceScreen('SequenceAddPeople');
    expect(await screen.findByRole('checkbox', { name: /Lund/ })).toBeDisabled();

    await pressControl('checkbox', /Raman/);
    await pressButton('Add 1 person');

    expect(await waitForPayloads(workspace)).toMatchObject([workspace.enrollmentValues]);
  });

  test('a selection skips people without an address', async () => {
    const workspace = await createSequenceWorkspace({ role: 'marketer' });
    await renderScreen(workspace, 'Leads');
    fireEvent(await screen.findByText('Raman'), 'longPress');
    await pressButton('Select all');

    await pressButton(/^Add to sequence/);
    await chooseOption(/^Demo/);
    await pressButton('Add to sequence');

    expect(await waitForPayloads(workspace)).toMatchObject([workspace.enrollmentValues]);
  });

  test('a person shows the steps of the only sequence at once', async () => {
    const workspace = await createSequenceWorkspace();

    await renderChoiceScreen(workspace);

    expect(await screen.findByText('Call them')).toBeOnTheScreen();
  });

  test('a person without consent needs "Add anyway"', async () => {
    const workspace = await createSequenceWorkspace();
    const answeredAt = '2027-01-04T09:00:00.000Z';
    const consent = { status: 'declined', wording: 'Send me news', sourceName: 'Demo', answeredAt };
    workspace.saveRecord('leads', { id: workspace.lead.id, consent });
    await renderChoiceScreen(workspace);

    await pressButton('Add anyway');

    expect(await waitForPayloads(workspace)).toMatchObject([{ overridesConsent: true }]);
  });

  test('a person again needs "Start again"', async () => {
    const workspace = await createSequenceWorkspace();
    workspace.saveEnrollment({ status: 'completed' });
    await renderChoiceScreen(workspace);

    await chooseOption(/^Demo/);
    await pressButton('Start again');

    expect(await waitForPayloads(workspace)).toMatchObject([{ allowsRepeat: true }]);
  });
});

test("stops an enrollment from the lead's screen", async () => {
  const workspace = await createSequenceWorkspace();
  const { id } = workspace.saveEnrollment({ status: 'active' });
  await renderScreen(workspace, 'LeadDetail', { id: workspace.lead.id });

  await pressButton('Stop Demo for Raman');
  await pressButton('Stop sequence');

  expect(await waitForPayloads(workspace)).toMatchObject([{ id, status: 'stopped' }]);
});
