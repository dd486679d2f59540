import { mapValues, uniqBy } from 'es-toolkit';

const OPTIONAL_TEXT_FIELDS = ['email', 'phone', 'company', 'disqualifyReason', 'lostReason'];

export const MAX_NAME_LENGTH = 255;

/** Trims tags, and drops blank ones and repeats that differ only in case. */
export function normalizeTags(tags) {
  const trimmedTags = tags.map((tag) => tag.trim()).filter(Boolean);
  return uniqBy(trimmedTags, (tag) => tag.toLowerCase());
}

/** Trims text values and tags. Blank optional text becomes null. */
export function normalizeValues(values) {
  return mapValues(values, (value, field) => {
    if (field === 'tags') {
      return normalizeTags(value);
    }
    if (typeof value !== 'string') {
      return value;
    }
    const trimmedValue = value.trim();
    return trimmedValue === '' && OPTIONAL_TEXT_FIELDS.includes(field) ? null : trimmedValue;
  });
}

/** Shortens inbound text to the limit for a name, without splitting a surrogate pair. */
export function truncateName(text) {
  return [...text].slice(0, MAX_NAME_LENGTH).join('');
}

/** The form in which rules compare text. */
export function toComparableText(value) {
  return String(value ?? '')
    .normalize()
    .trim()
    .toLowerCase();
}

/** PostgreSQL cannot store NUL characters or unpaired surrogates. */
export function toStorableText(text = '') {
  return text.replaceAll('\0', '').toWellFormed().trim();
}
