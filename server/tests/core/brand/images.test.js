import { subDays } from 'date-fns/subDays';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { Image } from '../../../src/models/Image.js';
import { Workspace } from '../../../src/models/Workspace.js';
import { deleteUnusedImages } from '../../../src/services/core/brand/images.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { buildCreateItem } from '../../helpers/apiClient.js';
import {
  createCanvas,
  downloadImage,
  requestImageUpload,
  uploadImageFixture,
} from '../../helpers/imageFixtures.js';
import { createCampaignFixture } from '../../helpers/marketingFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function uploadAndReadMetadata(image) {
  const { url } = await uploadImageFixture(admin, image);
  return sharp((await downloadImage(url)).body).metadata();
}

test('serves a photo upright, small and without its location', async () => {
  const photo = createCanvas({ width: 2000, height: 1500 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 39/1 0/1' } })
    .jpeg();

  const { format, width, height, exif } = await uploadAndReadMetadata(photo);

  expect([format, width, height, exif]).toEqual(['jpeg', 1200, 1600, undefined]);
});

test.each([
  ['teal', { format: 'jpeg' }],
  ['transparent', { format: 'png', hasAlpha: true }],
])('converts a %s WebP to %o', async (background, expectedMetadata) => {
  const metadata = await uploadAndReadMetadata(createCanvas({ background }).webp());

  expect(metadata).toMatchObject(expectedMetadata);
});

test("keeps a GIF's frames", async () => {
  const frames = await Promise.all(
    ['teal', 'red'].map((background) => createCanvas({ background }).png().toBuffer()),
  );

  const metadata = await uploadAndReadMetadata(sharp(frames, { join: { animated: true } }).gif());

  expect(metadata).toMatchObject({ format: 'gif', pages: 2, height: 40 });
});

test('serves an image to other origins', async () => {
  const { headers } = await downloadImage((await uploadImageFixture(admin)).url);

  expect(headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test.each(['Not an image', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
  'refuses the file %s',
  async (text) => {
    const response = await requestImageUpload(admin, Buffer.from(text));

    expect(response.body.error.code).toBe('INVALID_IMAGE');
  },
);

test("refuses another workspace's image", async () => {
  const { url } = await uploadImageFixture(await createAdminClient());

  const { error } = await admin.submitItem(
    buildCreateItem('landing-pages', { title: 'Offer', slug: 'offer', shareImageUrl: url }),
  );

  expect(error.code).toBe('IMAGE_NOT_FOUND');
});

test("stops serving a deleted workspace's images", async () => {
  const { url } = await uploadImageFixture(admin);

  await Workspace.update({ deletedAt: new Date() }, { where: { id: admin.workspace.id } });

  expect((await downloadImage(url)).status).toBe(404);
});

describe('after 90 days', () => {
  async function expireImages() {
    const where = { workspaceId: admin.workspace.id };
    await Image.update({ createdAt: subDays(new Date(), 91) }, { where });
    await deleteUnusedImages();
  }

  test('deletes an image that no record has shown', async () => {
    const { url } = await uploadImageFixture(admin);

    await expireImages();

    expect((await downloadImage(url)).status).toBe(404);
  });

  test('keeps the image of a campaign, also when the campaign is deleted', async () => {
    const { url } = await uploadImageFixture(admin);
    const campaign = await createCampaignFixture(admin, { body: `![Van](${url})` });
    await admin.submitDelete('campaigns', campaign);

    await expireImages();

    expect((await downloadImage(url)).status).toBe(200);
  });
});
