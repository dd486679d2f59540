import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { chooseOption, fillField, pressButton } from '../../../../dev/testing/screenActions';
import { createMarketingWorkspace, SENT_VALUES, setAudience } from './campaignFixtures';

let workspace;

beforeEach(async () => {
  workspace = await createMarketingWorkspace();
});

async function renderEditor(values) {
  const campaign = workspace.saveCampaign(values);
  const app = await renderScreen(workspace, 'CampaignForm', { id: campaign.id });
  return { ...app, campaign };
}

test.each([
  ['subject', 'Add a subject before sending.'],
  ['body', 'Write a message before sending.'],
])('refuses to send without a %s', async (field, expectedMessage) => {
  await renderEditor({ [field]: '' });

  await pressButton('Send now');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('refuses to send without a recipient', async () => {
  setAudience(workspace, { recipientCount: 0 });
  await renderEditor();

  await pressButton('Send now');

  expect(await screen.findByText(/^Nobody in this audience can be emailed/)).toBeOnTheScreen();
});

test('counts the audience again after the segment changes', async () => {
  await renderEditor();
  await screen.findByText('Nobody is skipped.');
  setAudience(workspace, {
    recipientCount: 1,
    skippedCount: 3,
    suppressedCount: 1,
    missingEmailCount: 2,
  });

  await fillField('Tags', 'vip');

  expect(
    await screen.findByText('3 skipped: 1 on the suppression list, 2 without an email address.'),
  ).toBeOnTheScreen();
  expect(workspace.listRequestBodies('POST /campaign-audience').at(-1).segment.tags).toEqual([
    'vip',
  ]);
});

test('saves only the changed field of a draft', async () => {
  const { campaign } = await renderEditor();

  await fillField('Subject', 'Spring prices');
  await pressButton('Save draft');

  await waitFor(() => expect(workspace.listOutboxItems()).toHaveLength(1));
  expect(workspace.listOutboxItems()[0].payload).toEqual({
    id: campaign.id,
    subject: 'Spring prices',
  });
});

test('does not send the previous text when the edit did not reach the server', async () => {
  const { campaign } = await renderEditor();
  workspace.server.faults.rejectNextItem('VALIDATION_FAILED', 422);

  await fillField('Subject', 'Spring prices');
  await pressButton('Send now');
  await pressButton('Send campaign');

  expect(await screen.findByText(/^One of the values was not accepted/)).toBeOnTheScreen();
  expect(workspace.listRequestBodies(`POST /campaigns/${campaign.id}/send`)).toEqual([]);
});

describe('a new campaign whose send was cancelled', () => {
  let app;

  beforeEach(async () => {
    app = await renderScreen(workspace, 'CampaignForm');
    await fillField('Name', 'Spring');
    await fillField('Subject', 'Spring prices');
    await fillField('Message', 'Hello');
    await pressButton('Send now');
    await pressButton('Cancel');
  });

  test('stays as a draft, so the editor closes without a question', async () => {
    await pressButton('Close');

    await waitFor(() => expect(screen.queryByText('New campaign')).toBeNull());
    expect(workspace.listRecords('campaigns')).toMatchObject([{ name: 'Spring' }]);
  });

  test('asks before a later change is discarded', async () => {
    await fillField('Name', 'Spring sale');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is updated by the next save and not created again', async () => {
    await fillField('Tags', 'vip');
    await pressButton('Save draft');
    await app.syncNow();

    expect(workspace.listOutboxItems()).toMatchObject([
      { op: 'create', payload: { segment: { tags: [] } } },
      { op: 'update', payload: { segment: { tags: ['vip'] } } },
    ]);
  });
});

test('sends unsaved text as a test', async () => {
  workspace.server.setResponse('POST /campaign-tests', { email: 'ada@example.com' });
  await renderEditor();

  await fillField('Message', 'Unsaved text');
  await pressButton('Send me a test');

  expect(await screen.findByText('Test sent to ada@example.com')).toBeOnTheScreen();
  expect(workspace.listRequestBodies('POST /campaign-tests')).toEqual([
    { subject: 'What is new', body: 'Unsaved text' },
  ]);
});

test('allows only saving a draft while offline', async () => {
  const { syncNow } = await renderEditor();

  workspace.server.faults.setReachable(false);
  await syncNow();

  expect(screen.getByRole('button', { name: 'Send now' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save draft' })).toBeEnabled();
});

test('does not open a sent campaign for editing', async () => {
  await renderEditor(SENT_VALUES);

  expect(await screen.findByText('No longer a draft')).toBeOnTheScreen();
});

test('a new campaign leaves out disqualified leads', async () => {
  await renderScreen(workspace, 'CampaignForm');
  await screen.findByText('Nobody is skipped.');

  const [{ segment }] = workspace.listRequestBodies('POST /campaign-audience');
  expect(segment.statuses).toEqual(['new', 'contacted', 'qualified', 'converted']);
});

test('a new campaign goes to contacts when the workspace has no leads', async () => {
  workspace.saveRecord('contacts', { name: 'Elin Lund', email: 'elin@example.com', tags: [] });

  await renderScreen(workspace, 'CampaignForm');

  expect(await screen.findByRole('radio', { name: 'Contacts' })).toBeChecked();
});

test('saves contacts who are not customers, without the filters of leads', async () => {
  await renderEditor({ segment: { statuses: ['new'], tags: [], minScore: 50 } });

  await chooseOption('Contacts');
  await pressButton('More filters');
  await pressButton('Customer or not');
  await chooseOption(/^Not customers yet/);
  await pressButton('Done');
  await pressButton('Save draft');

  await waitFor(() => expect(workspace.listSentPayloads()).toHaveLength(1));
  expect(workspace.listSentPayloads()[0].segment).toEqual({
    entities: ['contacts'],
    statuses: [],
    tags: [],
    isCustomer: false,
  });
});

test('spreads a campaign above the daily limit over days', async () => {
  const sendingLimit = { dailyLimit: 100, remainingCount: 40, isRising: true };
  setAudience(workspace, { recipientCount: 120, sendingLimit });
  const { campaign } = await renderEditor();
  const route = `POST /campaigns/${campaign.id}/send`;
  workspace.server.setResponse(route, { ...campaign, ...SENT_VALUES });
  await screen.findByText(/^Your daily limit covers 40 on the first day. The other 80 follow/);

  await pressButton('Send now');
  await pressButton('Send campaign');

  await waitFor(() =>
    expect(workspace.listRequestBodies(route)).toMatchObject([{ spreadsOverDays: true }]),
  );
});
