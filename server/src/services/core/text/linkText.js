import { mapValues } from 'es-toolkit';
import { parse as parseDomain } from 'tldts';

const EXPLICIT_LINK_PATTERN = /:\/\/|\bwww\.|\.\p{L}{2,}\/\S/iu;
const DOTTED_WORD_PATTERN = /[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/gu;

/** Browsers ignore invisible characters in a host name, and read wide forms as ASCII. */
function normalizeLinkText(text) {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('。', '.');
}

function containsUrl(text) {
  return EXPLICIT_LINK_PATTERN.test(normalizeLinkText(text));
}

function containsLink(text) {
  const dottedWords = normalizeLinkText(text).match(DOTTED_WORD_PATTERN) ?? [];
  const hosts = dottedWords.map((word) => parseDomain(word));
  return containsUrl(text) || hosts.some(({ isIcann, isIp }) => isIcann || isIp);
}

/** Blanks each value that has a URL with a scheme, "www." or a path, which no name has. */
export function blankValuesWithUrls(values) {
  return mapValues(values, (text) => (text && containsUrl(text) ? '' : text));
}

/** Also blanks one with a bare domain or IP address, which mail programs turn into a link. */
export function blankValuesWithLinks(values) {
  return mapValues(values, (text) => (text && containsLink(text) ? '' : text));
}
