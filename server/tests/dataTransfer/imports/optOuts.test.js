import { beforeEach, describe, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  importFile,
  listIssueCodes,
  undoImport,
  uploadFile,
} from '../../helpers/importFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

async function listSuppressions(client = admin) {
  const suppressions = await client.getData('/suppressions');
  return suppressions.map(({ email, reason }) => `${email} ${reason}`).sort();
}

test.each([
  ['Unsubscribed from all email', 'true', 'false', 'unsubscribed'],
  ['Opted out of email: Marketing Information', 'Yes', '', 'unsubscribed'],
  ['HASOPTEDOUTOFEMAIL', '1', '0', 'unsubscribed'],
  ['UNSUB_TIME', '2026-03-04 10:00:00', '', 'unsubscribed'],
  ['Do not allow Bulk Emails', 'Do Not Allow', 'Allow', 'unsubscribed'],
  ['Person - Marketing status', 'Unsubscribed', 'No consent', 'unsubscribed'],
  ['Status', 'unsubscribed', 'subscribed', 'unsubscribed'],
  ['Email status', 'cleaned', 'subscribed', 'bounced'],
  ['Email status', 'Spam complaint', 'Active', 'complained'],
  ['Email hard bounce reason', 'UNKNOWN_USER', '', 'bounced'],
  ['Marketing consent', 'Consent denied', 'Consent given', 'unsubscribed'],
  ['Marketing consent', 'Not consented', 'Consented', 'manual'],
  ['Newsletter opt-in', 'No', 'Yes', 'manual'],
  ['Accepts Email Marketing', 'no', 'yes', 'manual'],
])('reads "%s" with the values %j and %j', async (header, optOutText, otherText, reason) => {
  const content = `Email,${header}\nana@example.com,${optOutText}\nbo@example.com,${otherText}`;

  await importFile(admin, 'contacts', content);

  expect(await listSuppressions()).toEqual([`ana@example.com ${reason}`]);
});

test.each(['Fax Opt Out', 'SMS opt-out', 'Unsubscribe link'])('skips "%s"', async (header) => {
  const draft = await readData(uploadFile(admin, 'leads', `Email,${header}\nana@example.com,1`));

  expect(draft.mapping[header]).toBeNull();
});

test('suppresses every address of a skipped duplicate and of a rejected row', async () => {
  await createLeadFixture(admin, { email: 'ana@example.com' });
  const content = 'Email,Opt out\nana@example.com;a@example.org,yes\nbo@example.com,yes,extra';

  const result = await importFile(admin, 'leads', content, { duplicateAction: 'skip' });

  expect(result).toMatchObject({ duplicateCount: 1, rejectedCount: 1 });
  expect(await listSuppressions()).toHaveLength(3);
});

test('carries an opt-out through an export of leads', async () => {
  await importFile(admin, 'leads', 'Email,Opt out\nana@example.com,yes\nbo@example.com,no');
  const otherAdmin = await createAdminClient();

  await importFile(otherAdmin, 'leads', (await admin.http.get('/exports/leads')).text);

  expect(await listSuppressions(otherAdmin)).toEqual(['ana@example.com unsubscribed']);
});

describe('a suppression list', () => {
  test('can be a column of addresses without a header', async () => {
    const content = 'ana@example.com\nbo@example.com\nANA@example.com';

    const result = await importFile(admin, 'suppressions', content);

    expect(result).toMatchObject({ createdCount: 2, duplicateCount: 1 });
    expect(await listSuppressions()).toEqual(['ana@example.com manual', 'bo@example.com manual']);
  });

  test('does not suppress the subscribers in it', async () => {
    const content = 'Email,Status\nana@example.com,unsubscribed\nbo@example.com,subscribed';

    const result = await importFile(admin, 'suppressions', content);

    expect(await listIssueCodes(admin, result)).toEqual([[], ['NOT_OPTED_OUT']]);
  });

  test('turns a manual suppression into an opt-out', async () => {
    await admin.createRecord('suppressions', { email: 'ana@example.com' });

    await importFile(admin, 'suppressions', 'Email,Reason\nana@example.com,Unsubscribed');

    expect(await listSuppressions()).toEqual(['ana@example.com unsubscribed']);
  });

  test('keeps its opt-outs after an undo', async () => {
    const content = 'Email,Reason\nana@example.com,Unsubscribed\nbo@example.com,Manual';

    await undoImport(admin, await importFile(admin, 'suppressions', content));

    expect(await listSuppressions()).toEqual(['ana@example.com unsubscribed']);
  });
});
