import { MERGE_FIELD_PATTERN } from './mergeFields';

/**
 * A link, button or image in Markdown text. A button is a link with the title "button".
 * @typedef {object} MarkdownElement
 * @property {'link' | 'button' | 'image'} kind
 * @property {string} label
 * @property {string} url Empty in a layout's element that the user has not completed.
 * @property {number} start
 * @property {number} end
 */

const ELEMENT_PATTERN =
  /(!?)\[((?:\\.|[^[\]\\\n])*)\]\(((?:\{\{[^{}]*\}\}|[^\s(){}])*)( "button")?\)/g;
const URL_PART_PATTERN = /\{\{[^{}]*\}\}|[(){}]/g;

const WEB_ADDRESS_PATTERN = /^[^\s/:@?#.]+(\.[^\s/:@?#.]+)+(:\d+)?([/?#]\S*)?$/;
const COMPLETE_URL_PATTERN = /^(https?:\/\/[^\s/]\S*|mailto:\S+@\S+|tel:\S+)$/i;
const EMAIL_PATTERN = /^[^\s@/:]+@[^\s@/:]+\.[^\s@/:]+$/;
const PHONE_PATTERN = /^[+(\d][\d ().-]{5,}\d$/;

// A layout's button leads to "#", with which a preview still draws it.
const PLACEHOLDER_URLS = ['#', 'https://'];

export const FORM_ANCHOR = '#form';

/** @returns {MarkdownElement[]} */
export function listElements(text) {
  return [...text.matchAll(ELEMENT_PATTERN)].map((match) => {
    const [source, imageMarker, label, url, buttonTitle] = match;
    return {
      kind: (imageMarker && 'image') || (buttonTitle ? 'button' : 'link'),
      label: label.replace(/\\([[\]\\])/g, '$1'),
      url: PLACEHOLDER_URLS.includes(url) ? '' : url,
      start: match.index,
      end: match.index + source.length,
    };
  });
}

export function formatElement({ kind, label, url }) {
  const link = `[${label.replace(/[[\]\\]/g, '\\$&')}]`;
  return { link: `${link}(${url})`, button: `${link}(${url} "button")`, image: `!${link}(${url})` }[
    kind
  ];
}

/** Encodes the characters that would end a Markdown link, outside merge fields. */
function escapeUrl(url) {
  return url.replace(URL_PART_PATTERN, (part) =>
    part.length === 1 ? `%${part.charCodeAt(0).toString(16)}` : part,
  );
}

/** Returns the URL for a typed web address, email address or phone number, or else null. */
export function parseAddress(typedText) {
  const text = typedText.trim();
  const filledText = text.replace(MERGE_FIELD_PATTERN, 'field');

  if (COMPLETE_URL_PATTERN.test(filledText)) {
    return escapeUrl(text);
  }
  if (PHONE_PATTERN.test(filledText)) {
    return `tel:${text.replace(/[^+\d]/g, '')}`;
  }
  if (EMAIL_PATTERN.test(filledText)) {
    return escapeUrl(`mailto:${text}`);
  }
  return WEB_ADDRESS_PATTERN.test(filledText) ? escapeUrl(`https://${text}`) : null;
}

/** An image without an address is left out of the message, so only links and buttons count. */
export function findIncompleteLink(text) {
  return listElements(text).find(({ kind, url }) => kind !== 'image' && !url);
}
