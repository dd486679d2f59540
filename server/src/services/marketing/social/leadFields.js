import { attempt } from 'es-toolkit';
import { mapFieldsToLead } from '../../sales/capture/formFields.js';
import { toStorableText } from '../../core/records/normalization.js';

function getCaptureErrorCode(fields) {
  const [error] = attempt(() => mapFieldsToLead(fields));
  return error?.code;
}

/**
 * Makes the answers acceptable to captureLead, because their sender cannot be asked to correct
 * them: a malformed email goes to the timeline, and a lead without any name gets one.
 */
export function prepareLeadFields(vendor, answers) {
  const fields = answers
    .map(({ name, value }) => ({ name: toStorableText(name), value: toStorableText(value ?? '') }))
    .map((field) =>
      getCaptureErrorCode([field]) === 'INVALID_EMAIL'
        ? { ...field, name: 'Email as typed' }
        : field,
    );

  if (getCaptureErrorCode(fields) === 'EMPTY_SUBMISSION') {
    return [...fields, { name: 'Last name', value: `${vendor.name} lead` }];
  }
  return fields;
}
