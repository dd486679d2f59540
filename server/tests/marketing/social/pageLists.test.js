import { expect, test } from 'vitest';
import { createSocialScenario } from '../../helpers/vendorFixtures.js';

test('offers a Facebook page that a business owns', async () => {
  const { account, authorizeAccount } = await createSocialScenario('meta');
  account.addPage('Acme Outlet').isBusinessOwned = true;

  const { availablePages } = await authorizeAccount();

  expect(availablePages.map(({ name }) => name)).toEqual(['Acme Tools', 'Acme Outlet']);
});

test('offers every LinkedIn page when the lookup of one is denied', async () => {
  const { account, authorizeAccount } = await createSocialScenario('linkedin');
  account.addPage('Acme Outlet', 77).isLookupDenied = true;

  const { availablePages } = await authorizeAccount();

  expect(availablePages.map(({ name }) => name)).toEqual(['Acme Tools', 'LinkedIn page 77']);
});
