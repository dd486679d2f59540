import { readFile } from 'node:fs/promises';
import { openMenuPath } from '../support/accounts.mjs';
import { createAdminClient, createDemoClient, logInUser } from '../support/apiClient.mjs';
import {
  fillField,
  getButton,
  getText,
  openSetting,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

const LOGO_SVG = `<svg width="120" height="120"><circle cx="60" cy="60" r="56" fill="#0F766E"/>
  <path d="M26 70h68l-12 20H38zM58 24v40H32zM64 36l22 28H64z" fill="#fff"/></svg>`;
const PHOTO_SVG = `<svg width="380" height="200"><path d="M0 0h380v200H0z" fill="#FDE7C7"/>
  <circle cx="290" cy="96" r="46" fill="#F59E0B"/><path d="M0 130h380v70H0z" fill="#0E7490"/>
  <path d="M60 118h170l-22 32H80z" fill="#1E293B"/><path d="M84 92h56v26H84z" fill="#DC2626"/>
  <path d="M144 92h56v26h-56zM114 64h56v26h-56z" fill="#0F766E"/></svg>`;
const WIDE_TABLE = `| Product | 1 pallet | 5 pallets | 10 pallets | Contract |
| - | -: | -: | -: | -: |
| Floor cleaner | $1,299.00 | $6,150.00 | 11 900,00 € | $990 / month |`;

async function drawImage(page, svg) {
  await page.setContent(svg);
  const buffer = await page.locator('svg').screenshot();
  return { name: 'picture.png', mimeType: 'image/png', buffer };
}

async function uploadFile(request, { user }, path, file) {
  const { accessToken } = await logInUser(user.email);
  const response = await request.post(process.env.VITE_API_URL + path, {
    headers: { authorization: `Bearer ${accessToken}` },
    multipart: { file },
  });
  return (await response.json()).data;
}

async function createBrandedAdmin(page, brandColor) {
  const admin = await createAdminClient();
  const logo = await uploadFile(
    page.request,
    admin,
    '/attachments',
    await drawImage(page, LOGO_SVG),
  );
  await admin.sendRequest('PATCH', `/workspaces/${admin.workspace.id}`, {
    brandColor,
    logoId: logo.id,
    postalAddress: '1 Harbor Way, Portland, ME 04101',
  });
  return admin;
}

/** Returns a feature's layouts, with an uploaded image. */
async function loadLayouts(page, admin, featureName) {
  const image = await uploadFile(page.request, admin, '/images', await drawImage(page, PHOTO_SVG));
  const fileUrl = new URL(`../../src/features/${featureName}/strings.json`, import.meta.url);
  const { layouts } = JSON.parse(await readFile(fileUrl));

  return layouts.map(({ name, values, blocks }) => ({
    name: name.toLowerCase(),
    values,
    markdown: blocks.join('\n\n').replace('![Your photo]()', `![](${image.url})`),
  }));
}

async function uploadPhoto(page, photo) {
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await pendingChooser).setFiles(photo);
  await expect(getButton(page, 'Replace the image')).toBeVisible();
}

test('email layouts', async ({ page }) => {
  const admin = await createBrandedAdmin(page, '#0F766E');
  const table = { name: 'table', values: { subject: 'Prices' }, markdown: WIDE_TABLE };

  for (const { name, values, markdown } of [
    ...(await loadLayouts(page, admin, 'campaigns')),
    table,
  ]) {
    const preview = await admin.sendRequest('POST', '/campaign-previews', {
      ...values,
      body: markdown,
    });
    await page.setContent(preview.html);
    await captureScreen(page, `content/email-${name}`);
  }
});

test('page layouts in a light color', async ({ page }) => {
  const admin = await createBrandedAdmin(page, '#FFD60A');
  const table = {
    name: 'table',
    values: { title: 'Prices', slug: 'prices' },
    markdown: WIDE_TABLE,
  };

  for (const { name, values, markdown } of [
    ...(await loadLayouts(page, admin, 'landingPages')),
    table,
  ]) {
    const { id } = await admin.createRecord('landing-pages', { ...values, content: markdown });
    await page.goto((await admin.sendRequest('POST', `/landing-pages/${id}/publish`)).url);
    await captureScreen(page, `content/page-${name}`);
  }
});

test('the brand and the page editor', async ({ page }) => {
  const photo = await drawImage(page, PHOTO_SVG);
  await signIn(page, await createBrandedAdmin(page, '#0F766E'));
  await openSetting(page, /^Brand/);
  await expect(getText(page, 'Your button')).toBeVisible();
  await captureScreen(page, 'content/brand');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, /^Landing pages/);
  await pressButton(page, 'Create a page');
  await page.getByRole('radio', { name: 'Quote' }).click();
  await captureScreen(page, 'content/editor-page');
  await pressButton(page, /^Add the image/);
  await expect(getButton(page, 'Choose a photo')).toBeVisible();
  await captureScreen(page, 'content/editor-image-empty');
  await uploadPhoto(page, photo);
  await captureScreen(page, 'content/editor-image');
  await pressSheetButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'content/editor-elements', { target: getText(page, 'Tap to change') });
  await captureScreen(page, 'content/editor-sharing', {
    target: getText(page, /first paragraph is used/),
  });
  await pressButton(page, 'Publish');
  await expect(getButton(page, 'Publish anyway')).toBeVisible();
  await captureScreen(page, 'content/example-text');
});

test('the campaign and post editors', async ({ page }) => {
  const photo = await drawImage(page, PHOTO_SVG);
  await signIn(page, await createDemoClient('admin'));
  await openMenuPath(page, 'Campaigns');
  await pressButton(page, 'Create a campaign');
  await page.getByRole('radio', { name: 'Launch' }).click();
  await captureScreen(page, 'content/editor-campaign');
  await pressButton(page, /^Say where the button leads/);
  await expect(getText(page, 'Button text')).toBeVisible();
  await captureScreen(page, 'content/editor-button');

  await page.reload();
  await openMenuPath(page, 'Social posts');
  await pressButton(page, 'New post');
  await fillField(page, 'Text', 'Our new route opens on Monday.');
  await pressButton(page, 'Add an image');
  await uploadPhoto(page, photo);
  await captureScreen(page, 'content/editor-post');
});

test('the image library', async ({ page }) => {
  const photo = await drawImage(page, PHOTO_SVG);
  const admin = await createBrandedAdmin(page, '#0F766E');
  const uploadMarkdown = async () =>
    `![](${(await uploadFile(page.request, admin, '/images', photo)).url})`;
  await signIn(page, admin);
  await openMenuPath(page, 'Images');
  await expect(getText(page, 'No images yet')).toBeVisible();
  await captureScreen(page, 'content/images-empty');

  await uploadMarkdown();
  await admin.createRecord('leads', { lastName: 'Raman', email: 'priya@northfield.example' });
  const values = { name: 'Winter routes', subject: 'New routes', body: await uploadMarkdown() };
  const { id } = await admin.createRecord('campaigns', values);
  await admin.sendRequest('POST', `/campaigns/${id}/send`, {});
  const content = await uploadMarkdown();
  await admin.createRecord('landing-pages', {
    title: 'Get a freight quote',
    slug: 'quote',
    content,
  });
  await admin.createRecord('campaigns', { name: 'Spring launch', body: content });
  await expect(getText(page, 'In sent email')).toBeVisible();
  await expect(getText(page, 'Spring launch and 1 more')).toBeVisible();
  await captureScreen(page, 'content/images');

  await pressButton(page, 'Delete the image of Spring launch');
  await expect(getText(page, 'This image is still in use')).toBeVisible();
  await captureScreen(page, 'content/image-in-use');
  await pressSheetButton(page, 'OK');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Delete the image of Winter routes');
  await expect(getButton(page, 'Delete anyway')).toBeVisible();
  await captureScreen(page, 'content/image-deletion');
});
