import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';

const EMAIL = 'dora@home.example';

let admin;
let webForm;

beforeEach(async () => {
  admin = await createAdminClient();
  webForm = await admin.createRecord('capture-sources', { kind: 'web_form', name: 'Website' });
});

function submitForm(fields) {
  const { pathname, search } = new URL(webForm.url);
  return createHttpClient()
    .post(pathname + search)
    .send({ email: EMAIL, ...fields })
    .expect(200);
}

async function countRepeatNotifications(client) {
  const notifications = await client.getData('/notifications');
  return notifications.filter(({ kind }) => kind === 'lead_recaptured').length;
}

test('fills blank fields, adds the phone number and overwrites nothing', async () => {
  await submitForm({ first_name: 'Dora', phone: '555 0101' });

  await submitForm({ name: 'Dora Marsh', phone: '555 0199', job_title: 'Buyer' });

  expect(await admin.getData('/leads')).toMatchObject([
    {
      firstName: 'Dora',
      lastName: 'Marsh',
      jobTitle: 'Buyer',
      phone: '555 0101',
      otherPhones: ['555 0199'],
    },
  ]);
});

test('finds the lead by one of its other addresses', async () => {
  const lead = await createLeadFixture(admin, { email: 'dora@work.example', otherEmails: [EMAIL] });

  await submitForm();

  expect(await admin.getData('/leads')).toEqual([
    { ...lead, otherSourceRefs: [expect.any(String)], version: lead.version + 1 },
  ]);
});

test('a captured lead without a name can be edited', async () => {
  await submitForm();
  const [lead] = await admin.getData('/leads');

  const updatedLead = await admin.updateRecord('leads', lead, { status: 'contacted' });

  expect(updatedLead).toMatchObject({ status: 'contacted', lastName: '' });
});

test('notifies only the owner of an assigned lead', async () => {
  const rep = await addMemberClient(admin, 'rep');
  await createLeadFixture(rep, { email: EMAIL });

  await submitForm();

  expect(await countRepeatNotifications(rep)).toBe(1);
  expect(await countRepeatNotifications(admin)).toBe(0);
});

test('notifies the managers of a disqualified lead without an owner', async () => {
  const manager = await addMemberClient(admin, 'manager');
  await admin.createRecord('leads', {
    lastName: 'Marsh',
    email: EMAIL,
    status: 'disqualified',
    disqualifyReason: 'No budget',
  });

  await submitForm({ message: 'We have budget now' });

  expect(await countRepeatNotifications(manager)).toBe(1);
});

test.each([{ active: false }, { role: 'agent' }])(
  'notifies the managers when the owner has %j',
  async (changes) => {
    const rep = await addMemberClient(admin, 'rep');
    await createLeadFixture(rep, { email: EMAIL });
    await admin.http.patch(`/members/${rep.member.id}`).send(changes).expect(200);

    await submitForm();

    expect(await countRepeatNotifications(admin)).toBe(1);
  },
);
