import { settings } from '../../../config/settings.js';
import { deriveBrandColors } from './brandColors.js';
import { loadLogo } from './logos.js';

const DEFAULT_BRAND_COLOR = '#5B2FD6';

/** Returns the `brand` value of the page and mail layouts. */
export function getBrand({ brandColor, logoId, slug }) {
  return {
    ...deriveBrandColors(brandColor ?? DEFAULT_BRAND_COLOR),
    // The query makes a mail app's image proxy fetch a changed logo.
    logoUrl: logoId ? `${settings.publicUrl}/public/logos/${slug}?version=${logoId}` : null,
  };
}

/** Returns the brand with `logo`, the PNG content that a PDF embeds. */
export async function loadPrintBrand(context) {
  return { ...getBrand(context.workspace), logo: await loadLogo(context) };
}
