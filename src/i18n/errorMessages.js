import { t } from 'i18next';

/** Returns the user's wording for an error's `code`. The API's own `message` is technical. */
export function getErrorMessage(error) {
  const { limit, remainingCount } = error?.details?.[0] ?? {};
  const limitOptions = limit && { context: 'withLimit', limit, count: remainingCount };
  return t([`errors:${error?.code}`, 'errors:UNKNOWN'], limitOptions);
}
