import { t } from 'i18next';

/** Returns the user's wording for an error's `code`. The API's own `message` is technical. */
export function getErrorMessage(error) {
  return t([`errors:${error?.code}`, 'errors:UNKNOWN']);
}
