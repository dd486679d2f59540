import { attempt } from 'es-toolkit';
import { mapFieldsToLead } from '../../sales/capture/formFields.js';
import { toStorableText } from '../../core/records/normalization.js';

function getCaptureErrorCode(fields) {
  const [error] = attempt(() => mapFieldsToLead(fields));
  return error?.code;
}

/**
 * Makes the answers acceptable to captureLead, because their sender cannot be asked to correct
 * them: a malformed email goes to the timeline.
 */
export function prepareLeadFields(answers) {
  return answers
    .map(({ name, value }) => ({ name: toStorableText(name), value: toStorableText(value ?? '') }))
    .map((field) =>
      getCaptureErrorCode([field]) === 'INVALID_EMAIL'
        ? { ...field, name: 'Email as typed' }
        : field,
    );
}
