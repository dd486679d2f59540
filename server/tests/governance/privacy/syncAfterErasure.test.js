import { beforeEach, describe, expect, test } from 'vitest';
import { generateEmail } from '../../helpers/accountFixtures.js';
import { erasePerson } from '../../helpers/privacyFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { createSalesScenario, SALES_PROVIDERS } from '../../helpers/vendorFixtures.js';

describe.each(SALES_PROVIDERS)('a sync with %s', (provider) => {
  let scenario;
  let admin;
  let email;

  beforeEach(async () => {
    scenario = await createSalesScenario(provider);
    admin = scenario.admin;
    email = generateEmail();
    scenario.addLead({ email });
  });

  async function listNames() {
    const people = [...(await admin.getData('/leads')), ...(await admin.getData('/contacts'))];
    return people.map(({ name, lastName }) => name ?? lastName);
  }

  test('does not import a person who was erased before the connection', async () => {
    await erasePerson(admin, email);

    await scenario.connectAccount();

    expect(await listNames()).toEqual([]);
  });

  test('neither brings back a linked person, nor sends their anonymous record', async () => {
    await scenario.connectWithWriteBack();
    await erasePerson(admin, email);
    await queryWorkspace(
      admin,
      "UPDATE integrations SET cursors = '{}' WHERE workspace_id = $workspaceId",
    );

    const preview = await admin.getData(await scenario.buildPath('/write-back-preview'));
    await scenario.runSync();

    expect(preview).toMatchObject({ updateCount: 0, unsentCounts: { leads: 0 } });
    expect(await listNames()).toEqual(['Erased person']);
  });
});
