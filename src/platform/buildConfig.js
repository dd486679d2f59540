import Config from 'react-native-config';

const HTTPS_URL_PATTERN = /^https:\/\/[a-z0-9.-]+(:\d+)?(\/[^\s?#]*)?$/i;

/** Returns the build's `API_URL` without a trailing slash. Throws unless it is an HTTPS URL. */
export function readApiUrl() {
  const apiUrl = Config.API_URL ?? '';
  if (!HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(`API_URL in .env must match https://host[:port][/path], received "${apiUrl}"`);
  }

  return apiUrl.replace(/\/+$/, '');
}
