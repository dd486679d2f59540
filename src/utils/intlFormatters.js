const formatters = new Map();

// Constructing a formatter is slow on Hermes, and list rows format many values.
function getFormatter(name, Formatter, options, locale) {
  const cacheKey = JSON.stringify([name, locale, options]);
  if (!formatters.has(cacheKey)) {
    formatters.set(cacheKey, new Formatter(locale, options));
  }
  return formatters.get(cacheKey);
}

// An undefined `locale` selects the phone's.

export function getNumberFormatter(options, locale) {
  return getFormatter('number', Intl.NumberFormat, options, locale);
}

/** A formatter keeps the time zone of its creation, so each UTC offset of the phone has its own. */
export function getDateFormatter(options, locale) {
  const utcOffset = new Date().getTimezoneOffset();
  return getFormatter(`date:${utcOffset}`, Intl.DateTimeFormat, options, locale);
}
