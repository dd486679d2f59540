import { isPlainObject } from 'es-toolkit';
import express from 'express';
import { ApiError } from '../errors.js';
import { toStorableText } from '../services/core/records/normalization.js';
import { FIELD_GROUP_NAMES } from '../services/core/people/leadFieldNames.js';

const PUBLIC_FORM_LIMIT = '64kb';

function formatFieldValue(value) {
  if (value instanceof File) {
    return value.name;
  }
  if (Array.isArray(value)) {
    return value.map(formatFieldValue).join(', ');
  }
  return value !== null && typeof value === 'object' ? JSON.stringify(value) : String(value ?? '');
}

/** Gives `{ contact: { email } }` the field name that a form gives it: "contact[email]". */
function listJsonEntries(json) {
  return Object.entries(json).flatMap(([name, value]) =>
    FIELD_GROUP_NAMES.includes(name) && isPlainObject(value)
      ? Object.entries(value).map(([key, nestedValue]) => [`${name}[${key}]`, nestedValue])
      : [[name, value]],
  );
}

async function readEntries(request) {
  const body = new Response(request.body, {
    headers: { 'content-type': request.get('content-type') },
  });
  const entries = request.is('json') ? listJsonEntries(await body.json()) : await body.formData();
  return [...entries].map(([name, value]) => [name, formatFieldValue(value)]);
}

async function parseFormFields(request, _response, next) {
  let entries;
  try {
    entries = await readEntries(request);
  } catch {
    throw new ApiError(
      400,
      'VALIDATION_FAILED',
      'Request body must be a JSON object, URL-encoded or multipart, matching its Content-Type',
    );
  }

  request.formFields = entries.map(([name, value]) => ({
    name: toStorableText(name),
    value: toStorableText(value),
  }));
  next();
}

/** Sets `request.formFields` to `[{ name, value }]`, with one size limit for every encoding. */
export const parsePublicFormBody = [
  express.raw({ type: () => true, limit: PUBLIC_FORM_LIMIT }),
  parseFormFields,
];

/** Returns the last value of each name in `request.formFields`, which an unparsed request lacks. */
export function getFormValues({ formFields = [] }) {
  return Object.fromEntries(formFields.map(({ name, value }) => [name, value]));
}
