import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { SHARE_DESCRIPTION_CASES, SHARE_IMAGE_CASES } from '../../fixtures/contentCases.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { uploadImageFixture } from '../../helpers/imageFixtures.js';
import { publishPageFixture } from '../../helpers/marketingFixtures.js';

const CONTENT =
  '# Spring\n\n![Van](https://shop.example/van.jpg)\n\n[Join](#form "button")\n\nSave **15%** now.';

let admin;

beforeAll(async () => {
  admin = await createAdminClient();
});

async function readSharingTags(page, query = {}) {
  const { text } = await createHttpClient().get(new URL(page.url).pathname).query(query);
  const matches = text.matchAll(/<meta property="og:([\w:]+)" content="([^"]*)">/g);
  return Object.fromEntries([...matches].map(([, name, content]) => [name, content]));
}

test("defaults to the page's first paragraph and first image", async () => {
  const page = await publishPageFixture(admin, { content: CONTENT });

  expect(await readSharingTags(page)).toMatchObject({
    title: 'Spring offer',
    url: page.url,
    description: 'Save 15% now.',
    image: 'https://shop.example/van.jpg',
  });
});

test.each(SHARE_DESCRIPTION_CASES)(
  'the default description of %j is %j',
  async (content, expected) => {
    const page = await publishPageFixture(admin, { content });

    expect((await readSharingTags(page)).description).toBe(expected);
  },
);

test.each(SHARE_IMAGE_CASES)('the default image of %j is %s', async (content, expected) => {
  const page = await publishPageFixture(admin, { content });

  expect((await readSharingTags(page)).image).toBe(expected);
});

test("prefers the page's own description and image", async () => {
  const { url } = await uploadImageFixture(admin);
  const values = { content: CONTENT, shareDescription: '"Big" <news>', shareImageUrl: url };

  const page = await publishPageFixture(admin, values);

  expect(await readSharingTags(page)).toMatchObject({
    description: '&quot;Big&quot; &lt;news&gt;',
    image: url,
    'image:width': '60',
  });
});

test("keeps a post's ref in the shared URL", async () => {
  const page = await publishPageFixture(admin);
  const ref = randomUUID();

  expect((await readSharingTags(page, { ref })).url).toBe(`${page.url}?ref=${ref}`);
});
