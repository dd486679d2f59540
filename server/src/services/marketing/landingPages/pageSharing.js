import { getBrand } from '../../core/brand/brand.js';
import { parseImageUrl } from '../../core/brand/imageUrls.js';
import { buildPageUrl } from './landingPages.js';

/**
 * Returns the values of a page's Open Graph tags.
 * @param {{ content: object, ref?: string }} options `content` is from renderPageContent. A
 *   network can link to `url` in place of the shared address, so it keeps the post's `ref`.
 */
export function buildSharingValues(workspace, page, { content, ref }) {
  const imageUrl = page.shareImageUrl ?? content.imageUrl;
  return {
    url: buildPageUrl(workspace, page) + (ref ? `?ref=${ref}` : ''),
    description: page.shareDescription || content.description,
    imageUrl: imageUrl ?? getBrand(workspace).logoUrl,
    imageSize: imageUrl && parseImageUrl(imageUrl),
    cardType: imageUrl ? 'summary_large_image' : 'summary',
  };
}
