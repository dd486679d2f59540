import { listElements } from '../../core/content/markdownElements';

const NON_PARAGRAPH_LINE_PATTERN = /^ *(#+ |>|\||[-*+] |\d+[.)] |-{3,}).*$/gm;

function toPlainText(markdown) {
  const text = listElements(markdown).reduceRight(
    (result, { kind, label, start, end }) =>
      result.slice(0, start) + (kind === 'link' ? label : '') + result.slice(end),
    markdown,
  );
  return text.replace(/[*`]/g, '').replace(/\s+/g, ' ').trim();
}

function findFirstParagraphText(content) {
  const paragraphs = content.replace(NON_PARAGRAPH_LINE_PATTERN, '').split(/\n\s*\n/);
  return paragraphs.map(toPlainText).find(Boolean);
}

/** Returns the `description` and `imageUrl` that the server puts in the page's Open Graph tags. */
export function getSharingValues({ content, shareDescription, shareImageUrl }) {
  const firstImage = listElements(content).find(({ kind, url }) => kind === 'image' && url);
  return {
    description: shareDescription.trim() || findFirstParagraphText(content),
    imageUrl: shareImageUrl ?? firstImage?.url,
  };
}
