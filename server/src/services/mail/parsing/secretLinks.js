import { escapeRegExp, memoize } from 'es-toolkit';
import { settings } from '../../../config/settings.js';

// A token in one of these paths acts as the customer, and a reply quotes it.
const SECRET_PATH_NAMES = ['surveys', 'quotes', 'unsubscribe', 'confirmations', 'clicks', 'opens'];
const REPLACEMENT_TEXT = '[link removed]';

// Mail programs wrap a long line at any character, and can quote its remainder.
const OPTIONAL_WRAP = String.raw`(?:=?\r?\n[> ]{0,20})?`;

const TEXT_CONTENT_TYPE_PATTERN = /^(message|text)\//;
const BASE64_BODY_PATTERN = /(?<=\n\r?\n)[a-z\d+/]{40}[a-z\d+/=\r\n]*/gi;
const BASE64_LINE_PATTERN = /.{1,76}/g;

/** Returns the source of a pattern that matches any of `texts`, also across a line wrap. */
function buildWrappedPattern(...texts) {
  const sources = texts.map((text) => [...text].map(escapeRegExp).join(OPTIONAL_WRAP));
  return `(?:${sources.join('|')})`;
}

function buildPathPattern(...pathNames) {
  // Link scanners rewrite a slash.
  const slash = buildWrappedPattern('/', '_', '%2F', '%252F');
  const pathName = buildWrappedPattern(...pathNames);
  return [slash, buildWrappedPattern('public'), slash, pathName, slash].join(OPTIONAL_WRAP);
}

/** A survey token has a fixed length, so it is also recognized without the origin. */
const buildLinkPattern = memoize((publicUrl) => {
  const origin = `(?:${buildWrappedPattern(publicUrl, encodeURIComponent(publicUrl))}${OPTIONAL_WRAP})`;
  const surveyToken = String.raw`(?:${OPTIONAL_WRAP}[0-9a-f]){40}(?:\?rating=(?:3D)?\d)?`;
  const anyToken = String.raw`${OPTIONAL_WRAP}[\w.~-]+(?:=\r?\n[\w.~-]+){0,50}`;

  const surveyLink = `${origin}?${buildPathPattern('surveys')}${surveyToken}`;
  const anyLink = `${origin}${buildPathPattern(...SECRET_PATH_NAMES)}${anyToken}`;
  return new RegExp(`${surveyLink}|${anyLink}`, 'gi');
});

export function removeSecretLinks(text) {
  return text.replace(buildLinkPattern(settings.publicUrl), REPLACEMENT_TEXT);
}

/** A Base64 body is encoded again only if it had a link. */
function removeSecretLinksFromMime(source) {
  return removeSecretLinks(source).replace(BASE64_BODY_PATTERN, (encodedBody) => {
    const body = Buffer.from(encodedBody, 'base64').toString('latin1');
    const redactedBody = removeSecretLinksFromMime(body);
    if (redactedBody === body) {
      return encodedBody;
    }
    const content = Buffer.from(redactedBody, 'latin1');
    return content.toString('base64').replace(BASE64_LINE_PATTERN, '$&\r\n');
  });
}

export function isTextFile({ contentType }) {
  return TEXT_CONTENT_TYPE_PATTERN.test(contentType);
}

/** Applies to an email or a text file. Latin-1 maps each byte to one character, so other bytes stay. */
export function removeSecretLinksFromFile(file) {
  if (!isTextFile(file)) {
    return file;
  }
  const text = removeSecretLinksFromMime(file.content.toString('latin1'));
  return { ...file, content: Buffer.from(text, 'latin1') };
}
