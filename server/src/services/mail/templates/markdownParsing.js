import MarkdownIt from 'markdown-it';

const BUTTON_TITLE = 'button';
const MAX_ADDRESS_LENGTH = 2000;
const MAX_FIGURE_LENGTH = 24;

const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
const EMAIL_PATTERN = /^[^@/:]+@[^@/:]+$/;
const OVERLONG_HOST_PATTERN = /^[\w.-]{254}/;
const HOST_PATTERN = /^[\w%-]+(\.[\w%-]+)+(:\d+)?([/?#]|$)/;

export const markdownIt = new MarkdownIt({ html: false, linkify: true, breaks: true });

/** Returns the length of the address that follows "www." at `index`, or 0. */
function measureAddress(text, index, linkify) {
  // Without the length check, a long run of "www." would take quadratic time.
  if (OVERLONG_HOST_PATTERN.test(text.slice(index))) {
    return 0;
  }
  const address = text.slice(index, index + MAX_ADDRESS_LENGTH);
  return Math.max(0, linkify.testSchemaAt(`//${address}`, 'https:', 0) - '//'.length);
}

markdownIt.linkify.add('www.', {
  validate: measureAddress,
  normalize: (match) => Object.assign(match, { url: `https://${match.url}` }),
});

/** Adds the scheme that "www.acme.com" lacks. Returns null for a target that leads nowhere. */
function completeUrl(url) {
  if (SCHEME_PATTERN.test(url)) {
    // An address can be pasted behind a typed "https://".
    const singleSchemeUrl = url.replace(/^https?:\/\/(?=https?:\/\/)/i, '');
    return URL.canParse(singleSchemeUrl) ? singleSchemeUrl : null;
  }
  if (url.startsWith('//')) {
    return completeUrl(`https:${url}`);
  }
  if (HOST_PATTERN.test(url)) {
    return completeUrl(`https://${url}`);
  }
  if (EMAIL_PATTERN.test(url)) {
    return `mailto:${url}`;
  }
  return /^[#/]/.test(url) ? url : null;
}

export function getPlainText(tokens) {
  return tokens.map((token) => (token.tag === 'br' ? ' ' : token.content)).join('');
}

/** Returns the tokens that replace one link: the link, a button, or only its label. */
function convertLink(openToken, labelTokens, closeToken) {
  const url = completeUrl(openToken.attrGet('href'));
  if (!url) {
    return labelTokens;
  }
  if (openToken.attrGet('title') !== BUTTON_TITLE) {
    openToken.attrSet('href', url);
    return [openToken, ...labelTokens, closeToken];
  }

  const button = new openToken.constructor('button', 'a', 0);
  return [Object.assign(button, { attrs: [['href', url]], content: getPlainText(labelTokens) })];
}

function convertImage(token) {
  const url = completeUrl(token.attrGet('src'));
  token.attrSet('src', url);
  return url ? [token] : [];
}

function convertInlineTokens(tokens) {
  const result = [];
  const openIndexes = [];

  for (const token of tokens) {
    if (token.type === 'link_open') {
      openIndexes.push(result.length);
    }
    if (token.type === 'link_close') {
      const [openToken, ...labelTokens] = result.splice(openIndexes.pop());
      result.push(...convertLink(openToken, labelTokens, token));
    } else {
      result.push(...(token.type === 'image' ? convertImage(token) : [token]));
    }
  }
  return result;
}

/** True for a cell such as "1 299,00 €" or "$49 / month". */
function isFigure(text) {
  return text.length <= MAX_FIGURE_LENGTH && /\d/.test(text);
}

export function appendStyle(token, style) {
  token.attrSet('style', [token.attrGet('style'), style].filter(Boolean).join('; '));
}

/** Returns markdown-it's tokens. A link with the title "button" becomes a token of that type. */
export function parseMarkdown(markdown) {
  const tokens = markdownIt.parse(markdown, {});

  for (const [index, token] of tokens.entries()) {
    if (token.type === 'inline') {
      token.children = convertInlineTokens(token.children);
    }
    const isCell = token.type === 'td_open' || token.type === 'th_open';
    if (isCell && isFigure(getPlainText(tokens[index + 1].children))) {
      appendStyle(token, 'white-space: nowrap');
    }
  }
  return tokens;
}
