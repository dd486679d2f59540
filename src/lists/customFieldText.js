const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** A search field for the values of text and choice custom fields, as in extract_custom_text(). */
export function getCustomFieldText({ customFields }) {
  return Object.values(customFields ?? {})
    .filter((value) => typeof value === 'string' && !CALENDAR_DATE_PATTERN.test(value))
    .join(' ');
}
