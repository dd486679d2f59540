import { escapeRegExp } from 'es-toolkit';
import { settings } from '../../../config/settings.js';

// A token in one of these paths acts as the customer, and a reply quotes it.
const SECRET_PATH_NAMES = ['surveys', 'quotes', 'unsubscribe', 'clicks', 'opens'];
const REPLACEMENT_TEXT = '[link removed]';

// Link scanners rewrite a slash, and mail programs wrap a long line and quote its remainder.
const SLASH = '(?:/|%2F|_)';
const OPTIONAL_WRAP = String.raw`(?:=?\r?\n[> ]{0,20})?`;

const SURVEY_PATH = String.raw`${SLASH}public${SLASH}surveys${SLASH}(?:${OPTIONAL_WRAP}[0-9a-f]){40}(?:\?rating=\d)?`;

export function removeSecretLinks(text) {
  const { publicUrl } = settings;
  const origin = `(?:${escapeRegExp(publicUrl)}|${escapeRegExp(encodeURIComponent(publicUrl))})`;
  const secretPath = String.raw`${SLASH}public${SLASH}(?:${SECRET_PATH_NAMES.join('|')})${SLASH}[\w.~-]+`;

  return text.replace(
    new RegExp(`${origin}?${SURVEY_PATH}|${origin}${secretPath}`, 'gi'),
    REPLACEMENT_TEXT,
  );
}

/** Applies to an attached email. Latin-1 maps each byte to one character, so other bytes stay. */
export function removeSecretLinksFromFile(file) {
  if (file.contentType !== 'message/rfc822') {
    return file;
  }
  const text = removeSecretLinks(file.content.toString('latin1'));
  return { ...file, content: Buffer.from(text, 'latin1') };
}
