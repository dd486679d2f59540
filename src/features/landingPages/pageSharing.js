import { listElements } from '../../core/content/markdownElements';

// The server applies the same rules. Both are tested with its fixtures/contentCases.js.

const UNDERLINED_HEADING_PATTERN = /^.+\n(=+|-+) *$/gm;
const EMPHASIS_PATTERN = /(\*{1,3}|~~|`|\b_{1,3})(\S|\S.*?\S)\1/g;
const NON_PARAGRAPH_LINE_PATTERN = /^ *(#+ |>|\||[-*+] |\d+[.)] |-{3,}).*$/gm;

function toPlainText(markdown) {
  const text = listElements(markdown).reduceRight(
    (result, { kind, label, start, end }) =>
      result.slice(0, start) + (kind === 'link' ? label : '') + result.slice(end),
    markdown,
  );
  return text.replace(/\s+/g, ' ').replace(EMPHASIS_PATTERN, '$2').trim();
}

function findFirstParagraphText(content) {
  const paragraphs = content
    .replace(UNDERLINED_HEADING_PATTERN, '')
    .replace(NON_PARAGRAPH_LINE_PATTERN, '')
    .split(/\n\s*\n/);
  return paragraphs.map(toPlainText).find(Boolean);
}

/** Returns the `description` and `imageUrl` that the server puts in the page's Open Graph tags. */
export function getSharingValues({ content, shareDescription, shareImageUrl }) {
  const firstImage = listElements(content).find(
    ({ kind, url }) => kind === 'image' && /^https?:/i.test(url),
  );
  return {
    description: shareDescription.trim() || findFirstParagraphText(content),
    imageUrl: shareImageUrl ?? firstImage?.url,
  };
}
