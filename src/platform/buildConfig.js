import Config from 'react-native-config';

const BASE_URL_PATTERN = /^https:\/\/[a-z0-9.-]+(:\d+)?(\/[^\s?#]*)?$/i;
const PAGE_URL_PATTERN = /^https:\/\/[a-z0-9.-]+(:\d+)?([/?#]\S*)?$/i;

function readUrl(variableName, pattern) {
  const url = Config[variableName] ?? '';
  if (!pattern.test(url)) {
    throw new Error(
      `${variableName} in .env must match https://host[:port][/path], received "${url}"`,
    );
  }
  return url;
}

/** Returns the build's `API_URL` without a trailing slash. Throws unless it is an HTTPS URL. */
export function readApiUrl() {
  return readUrl('API_URL', BASE_URL_PATTERN).replace(/\/+$/, '');
}

/** Throws unless `TERMS_URL` and `PRIVACY_URL` are HTTPS URLs. */
export function readLegalUrls() {
  return {
    terms: readUrl('TERMS_URL', PAGE_URL_PATTERN),
    privacy: readUrl('PRIVACY_URL', PAGE_URL_PATTERN),
  };
}
