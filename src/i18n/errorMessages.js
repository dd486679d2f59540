import { t } from 'i18next';

/** Returns the user's wording for an error's `code`. The API's own `message` is technical. */
export function getErrorMessage(error) {
  const { limit, remainingCount, memberName } = error?.details?.[0] ?? {};
  const limitOptions = limit && { context: 'withLimit', limit, count: remainingCount };
  const memberOptions = memberName && { context: 'byMember', memberName };
  return t([`errors:${error?.code}`, 'errors:UNKNOWN'], { ...memberOptions, ...limitOptions });
}
