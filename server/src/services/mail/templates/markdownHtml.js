import { renderMailButton } from '../../../views/render.js';
import { parseImageUrl } from '../../core/brand/imageUrls.js';
import { appendStyle, markdownIt } from './markdownParsing.js';

const MAIL_CONTENT_WIDTH = 510;

const { escapeHtml } = markdownIt.utils;

function renderButton(tokens, index, _options, { mailBrand }) {
  const { content: label } = tokens[index];
  const url = tokens[index].attrGet('href');
  return mailBrand
    ? renderMailButton({ label, url, brand: mailBrand })
    : `<a href="${escapeHtml(url)}" class="button">${escapeHtml(label)}</a>`;
}

Object.assign(markdownIt.renderer.rules, {
  button: renderButton,
  // A wide table scrolls, so that no word or price in it has to break.
  table_open: () => '<div class="table" style="overflow-x: auto; overflow-wrap: normal"><table>\n',
  table_close: () => '</table></div>\n',
});

/** Inlines what must also hold in a mail client that drops the style sheet. */
export function addMailStyles(tokens, brand) {
  for (const token of tokens.flatMap((blockToken) => blockToken.children ?? [])) {
    if (token.type === 'link_open') {
      appendStyle(token, `color: ${brand.textColor}`);
    } else if (token.type === 'image') {
      appendStyle(token, 'max-width: 100%; height: auto');

      // Outlook for Windows ignores max-width.
      const upload = parseImageUrl(token.attrGet('src'));
      if (upload) {
        token.attrSet('width', String(Math.min(upload.width, MAIL_CONTENT_WIDTH)));
      }
    }
  }
}

/** @param {object} [mailBrand] Absent for a page, whose style sheet holds the brand. */
export function renderHtml(tokens, mailBrand) {
  return markdownIt.renderer.render(tokens, markdownIt.options, { mailBrand });
}
