import MarkdownIt from 'markdown-it';

// Values are merged after parsing, so no value is ever read as Markdown, HTML or a merge field.

const MERGE_FIELD_PATTERN = /\{\{ *([\w.]+) *(?:\|([^{}]*))?\}\}/g;
// markdown-it percent-encodes the braces in a link target.
const ENCODED_MERGE_FIELD_PATTERN = /%7B%7B([\w.]+)%7D%7D/g;

const markdownIt = new MarkdownIt({ html: false, linkify: true, breaks: true });

/**
 * Replaces `{{field}}` and `{{field|fallback}}` in plain text, such as a subject. A field that
 * `values` lacks stays as typed, so that a preview shows the mistake.
 */
export function mergeText(text, values) {
  return text.replace(MERGE_FIELD_PATTERN, (placeholder, field, fallback = '') =>
    Object.hasOwn(values, field) ? String(values[field] ?? '') || fallback.trim() : placeholder,
  );
}

function mergeUrl(url, values) {
  const mergedUrl = url.replace(ENCODED_MERGE_FIELD_PATTERN, (_placeholder, field) =>
    encodeURIComponent(mergeText(`{{${field}}}`, values)),
  );
  // An empty value can join the surrounding text into a forbidden scheme.
  return markdownIt.validateLink(mergedUrl) ? mergedUrl : '';
}

function mergeAttribute([name, value], values, rewriteLink) {
  if (name === 'href') {
    return [name, rewriteLink(mergeUrl(value, values))];
  }
  return [name, name === 'src' ? mergeUrl(value, values) : value];
}

function mergeToken(token, values, rewriteLink) {
  return Object.assign(new token.constructor(token.type, token.tag, token.nesting), token, {
    content: mergeText(token.content, values),
    attrs: token.attrs?.map((attribute) => mergeAttribute(attribute, values, rewriteLink)),
    children: token.children?.map((child) => mergeToken(child, values, rewriteLink)),
  });
}

function renderInlineText(tokens) {
  let text = '';
  let openLink;

  for (const token of tokens) {
    if (token.type === 'link_open') {
      openLink = token;
    } else if (token.type === 'link_close') {
      // The label of an automatic link is already its address.
      text += openLink.info === 'auto' ? '' : ` (${openLink.attrGet('href')})`;
    } else {
      text += token.tag === 'br' ? '\n' : token.content;
    }
  }
  return text;
}

function renderBlockText(token) {
  switch (token.type) {
    case 'inline':
      return renderInlineText(token.children);
    case 'list_item_open':
      return `${token.info}${token.markup} `;
    case 'paragraph_close':
    case 'heading_close':
      return token.hidden ? '\n' : '\n\n';
    case 'th_close':
    case 'td_close':
      return '\t';
    case 'code_block':
    case 'fence':
    case 'bullet_list_close':
    case 'ordered_list_close':
    case 'tr_close':
    case 'table_close':
      return `${token.content}\n`;
    default:
      return '';
  }
}

/**
 * Parses `markdown` once, for rendering with many sets of values. Raw HTML is escaped.
 * `rewriteLink` receives each merged link target and returns the target to use.
 * @returns {(values?: object, options?: { rewriteLink?: (url: string) => string }) =>
 *   { html: string, text: string }}
 */
export function compileMarkdown(markdown) {
  const tokens = markdownIt.parse(markdown, {});

  return function renderWithValues(values = {}, { rewriteLink = (url) => url } = {}) {
    const mergedTokens = tokens.map((token) => mergeToken(token, values, rewriteLink));
    return {
      html: markdownIt.renderer.render(mergedTokens, markdownIt.options, {}),
      text: mergedTokens.map(renderBlockText).join('').trim(),
    };
  };
}

export function renderMarkdown(markdown, values) {
  return compileMarkdown(markdown)(values);
}
