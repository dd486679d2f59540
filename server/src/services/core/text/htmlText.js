// Conversion time grows with the square of the nesting depth, which only the length bounds.
export const MAX_HTML_LENGTH = 200_000;
const MAX_HTML_DEPTH = 400;

/** Replaces the elements below MAX_HTML_DEPTH. */
export const OMISSION_MARK = '[… not shown …]';

const HTML_CONVERSION_OPTIONS = {
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH, ellipsis: OMISSION_MARK },
  // By default, text outside <body> is left out, as is the text of a second HTML part.
  baseElements: { selectors: [] },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'title', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    // By default the cells of a table run together without a separator.
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
  ],
};

export async function convertHtmlToText(html) {
  const { convert } = await import('html-to-text');
  return convert(html.slice(0, MAX_HTML_LENGTH), HTML_CONVERSION_OPTIONS);
}
