import { expect, test } from 'vitest';
import { createAdminClient, FIXTURE_PASSWORD } from '../../helpers/accountFixtures.js';
import { createHttpClient, createMemberClient, readData } from '../../helpers/apiClient.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';

const postData = (path, body) => readData(createHttpClient().post(path).send(body));

test('a session sends another workspace’s outbox without switching to it', async () => {
  const admin = await createAdminClient();
  await admin.http.post('/workspaces').send({ name: 'Fjord Cycles', currency: 'EUR' });
  const credentials = { email: admin.user.email, password: FIXTURE_PASSWORD };
  const { refreshToken } = await postData('/auth/login', credentials);

  const request = { refreshToken, workspaceId: admin.workspace.id, switchesWorkspace: false };
  const { accessToken } = await postData('/auth/refresh', request);
  await createLeadFixture(createMemberClient({ ...admin, accessToken }));

  expect(await admin.getData('/leads')).toHaveLength(1);
  const nextTokens = await postData('/auth/refresh', { refreshToken });
  const { workspace } = await readData(createHttpClient(nextTokens.accessToken).get('/me'));
  expect(workspace.name).toBe('Fjord Cycles');
});
