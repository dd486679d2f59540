import { subMinutes } from 'date-fns/subMinutes';
import { describe, expect, test } from 'vitest';
import { buildUpdateItem } from '../../helpers/apiClient.js';
import { vendorMocks } from '../../helpers/testServer.js';
import { createSalesScenario, SALES_PROVIDERS } from '../../helpers/vendorFixtures.js';

const LOCAL_EDIT_AGE_MINUTES = 2;

/** Renames a synced opportunity in Tercet, edits it at the vendor, syncs, and returns both. */
async function syncConcurrentEdits(provider, { vendorChanges, vendorEditAgeMinutes }) {
  const { admin, account, addOpportunity, connectWithWriteBack, runSync } =
    await createSalesScenario(provider);
  const vendorOpportunity = addOpportunity();
  await connectWithWriteBack();
  const [importedOpportunity] = await admin.getData('/opportunities');

  const createdAt = subMinutes(new Date(), LOCAL_EDIT_AGE_MINUTES).toISOString();
  await admin.submitItem(
    buildUpdateItem('opportunities', importedOpportunity, { title: 'Local title' }, { createdAt }),
  );
  account.editRecord(vendorOpportunity, {
    ...vendorChanges,
    modifiedAt: subMinutes(new Date(), vendorEditAgeMinutes),
  });
  await runSync();

  const [opportunity] = await admin.getData('/opportunities');
  const activities = await admin.getData('/activities', { parentId: opportunity.id });
  const notes = activities
    .filter(({ event }) => event?.type === 'conflict')
    .map(({ body }) => body);
  return { vendorOpportunity, opportunity, notes };
}

describe.each(SALES_PROVIDERS)('%s', (provider) => {
  const vendorChanges = { title: 'Vendor title' };

  test("a newer vendor edit wins, and Tercet's becomes a note", async () => {
    const { vendorOpportunity, opportunity, notes } = await syncConcurrentEdits(provider, {
      vendorChanges,
      vendorEditAgeMinutes: 1,
    });

    expect([vendorOpportunity.title, opportunity.title]).toEqual(['Vendor title', 'Vendor title']);
    expect(notes).toEqual([expect.stringContaining('Replaced: “Local title” (Ada Admin')]);
  });

  test("a newer Tercet edit wins, and the vendor's becomes a note", async () => {
    const { vendorOpportunity, opportunity, notes } = await syncConcurrentEdits(provider, {
      vendorChanges,
      vendorEditAgeMinutes: 3,
    });

    expect([vendorOpportunity.title, opportunity.title]).toEqual(['Local title', 'Local title']);
    expect(notes).toEqual([
      expect.stringContaining(`Replaced: “Vendor title” (${vendorMocks[provider].name}`),
    ]);
  });

  test('edits to different fields both apply', async () => {
    const { vendorOpportunity, opportunity, notes } = await syncConcurrentEdits(provider, {
      vendorChanges: { amount: 75 },
      vendorEditAgeMinutes: 1,
    });

    expect(vendorOpportunity).toMatchObject({ title: 'Local title', amount: 75 });
    expect(opportunity).toMatchObject({ title: 'Local title', amount: '75.00' });
    expect(notes).toEqual([]);
  });
});
