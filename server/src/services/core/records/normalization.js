import { isNil, mapValues, uniqBy } from 'es-toolkit';
import { findEntityByModel } from './entityRegistry.js';

export const MAX_NAME_LENGTH = 255;

export function isEmptyValue(value) {
  return isNil(value) || value === '';
}

/** Trims tags, and drops blank ones and repeats that differ only in case. */
export function normalizeTags(tags) {
  const trimmedTags = tags.map((tag) => tag.trim()).filter(Boolean);
  return uniqBy(trimmedTags, (tag) => tag.toLowerCase());
}

/** Trims text values. */
export function normalizeValues(values) {
  return mapValues(values, (value) => (typeof value === 'string' ? value.trim() : value));
}

/** Also normalizes the entity's `setFields`, and turns its blank `optionalTextFields` into null. */
export function normalizeRecordValues(model, values) {
  const { setFields = [], optionalTextFields = [] } = findEntityByModel(model);
  return mapValues(normalizeValues(values), (value, field) => {
    if (setFields.includes(field)) {
      return normalizeTags(value);
    }
    return value === '' && optionalTextFields.includes(field) ? null : value;
  });
}

/** Shortens inbound text to the limit for a name, without splitting a surrogate pair. */
export function truncateName(text) {
  return text.length > MAX_NAME_LENGTH ? [...text].slice(0, MAX_NAME_LENGTH).join('') : text;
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
