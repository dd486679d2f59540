import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  calculateContrastRatio,
  deriveBrandColors,
} from '../../../src/services/core/brand/brandColors.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import { createQuoteFixture, sendQuoteFixture } from '../../helpers/quoteFixtures.js';

const LOGO = await sharp({ create: { width: 1440, height: 240, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

async function saveBrand({ http, workspace }, content) {
  const { id: logoId } = await readData(
    http.post('/attachments').attach('file', content, 'logo.jpg'),
  );
  return http.patch(`/workspaces/${workspace.id}`).send({ logoId, brandColor: '#0F766E' });
}

test.each(['#FFFFFF', '#FFE600', '#777777', '#5B2FD6', '#000000'])(
  'keeps text readable for %s',
  (color) => {
    const { onColor, textColor, darkModeTextColor } = deriveBrandColors(color);

    const ratios = [
      calculateContrastRatio(onColor, color),
      calculateContrastRatio(textColor, '#FFFFFF'),
      calculateContrastRatio(darkModeTextColor, '#181423'),
    ];

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);

test('serves the logo as a small PNG without a token', async () => {
  const { brand } = await readData(saveBrand(await createAdminClient(), LOGO));

  const { body } = await createHttpClient().get(new URL(brand.logoUrl).pathname);

  expect(await sharp(body).metadata()).toMatchObject({ format: 'png', width: 720 });
});

test('refuses a logo that is not an image', async () => {
  const response = await saveBrand(await createAdminClient(), Buffer.from('Not an image'));

  expect(response.body.error.code).toBe('INVALID_LOGO');
});

test("brands a quote's mail and page", async () => {
  const admin = await createAdminClient();
  const { brand } = await readData(saveBrand(admin, LOGO));

  const { mail, path } = await sendQuoteFixture(admin, await createQuoteFixture(admin));

  for (const html of [mail.html, (await createHttpClient().get(path)).text]) {
    expect(html).toContain(brand.logoUrl);
    expect(html).toContain('#0F766E');
  }
});
