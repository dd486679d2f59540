import { beforeEach, expect, test } from 'vitest';
import { generateEmail } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import {
  createSenderClient,
  getMessageLinks,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';
import { erasePerson } from '../../helpers/privacyFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';

let admin;
let email;
let unsubscribe;

beforeEach(async () => {
  admin = await createSenderClient();
  email = generateEmail();
  await createLeadFixture(admin, { email });
  await sendCampaignFixture(admin);
  const { unsubscribePath } = getMessageLinks(email);
  unsubscribe = () => createHttpClient().post(unsubscribePath).expect(200);
});

async function countMailsAfterReturn() {
  await createLeadFixture(admin, { email: email.toUpperCase() });
  await createLeadFixture(admin, { email: generateEmail() });
  return (await sendCampaignFixture(admin)).stats.sent - 1;
}

test('a person who returns after their erasure gets campaigns if they never opted out', async () => {
  await erasePerson(admin, email);

  expect(await countMailsAfterReturn()).toBe(1);
});

test('a person who returns after their erasure gets none if they opted out before it', async () => {
  await unsubscribe();

  await erasePerson(admin, email);

  expect(await countMailsAfterReturn()).toBe(0);
});

test('a person who returns after their erasure gets none if they opted out after it, which stores no address', async () => {
  await erasePerson(admin, email);

  await unsubscribe();

  expect([await admin.getData('/suppressions'), await countMailsAfterReturn()]).toEqual([[], 0]);
});
