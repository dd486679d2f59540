import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { addMemberClient } from '../../helpers/accountFixtures.js';
import { createSocialScenario, SOCIAL_PROVIDERS } from '../../helpers/vendorFixtures.js';

describe.each(SOCIAL_PROVIDERS)('%s', (provider) => {
  test('offers every page of a long list, without tokens', async () => {
    const { account, authorizeAccount } = await createSocialScenario(provider);
    range(30).forEach((index) => account.addPage(`Branch ${index}`));

    const { status, availablePages } = await authorizeAccount();

    expect(status).toBe('choosing_page');
    expect(availablePages).toEqual(
      account.pages.map(({ id, name }) => ({ id: expect.stringContaining(id), name })),
    );
  });

  test('makes the chosen page a capture source', async () => {
    const { admin, connectPage } = await createSocialScenario(provider);

    const connection = await connectPage();

    expect(connection).toMatchObject({ status: 'connected', pageName: 'Acme Tools' });
    expect(await admin.getData(`/capture-sources/${connection.captureSourceId}`)).toMatchObject({
      kind: 'social',
      name: expect.stringContaining('Acme Tools'),
      enabled: true,
    });
  });

  test('refuses a page that the account does not manage', async () => {
    const { admin, authorizeAccount } = await createSocialScenario(provider);
    const { id } = await authorizeAccount();

    const response = await admin.http.post(`/social-connections/${id}/page`).send({ pageId: '1' });

    expect(response.body.error.code).toBe('PAGE_NOT_AVAILABLE');
  });

  test('reports an account without pages', async () => {
    const { account, authorizeAccount } = await createSocialScenario(provider);
    account.pages = [];

    expect(await authorizeAccount()).toMatchObject({ status: 'error', lastErrorCode: 'NO_PAGES' });
  });

  test('renews the connection when its page is chosen again', async () => {
    const { admin, account, connectPage } = await createSocialScenario(provider);
    const { id, captureSourceId } = await connectPage();
    const expectedSubscriptions = [...account.subscriptions];

    await connectPage();

    expect(await admin.getData('/social-connections')).toMatchObject([{ id, captureSourceId }]);
    expect(account.subscriptions).toEqual(expectedSubscriptions);
  });

  test('cancels the subscriptions on disconnect', async () => {
    const { admin, account, connectPage, getConnection } = await createSocialScenario(provider);
    const { id } = await connectPage();

    await admin.http.post(`/social-connections/${id}/disconnect`);

    expect(await getConnection()).toMatchObject({ status: 'disconnected' });
    expect(account.subscriptions).toEqual([]);
  });

  test('keeps the subscriptions that another workspace uses', async () => {
    const { admin, account, connectPage } = await createSocialScenario(provider);
    const { id } = await connectPage();
    const otherScenario = await createSocialScenario(provider);
    await otherScenario.connectPage(account);

    await admin.http.post(`/social-connections/${id}/disconnect`);

    expect(account.subscriptions).not.toEqual([]);
  });
});

test('subscribes to a LinkedIn ad account on the second page of the search', async () => {
  const { admin, account, authorizeAccount } = await createSocialScenario('linkedin');
  range(100).forEach((index) => account.addPage(`Branch ${index}`));
  const { id, availablePages } = await authorizeAccount();

  await admin.http
    .post(`/social-connections/${id}/page`)
    .send({ pageId: availablePages.at(-1).id });

  expect(account.subscriptions.filter(({ leadType }) => leadType === 'SPONSORED')).toMatchObject([
    { owner: { sponsoredAccount: `urn:li:sponsoredAccount:${account.pages.at(-1).id}` } },
  ]);
});

test('lets only an admin connect', async () => {
  const { admin } = await createSocialScenario('meta');
  const marketer = await addMemberClient(admin, 'marketer');

  const response = await marketer.http.post('/social-authorizations').send({ provider: 'meta' });

  expect(response.status).toBe(403);
});
