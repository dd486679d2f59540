import fc from 'fast-check';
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

test('keeps text readable for any color', () => {
  const colors = fc.stringMatching(/^#[0-9A-F]{6}$/);
  const examples = [['#FFFFFF'], ['#FFE600'], ['#777777'], ['#00FFFF'], ['#000000']];

  fc.assert(
    fc.property(colors, (color) => {
      const brand = deriveBrandColors(color);

      const ratios = [
        [brand.onColor, color],
        [brand.textColor, '#F6F7F8'],
        [brand.textColor, brand.tintColor],
        [brand.darkModeTextColor, '#17191C'],
        [brand.darkModeTextColor, brand.darkModeTintColor],
      ].map((pair) => calculateContrastRatio(...pair));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 1000, examples },
  );
});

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
