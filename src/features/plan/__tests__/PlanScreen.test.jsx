import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const GIGABYTE = 1024 ** 3;
const TEAM_LIMITS = { memberCount: 25, storageByteCount: 25 * GIGABYTE, campaignMailCount: null };

const FREE_PLAN = {
  planId: 'free',
  subscription: null,
  limits: { memberCount: 3, storageByteCount: GIGABYTE, campaignMailCount: 1000 },
  usage: {
    memberCount: 2,
    invitationCount: 1,
    storageByteCount: GIGABYTE / 4,
    campaignMailCount: 40,
  },
  isUnverified: false,
  offers: ['team', 'business'].map((planId) => ({ planId, limits: TEAM_LIMITS })),
  stores: ['app_store'],
};

let workspace;
let server;
let billing;

function buildPaidPlan(planId, buyerMemberId = null) {
  const subscription = { store: 'app_store', expiresAt: '2099-01-15T12:00:00.000Z', buyerMemberId };
  return { ...FREE_PLAN, planId, subscription, limits: TEAM_LIMITS };
}

async function renderOffers() {
  await renderScreen(workspace, 'Plan');
  await screen.findByText('$29.00');
}

beforeEach(async () => {
  workspace = await createTestWorkspace();
  ({ server } = workspace);
  ({ billing } = workspace.platform);
  server.setResponse('GET /plan', FREE_PLAN);
  server.setResponse('POST /plan/receipts', buildPaidPlan('team'));
});

test('shows the use of each limit, and what a reached limit stops', async () => {
  await renderOffers();

  expect(screen.getByText('256 MB of 1 GB')).toBeOnTheScreen();
  expect(screen.getByText('40 of 1,000')).toBeOnTheScreen();
  expect(screen.getByText(/^Includes 1 open invitation\. Nobody new can join/)).toBeOnTheScreen();
});

test('offers nothing on a server without plans', async () => {
  server.setResponse('GET /plan', { ...FREE_PLAN, offers: [] });

  await renderScreen(workspace, 'Plan');

  expect(await screen.findByText(/nothing to buy/)).toBeOnTheScreen();
  expect(screen.queryByText('Restore purchases')).toBeNull();
});

test('states that a plan renews automatically', async () => {
  await renderOffers();

  expect(screen.getByText(/renews automatically each month/)).toBeOnTheScreen();
});

test.each([
  ['Terms of Use', 'terms'],
  ['Privacy Policy', 'privacy'],
])('links to the %s', async (label, documentName) => {
  await renderOffers();

  await pressControl('link', label);

  const { legalUrls, links } = workspace.platform;
  expect(links.openedUrls).toEqual([legalUrls[documentName]]);
});

test("shows a purchased plan after the server accepts the workspace's receipt", async () => {
  await renderOffers();

  await pressButton('Choose Team');

  expect(await screen.findByText(/^You’re on the Team plan/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Current plan: Team')).toBeOnTheScreen();
  expect(server.listRequests('POST /plan/receipts')[0].body.signedData).toMatch(/"workspaceId":"/);
});

test.each([
  ['cancelled', /^Purchase cancelled/],
  ['refused', /^The store declined this purchase/],
  ['unreachable', /^Can’t reach the store/],
])('keeps the plan when the purchase outcome is %s', async (outcome, expectedMessage) => {
  await renderOffers();
  billing.setOutcome(outcome);

  await pressButton('Choose Team');

  await waitFor(() => expect(screen.getByText(expectedMessage)).toBeOnTheScreen());
  expect(screen.getByLabelText('Current plan: Free')).toBeOnTheScreen();
});

test('reports a payment that awaits approval', async () => {
  billing.setOutcome('pending');
  await renderOffers();

  await pressButton('Choose Team');

  expect(await screen.findByText(/^Your payment is waiting for approval/)).toBeOnTheScreen();
});

test('reports a downgrade that the store defers', async () => {
  await billing.purchase('business', workspace.workspace.id);
  server.setResponse('GET /plan', buildPaidPlan('business'));
  server.setResponse('POST /plan/receipts', buildPaidPlan('business'));
  await renderOffers();

  await pressButton('Choose Team');

  expect(await screen.findByText(/^Your plan changes to Team when/)).toBeOnTheScreen();
});

test('says that a payment is kept when its receipt does not reach the server', async () => {
  server.faults.failRequests('POST /plan/receipts', 503, 'DATABASE_UNAVAILABLE');
  await renderOffers();

  await pressButton('Choose Team');

  await waitFor(() => expect(screen.getByText(/^Your purchase is safe/)).toBeOnTheScreen());
});

test("does not sell to a second admin, and names the plan's buyer", async () => {
  const buyer = workspace.saveRecord('members', {
    displayName: 'Noor Haddad',
    role: 'admin',
    active: true,
  });
  server.setResponse('GET /plan', buildPaidPlan('team', buyer.id));

  await renderOffers();

  expect(await screen.findByText(/^Only Noor Haddad can change/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose Business' })).toBeDisabled();
});

test('charges nothing when another admin bought a plan while the screen was open', async () => {
  await renderOffers();
  server.setResponse('GET /plan', buildPaidPlan('business'));

  await pressButton('Choose Team');

  expect(await screen.findByText(/^The workspace is now on the Business plan/)).toBeOnTheScreen();
  expect(await billing.getPlan()).toMatchObject({ planId: 'free' });
});

test('does not change a subscription that pays for another workspace', async () => {
  await billing.purchase('team', workspace.workspace.id);
  server.faults.failRequests('POST /plan/receipts', 409, 'PURCHASE_IN_USE');

  await renderOffers();

  expect(screen.getByText(/pays for another workspace/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose Business' })).toBeDisabled();
});

test('keeps the last known plan in effect while the store is unreachable', async () => {
  server.setResponse('GET /plan', buildPaidPlan('business'));
  billing.setOutcome('unreachable');

  await renderScreen(workspace, 'Plan');

  await screen.findByText(/^Can’t reach the store/);
  expect(screen.getByLabelText('Current plan: Business')).toBeOnTheScreen();
});

test('sends an existing purchase to the server when the app opens', async () => {
  await billing.purchase('team', workspace.workspace.id);

  await renderScreen(workspace, 'ApiKeys');

  await waitFor(() => expect(server.listRequests('POST /plan/receipts')).toHaveLength(1));
});

test('restores a purchase from another phone', async () => {
  await renderOffers();
  await billing.purchase('team', workspace.workspace.id);

  await pressButton('Restore purchases');

  expect(await screen.findByText('Your Team plan was restored.')).toBeOnTheScreen();
});

test('loads the offers when a restore reaches a store that was unreachable', async () => {
  billing.setOutcome('unreachable');
  await renderScreen(workspace, 'Plan');
  await screen.findByText(/^Can’t reach the store/);
  billing.setOutcome('success');

  await pressButton('Restore purchases');

  expect(await screen.findByText('$29.00')).toBeOnTheScreen();
});

test('reports that there is no purchase to restore', async () => {
  await renderOffers();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/has no purchase to restore/)).toBeOnTheScreen();
});
