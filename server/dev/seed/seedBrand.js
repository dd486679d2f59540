import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { updateWorkspace } from '../../src/services/accounts/workspaces/workspaces.js';
import { storeImage } from '../../src/services/core/brand/images.js';
import { storeAttachment } from '../../src/services/core/files/attachments.js';

function renderImage(name) {
  const filePath = fileURLToPath(new URL(`images/${name}.svg`, import.meta.url));
  return sharp(filePath).png().toBuffer();
}

export async function seedBrand(context) {
  const logo = await storeAttachment(context, {
    fileName: 'logo.png',
    contentType: 'image/png',
    content: await renderImage('logo'),
  });
  await updateWorkspace(context, {
    postalAddress: '18 Wharf Street, Portland, ME 04101',
    brandColor: '#0F766E',
    logoId: logo.id,
  });
}

/** Returns the public URL of each image that campaigns, pages and posts show. */
export async function seedImages({ context }) {
  const harbor = await storeImage(context, await renderImage('harbor'));
  const shelves = await storeImage(context, await renderImage('shelves'));
  return { harbor: harbor.url, shelves: shelves.url };
}

/** In the demo's Markdown, an image's address is a key of `imageUrls`. */
export function insertImageUrls(markdown, imageUrls) {
  return markdown.replace(/(?<=!\[[^\]]*\]\()\w+/g, (name) => imageUrls[name]);
}
