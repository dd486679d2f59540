import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createMarketingWorkspace, SENT_VALUES } from './campaignFixtures';

const SCHEDULED_VALUES = { state: 'scheduled', scheduledAt: '2099-03-29T07:00:00.000Z' };

async function renderDetail(values, options) {
  const workspace = await createMarketingWorkspace(options);
  const campaign = workspace.saveCampaign(values);
  await renderScreen(workspace, 'CampaignDetail', { id: campaign.id });
  return { ...workspace, campaign };
}

test.each([
  ['sent', 'Sent: 104'],
  ['delivered', 'Delivered: 100'],
  ['opened', 'Opened (est.): 42'],
  ['clicked', 'Clicked: 9'],
  ['converted', 'Converted: 3'],
  ['hardBounced', /^3 hard bounces/],
  ['softBounced', /^1 soft bounce/],
  ['complained', /^1 spam report/],
  ['unsubscribed', /^2 unsubscribed/],
])('the %s stat opens its recipients', async (stat, buttonName) => {
  const { server, campaign } = await renderDetail(SENT_VALUES);
  const route = `GET /campaigns/${campaign.id}/recipients`;
  server.setResponse(route, [{ id: randomUUID(), lastName: 'Raman', email: 'priya@example.com' }]);

  await pressButton(buttonName);

  expect(await screen.findByText('priya@example.com')).toBeOnTheScreen();
  expect(server.listRequests(route)[0].query.stat).toBe(stat);
});

test('leaves skipped recipients out of the progress', async () => {
  await renderDetail({ ...SENT_VALUES, state: 'sending', recipientCount: 206 });

  expect(await screen.findByText('104 of 200 emails')).toBeOnTheScreen();
});

test('lets the rest of a paused campaign be sent after an admin resumes', async () => {
  const workspace = await createMarketingWorkspace({ role: 'admin' });
  const { id } = workspace.saveCampaign({ ...SENT_VALUES, state: 'paused', recipientCount: 206 });
  const pause = workspace.saveRecord('campaign-pauses', { reason: 'bounces', resumedAt: null });
  workspace.server.setResponse(`POST /campaign-pauses/${pause.id}/resume`, {
    ...pause,
    version: pause.version + 1,
    resumedAt: '2027-01-07T09:00:00.000Z',
  });
  await renderScreen(workspace, 'CampaignDetail', { id });
  expect(await screen.findByRole('button', { name: 'Send the rest' })).toBeDisabled();

  await pressButton('Resume');
  await pressButton('Resume campaigns');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Send the rest' })).toBeEnabled());
});

test('retries a failed campaign', async () => {
  const { server, campaign } = await renderDetail({
    ...SENT_VALUES,
    state: 'failed',
    recipientCount: 116,
    failedCount: 6,
  });
  server.setResponse(`POST /campaigns/${campaign.id}/retry`, {
    ...campaign,
    state: 'sending',
    failedCount: 0,
  });

  await pressButton('Retry 6 emails');

  expect(await screen.findByText('104 of 110 emails')).toBeOnTheScreen();
});

test('sends a scheduled campaign ahead of its time', async () => {
  const { server, campaign, listRequestBodies } = await renderDetail(SCHEDULED_VALUES);
  const route = `POST /campaigns/${campaign.id}/send`;
  server.setResponse(route, { ...campaign, ...SENT_VALUES });

  await pressButton('Send now');
  await pressButton('Send campaign');

  expect(await screen.findByText('Sending has started')).toBeOnTheScreen();
  expect(listRequestBodies(route)).toEqual([
    { scheduledAt: null, expectedVersion: campaign.version, expectedRecipientCount: 2 },
  ]);
});

test('sends nothing when the confirmation is cancelled', async () => {
  const { campaign, listRequestBodies } = await renderDetail();

  await pressButton('Send now');
  await pressButton('Cancel');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Send now' })).toBeEnabled());
  expect(listRequestBodies(`POST /campaigns/${campaign.id}/send`)).toEqual([]);
});

test('says why a scheduled campaign returned to draft', async () => {
  await renderDetail({ errorCode: 'NO_RECIPIENTS' });

  expect(await screen.findByText(/^Nobody in this audience can be emailed/)).toBeOnTheScreen();
});

test('duplicates a campaign without its send time', async () => {
  const { listOutboxItems } = await renderDetail(SCHEDULED_VALUES);

  await pressButton('More actions');
  await pressButton('Duplicate');

  await waitFor(() =>
    expect(listOutboxItems()).toMatchObject([
      {
        op: 'create',
        payload: { name: 'Winter update (copy)', subject: 'What is new', scheduledAt: null },
      },
    ]),
  );
});

test('offers a manager no action that changes a campaign', async () => {
  await renderDetail({}, { role: 'manager' });

  expect(await screen.findByText('2 recipients')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Send|Edit|More actions)/ })).toBeNull();
});
