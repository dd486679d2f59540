import { buildOptionalTextRule, getRequiredMessage } from '../../api/validation';

function addUrlScheme(text) {
  const url = text?.trim().replace(/^https?:/i, (scheme) => scheme.toLowerCase());
  return !url || /^[a-z]+:/i.test(url) ? url : `https://${url}`;
}

/** The rules of a page's or web form's consent fields. A null `consentText` means no box. */
export const CONSENT_RULES = {
  consentText: buildOptionalTextRule('ConsentText')
    .trim()
    .test('required', getRequiredMessage, (text) => text !== ''),
  privacyUrl: buildOptionalTextRule('PrivacyUrl', 'capture:consent.invalidUrl').transform(
    addUrlScheme,
  ),
};

export function getConsentFormValues(record) {
  return {
    consentText: record?.consentText ?? null,
    privacyUrl: record?.privacyUrl ?? '',
    confirmsConsent: record?.confirmsConsent ?? false,
  };
}

/** Returns the consent values that a preview can show while the form is being edited. */
export function pickValidConsentValues(values) {
  return Object.fromEntries(
    Object.entries(CONSENT_RULES)
      .filter(([field, rule]) => rule.isValidSync(values[field]))
      .map(([field, rule]) => [field, rule.cast(values[field])]),
  );
}
