import { expect } from 'vitest';
import { socialQueue } from '../../../src/queues/socialQueue.js';
import { readData } from '../../helpers/apiClient.js';
import { uploadImageFixture } from '../../helpers/imageFixtures.js';
import { publishPageFixture } from '../../helpers/marketingFixtures.js';
import { createSocialScenario, waitForJobEnd } from '../../helpers/vendorFixtures.js';

export const BODY = 'Spring sale (20% off) for @everyone_here #tools';

/** Returns a draft post on a connected page of `provider`, and the actions on that post. */
export async function createPostScenario(provider) {
  const { admin, account, connectPage, getConnection } = await createSocialScenario(provider);
  const connection = await connectPage();
  const post = await admin.createRecord('social-posts', {
    connectionId: connection.id,
    body: BODY,
  });
  const path = `/social-posts/${post.id}`;

  async function waitForOutcome() {
    await expect.poll(async () => (await admin.getData(path)).status).toMatch(/published|failed/);
    await waitForJobEnd(socialQueue.name, post.id);
    return admin.getData(path);
  }

  async function linkLandingPage() {
    const page = await publishPageFixture(admin, { fields: ['email'] });
    await admin.updateRecord('social-posts', post, { landingPageId: page.id });
    return page;
  }

  async function addImage() {
    const { url } = await uploadImageFixture(admin);
    await admin.updateRecord('social-posts', post, { imageUrl: url });
    return url;
  }

  const requestPublication = (body = {}) => admin.http.post(`${path}/publish`).send(body);
  const publishPostAndWait = () => readData(requestPublication()).then(waitForOutcome);
  return {
    admin,
    account,
    post,
    path,
    getConnection,
    waitForOutcome,
    linkLandingPage,
    addImage,
    requestPublication,
    publishPostAndWait,
  };
}
