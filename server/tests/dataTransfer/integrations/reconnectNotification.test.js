import { describe, expect, test } from 'vitest';
import { addMemberClient } from '../../helpers/accountFixtures.js';
import { createSalesScenario } from '../../helpers/vendorFixtures.js';

describe('the reconnect notification', () => {
  const kind = 'integration_reconnect_required';
  const listNotifications = (client) => client.getData('/notifications', { kind });

  test('reaches each admin and no other role', async () => {
    const { admin, account, connectAccount, runSync } = await createSalesScenario('hubspot');
    const otherAdmin = await addMemberClient(admin, 'admin');
    const manager = await addMemberClient(admin, 'manager');
    const { id } = await connectAccount();
    account.revokeAccess();

    await runSync();

    const expected = { title: 'HubSpot', parentType: 'integration', parentId: id };
    expect(await listNotifications(admin)).toMatchObject([expected]);
    expect(await listNotifications(otherAdmin)).toMatchObject([expected]);
    expect(await listNotifications(manager)).toEqual([]);
  });

  test.each([
    [1, ['forbidden', 'forbidden']],
    [1, ['forbidden', 'outage', 'forbidden']],
    [2, ['forbidden', null, 'forbidden']],
    [0, ['outage']],
  ])('is sent %i times for syncs with the faults %j', async (expectedCount, faults) => {
    const { admin, account, connectAccount, runSync } = await createSalesScenario('hubspot');
    await connectAccount();

    for (const fault of faults) {
      if (fault) {
        account.injectFault(fault);
      }
      await runSync();
    }

    expect(await listNotifications(admin)).toHaveLength(expectedCount);
  });

  test('is sent again when access is revoked after a reconnect', async () => {
    const { admin, account, connectAccount, runSync } = await createSalesScenario('hubspot');
    await connectAccount();
    account.revokeAccess();
    await runSync();
    await connectAccount();
    account.revokeAccess();

    await runSync();

    expect(await listNotifications(admin)).toHaveLength(2);
  });
});
