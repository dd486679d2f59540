import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { renderMarkdown } from '../../mail/templates/markdown.js';
import { getPlainText } from '../../mail/templates/markdownParsing.js';

const MAX_DESCRIPTION_LENGTH = 200;
const MAX_CACHE_ENTRY_COUNT = 2000;
const MAX_CACHE_CHARACTER_COUNT = 10_000_000;

const contentsByHash = new LRUCache({
  max: MAX_CACHE_ENTRY_COUNT,
  maxSize: MAX_CACHE_CHARACTER_COUNT,
  // A size must be positive, and `html` can be empty.
  sizeCalculation: ({ html }) => html.length + 1,
});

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
 * Cached, because anyone can view a page, and parsing a long one blocks the event loop.
 * @returns {{ html: string, description: string, imageUrl?: string }}
 */
export function renderPageContent(markdown) {
  const markdownHash = hash('sha256', markdown);
  const cachedContent = contentsByHash.get(markdownHash);
  if (cachedContent) {
    return cachedContent;
  }

  const { html, tokens } = renderMarkdown(markdown);
  const content = {
    html,
    description: truncateDescription(findFirstParagraphText(tokens) ?? ''),
    imageUrl: findFirstImageUrl(tokens),
  };
  contentsByHash.set(markdownHash, content);
  return content;
}
