import { LandingPage } from '../../../models/LandingPage.js';
import { getCustomFieldPath } from '../../core/records/customFieldValues.js';
import { listCustomFields } from '../../core/customFields/customFields.js';
import { isCustomFieldPath } from '../../core/records/fieldEdits.js';
import { updateRecords } from '../../core/records/recordStore.js';

/**
 * @typedef {object} PageField
 * @property {string} name The form control's name, as in `landingPage.fields`.
 * @property {string} label
 * @property {string} [inputType] Absent for a text area and for a list of `options`.
 * @property {string[]} [options]
 * @property {object} [customField] The definition, for a custom field.
 */

const STANDARD_FIELDS = [
  { name: 'firstName', label: 'First name', inputType: 'text', autocomplete: 'given-name' },
  { name: 'lastName', label: 'Last name', inputType: 'text', autocomplete: 'family-name' },
  { name: 'email', label: 'Email', inputType: 'email', autocomplete: 'email', isRequired: true },
  { name: 'phone', label: 'Phone', inputType: 'tel', autocomplete: 'tel' },
  { name: 'company', label: 'Company', inputType: 'text', autocomplete: 'organization' },
  { name: 'message', label: 'Message', isMultiline: true },
];

function describeCustomField(customField) {
  const field = { name: getCustomFieldPath(customField), label: customField.name, customField };
  switch (customField.type) {
    case 'choice':
      return { ...field, options: customField.options };
    case 'boolean':
      return { ...field, options: ['Yes', 'No'] };
    case 'number':
      return { ...field, inputType: 'number', step: 'any' };
    default:
      return { ...field, inputType: customField.type };
  }
}

/**
 * Leaves out a name that is no custom field of leads, as after an offline edit.
 * @returns {Promise<PageField[]>}
 */
export async function listPageFields(context, page) {
  const hasCustomField = page.fields.some(isCustomFieldPath);
  const customFields = hasCustomField ? await listCustomFields(context, 'leads') : [];
  const availableFields = [...STANDARD_FIELDS, ...customFields.map(describeCustomField)];
  return page.fields.flatMap((name) => availableFields.find((field) => field.name === name) ?? []);
}

export function removeFieldFromPage(context, page, customField) {
  const fields = page.fields.filter((name) => name !== getCustomFieldPath(customField));
  return updateRecords(context, LandingPage, { id: page.id }, { fields });
}
