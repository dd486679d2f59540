import { beforeEach, describe, expect, test } from 'vitest';
import {
  addMemberClient,
  createAdminClient,
  FIXTURE_PASSWORD,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import {
  getWrongCode,
  readCodes,
  requestResetCodes,
  waitForMail,
} from '../../helpers/sessionFixtures.js';
import { enableTwoStep } from '../../helpers/twoStepFixtures.js';

let admin;
let rep;

beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep', 'Ravi Shah');
});

describe.each([
  [
    'member_account_deleted',
    () => rep.http.post('/me/delete').send({ password: FIXTURE_PASSWORD }),
  ],
  ['member_left', () => rep.http.post(`/workspaces/${rep.workspace.id}/leave`)],
])('%s', (kind, postDeparture) => {
  test('notifies the admin of open records', async () => {
    await rep.createRecord('leads', { lastName: 'Raman' });

    await readData(postDeparture());

    expect(await admin.getData('/notifications')).toMatchObject([{ kind, title: 'Ravi Shah' }]);
  });

  test('notifies nobody without open records', async () => {
    await readData(postDeparture());

    expect(await admin.getData('/notifications')).toEqual([]);
  });
});

describe('public page', () => {
  function postPage({ email }, values) {
    return createHttpClient()
      .post('/public/delete-account')
      .type('form')
      .send({ email, ...values });
  }

  async function requestCode(user) {
    await postPage(user);
    return readCodes(await waitForMail(user.email, 'Delete your account')).code;
  }

  test('states that sign-ins lose their device and IP address', async () => {
    const response = await createHttpClient().get('/public/delete-account');

    expect(response.text).toContain('sign-ins, without device or IP address');
  });

  test('deletes the account with the mailed code', async () => {
    const response = await postPage(rep.user, { code: await requestCode(rep.user) });

    expect(response.text).toContain('Your account was deleted');
    expect(await rep.http.get('/me')).toHaveProperty('status', 401);
  });

  test.each([
    ['a wrong code', async () => getWrongCode(await requestCode(rep.user))],
    ['a password reset code', async () => (await requestResetCodes(rep.user)).code],
    ['an empty code', async () => ''],
  ])('keeps the account after %s', async (_name, getCode) => {
    const response = await postPage(rep.user, { code: await getCode() });

    expect(response.text).toContain('That code is wrong');
    expect(await rep.http.get('/me')).toHaveProperty('status', 200);
  });

  test('asks for the second step', async () => {
    const { nextCode } = await enableTwoStep(rep);
    const code = await requestCode(rep.user);

    const firstResponse = await postPage(rep.user, { code });
    const secondResponse = await postPage(rep.user, { code, twoStepCode: nextCode });

    expect(firstResponse.text).toContain('name="twoStepCode"');
    expect(secondResponse.text).toContain('Your account was deleted');
  });

  test("names the last admin's workspace", async () => {
    const response = await postPage(admin.user, { code: await requestCode(admin.user) });

    expect(response.text).toContain('You are the only admin of Acme');
  });

  test('does not reveal that an address is unknown', async () => {
    expect((await postPage({ email: generateEmail() })).text).toContain('a code is on its way');
  });

  test('shows an invalid address again as text', async () => {
    const response = await postPage({ email: '"><b>ravi' });

    expect(response).toMatchObject({ status: 400, type: 'text/html' });
    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;ravi"');
  });
});
