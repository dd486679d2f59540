import { randomBytes } from 'node:crypto';
import { identity, memoize } from 'es-toolkit';
import { addMailStyles, renderHtml } from './markdownHtml.js';
import { markdownIt, parseMarkdown } from './markdownParsing.js';
import { renderText } from './markdownText.js';
import { MERGE_FIELD_PATTERN, removeEmptyFields, resolveMergeField } from './mergeFields.js';

// The parser sees each merge field as one alphanumeric word, which stays whole in a link target or
// a table cell. Values replace these words after parsing, so no value is ever read as Markdown,
// HTML or a merge field.
const SLOT_PREFIX = `field${randomBytes(6).toString('hex')}`;
const SLOT_PATTERN = new RegExp(`${SLOT_PREFIX}(\\d+)x`, 'g');

function fillSlots(text, slotValues, encodeValue = identity) {
  return text.replace(SLOT_PATTERN, (_slot, index) => encodeValue(slotValues[index]));
}

function mergeUrl(url, slotValues) {
  const mergedUrl = fillSlots(url, slotValues, (value) => encodeURIComponent(value.toWellFormed()));
  // A value can join the surrounding text into a forbidden scheme.
  return markdownIt.validateLink(mergedUrl) ? mergedUrl : '';
}

function mergeAttribute([name, value], slotValues, rewriteLink) {
  if (name === 'href') {
    return [name, rewriteLink(mergeUrl(value, slotValues))];
  }
  return [name, name === 'src' ? mergeUrl(value, slotValues) : fillSlots(`${value}`, slotValues)];
}

function isConstantToken({ attrs, content, children }) {
  return !attrs && !content.includes(SLOT_PREFIX) && (children ?? []).every(isConstantToken);
}

function mergeToken(token, slotValues, rewriteLink) {
  if (isConstantToken(token)) {
    return token;
  }
  return Object.assign(new token.constructor(token.type, token.tag, token.nesting), token, {
    content: fillSlots(token.content, slotValues),
    attrs: token.attrs?.map((attribute) => mergeAttribute(attribute, slotValues, rewriteLink)),
    children: token.children?.map((child) => mergeToken(child, slotValues, rewriteLink)),
  });
}

function parseWithSlots(markdown, brand) {
  const slots = [];
  const tokens = parseMarkdown(
    markdown.replace(MERGE_FIELD_PATTERN, (_placeholder, typedName, fallback) => {
      slots.push({ typedName, fallback });
      return `${SLOT_PREFIX}${slots.length - 1}x`;
    }),
  );
  addMailStyles(tokens, brand);
  return { tokens, slots };
}

/**
 * Prepares an email's body for rendering with many sets of values. Raw HTML is escaped.
 * `rewriteLink` receives each merged link target and returns the target to use.
 * @returns {(values: object, options?: { rewriteLink?: (url: string) => string }) =>
 *   { html: string, text: string }}
 */
export function compileMailBody(markdown, brand) {
  const parseVariant = memoize((variant) => parseWithSlots(variant, brand));

  return function renderWithValues(values, { rewriteLink = identity } = {}) {
    const { tokens, slots } = parseVariant(removeEmptyFields(markdown, values));
    const slotValues = slots.map((slot) =>
      resolveMergeField(values, slot.typedName, slot.fallback),
    );

    const mergedTokens = tokens.map((token) => mergeToken(token, slotValues, rewriteLink));
    return { html: renderHtml(mergedTokens, brand), text: renderText(mergedTokens) };
  };
}

/** Renders a page's text, which has no merge fields. Raw HTML is escaped. */
export function renderMarkdown(markdown) {
  const tokens = parseMarkdown(markdown);
  return { html: renderHtml(tokens), tokens };
}
