import { array, object } from 'yup';
import { buildOptionalTextRule, optionalEmailRule, tagsRule } from '../../api/validation';

const phoneRule = buildOptionalTextRule('ShortText').trim();

/** The rules of the fields that leads and contacts share. */
export function buildPersonRules(emailRule = optionalEmailRule) {
  return {
    company: buildOptionalTextRule('ContactFields.company').trim(),
    jobTitle: buildOptionalTextRule('ContactFields.jobTitle').trim(),
    email: emailRule,
    otherEmails: array(object({ value: emailRule })),
    phone: phoneRule,
    otherPhones: array(object({ value: phoneRule })),
    address: buildOptionalTextRule('ContactFields.address').trim(),
    tags: tagsRule,
  };
}

/** useFieldArray needs an object for each row. */
function toRows(values = []) {
  return values.map((value) => ({ value }));
}

export function getPersonFormValues(person) {
  return {
    company: person?.company ?? '',
    ...(person?.companyId && { companyId: person.companyId }),
    jobTitle: person?.jobTitle ?? '',
    email: person?.email ?? '',
    otherEmails: toRows(person?.otherEmails),
    phone: person?.phone ?? '',
    otherPhones: toRows(person?.otherPhones),
    address: person?.address ?? '',
    ownerId: person?.ownerId ?? null,
    tags: person?.tags ?? [],
    customFields: person?.customFields ?? {},
  };
}

function listFilledValues(mainValue, rows) {
  return [...new Set([mainValue, ...rows.map((row) => row.value)])].filter(Boolean);
}

/** Converts a form's values to a record's. The next address replaces a cleared main one. */
export function toPersonValues(values) {
  const [email = '', ...otherEmails] = listFilledValues(values.email, values.otherEmails);
  const [phone = '', ...otherPhones] = listFilledValues(values.phone, values.otherPhones);
  return { ...values, email, otherEmails, phone, otherPhones };
}
