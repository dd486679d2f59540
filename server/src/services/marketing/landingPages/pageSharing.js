import { getBrand } from '../../core/brand/brand.js';
import { parseImageUrl } from '../../core/brand/imageUrls.js';
import { getPlainText } from '../../mail/templates/markdownParsing.js';
import { buildPageUrl } from './landingPages.js';

const MAX_DESCRIPTION_LENGTH = 200;

function truncateDescription(text) {
  const characters = [...text];
  return characters.length > MAX_DESCRIPTION_LENGTH
    ? `${characters.slice(0, MAX_DESCRIPTION_LENGTH - 1).join('')}…`
    : text;
}

function findFirstParagraphText(tokens) {
  return tokens
    .filter((token, index) => token.level === 1 && tokens[index - 1].type === 'paragraph_open')
    .map(({ children }) => children.filter(({ type }) => type !== 'image' && type !== 'button'))
    .map((textTokens) => getPlainText(textTokens).trim())
    .find(Boolean);
}

function findFirstImageUrl(tokens) {
  return tokens
    .flatMap((token) => token.children ?? [])
    .filter(({ type }) => type === 'image')
    .map((token) => token.attrGet('src'))
    .find((url) => /^https?:/i.test(url));
}

/**
 * Returns the values of a page's Open Graph tags.
 * @param {{ tokens: object[], ref?: string }} options `tokens` are those of the page's content. A
 *   network can link to `url` in place of the shared address, so it keeps the post's `ref`.
 */
export function buildSharingValues(workspace, page, { tokens, ref }) {
  const imageUrl = page.shareImageUrl ?? findFirstImageUrl(tokens);
  return {
    url: buildPageUrl(workspace, page) + (ref ? `?ref=${ref}` : ''),
    description: page.shareDescription || truncateDescription(findFirstParagraphText(tokens) ?? ''),
    imageUrl: imageUrl ?? getBrand(workspace).logoUrl,
    imageSize: imageUrl && parseImageUrl(imageUrl),
    cardType: imageUrl ? 'summary_large_image' : 'summary',
  };
}
