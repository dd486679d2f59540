import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { buildPreferenceKey } from '../../../preferences/preferencesSlice';
import { createBillingError } from '../../../platform/billingError';

const PLAN_STORAGE_KEY = buildPreferenceKey('', 'planId');

let workspace;
let billing;
let storage;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  ({ billing, storage } = workspace.platform);
});

test('states that a plan renews automatically', async () => {
  await renderScreen(workspace, 'Plan');

  expect(await screen.findByText(/renews automatically each month/)).toBeOnTheScreen();
});

test.each([
  ['Terms of Use', 'terms'],
  ['Privacy Policy', 'privacy'],
])('links to the %s', async (label, documentName) => {
  await renderScreen(workspace, 'Plan');

  await pressControl('link', label);

  expect(workspace.platform.links.openedUrls).toEqual([billing.legalUrls[documentName]]);
});

test('shows a purchased plan', async () => {
  await renderScreen(workspace, 'Plan');

  await pressButton('Choose Team');

  expect(await screen.findByLabelText('Current plan: Team')).toBeOnTheScreen();
});

test('stores a purchased plan', async () => {
  await renderScreen(workspace, 'Plan');

  await pressButton('Choose Team');

  await screen.findByText('Subscribed');
  expect(await storage.getItem(PLAN_STORAGE_KEY)).toBe('"team"');
});

test.each([
  ['cancelled', /^Purchase cancelled/],
  ['refused', /^The store declined this purchase/],
  ['unreachable', /^Can’t reach the store/],
])('keeps the plan when the purchase outcome is %s', async (outcome, expectedMessage) => {
  await renderScreen(workspace, 'Plan');
  await screen.findByText('$29.00');
  billing.setOutcome(outcome);

  await pressButton('Choose Team');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Current plan: Free')).toBeOnTheScreen();
});

test('reports a payment that awaits approval', async () => {
  jest
    .spyOn(billing, 'purchase')
    .mockRejectedValue(createBillingError('PURCHASE_PENDING', 'Payment is pending'));
  await renderScreen(workspace, 'Plan');

  await pressButton('Choose Team');

  expect(await screen.findByText(/^Your payment is waiting for approval/)).toBeOnTheScreen();
});

test('reports a downgrade that the store defers', async () => {
  await billing.purchase('business');
  jest.spyOn(billing, 'purchase').mockResolvedValue({ planId: 'business' });
  await renderScreen(workspace, 'Plan');

  await pressButton('Choose Team');

  expect(
    await screen.findByText('Your plan changes to Team when it next renews.'),
  ).toBeOnTheScreen();
});

test('keeps the stored plan in effect while the store is unreachable', async () => {
  await storage.setItem(PLAN_STORAGE_KEY, '"business"');
  billing.setOutcome('unreachable');

  await renderScreen(workspace, 'Plan');

  expect(await screen.findByLabelText('Last known plan: Business')).toBeOnTheScreen();
});

test('replaces the stored plan when the subscription has ended', async () => {
  await storage.setItem(PLAN_STORAGE_KEY, '"business"');

  await renderScreen(workspace, 'Plan');

  expect(await screen.findByLabelText('Current plan: Free')).toBeOnTheScreen();
});

test('restores a purchase from another phone', async () => {
  await renderScreen(workspace, 'Plan');
  await screen.findByText('$29.00');
  await billing.purchase('team');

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
  await renderScreen(workspace, 'Plan');

  await pressButton('Restore purchases');

  expect(
    await screen.findByText('This store account has no purchase to restore.'),
  ).toBeOnTheScreen();
});
